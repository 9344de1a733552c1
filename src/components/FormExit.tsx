import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {DiscardGuard} from './DiscardGuard';
import {showToast} from './Toast';

interface FormExitProps {
  isDirty: boolean;
  isSaved: boolean;
  savedMessage: string;
}

/** Closes the screen once its form is saved, and asks before unsaved input is lost. */
export function FormExit({isDirty, isSaved, savedMessage}: FormExitProps) {
  const navigation = useNavigation();

  const closeScreen = useEffectEvent(() => {
    showToast({title: savedMessage});
    navigation.goBack();
  });
  useEffect(() => {
    if (isSaved) {
      closeScreen();
    }
  }, [isSaved]);

  return <DiscardGuard isDirty={isDirty && !isSaved} />;
}
