import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {showToast} from '../../../components/Toast';

interface FormExitProps {
  isDirty: boolean;
  isSaved: boolean;
  savedMessage: string;
}

/** Closes the screen once its form is saved, and asks before unsaved input is lost. */
export function FormExit({isDirty, isSaved, savedMessage}: FormExitProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  const closeScreen = useEffectEvent(() => {
    showToast({title: savedMessage});
    navigation.goBack();
  });
  useEffect(() => {
    if (isSaved) {
      closeScreen();
    }
  }, [isSaved]);

  if (blockedAction === undefined) {
    return null;
  }
  return (
    <ConfirmationSheet
      title={t('profile.unsaved.title')}
      message={t('profile.unsaved.message')}
      confirmLabel={t('profile.unsaved.discard')}
      cancelLabel={t('profile.unsaved.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
