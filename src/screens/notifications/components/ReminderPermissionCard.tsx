import {useTranslation} from 'react-i18next';

import {useNotificationPermission} from '../../../hooks/notifications/useNotificationPermission';
import {PermissionCard} from './PermissionCard';

/** Asks for the permission right after a booking. Renders nothing once the member has decided. */
export function ReminderPermissionCard() {
  const {t} = useTranslation();
  const {permission, requestPermission} = useNotificationPermission();

  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <PermissionCard
      icon="bellRinging"
      title={t('notifications.reminder.title')}
      message={t('notifications.reminder.message')}
      action={{
        label: t('notifications.reminder.action'),
        variant: 'secondary',
        onPress: requestPermission,
      }}
    />
  );
}
