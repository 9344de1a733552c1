import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from './ConfirmationSheet';

/** Asks before going back loses a form's input. */
export function DiscardGuard({isDirty}: {isDirty: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({data}) => setBlockedAction(data.action));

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
