import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {showToast} from '../../../components/Toast';
import {useFormatters} from '../../../formatters/useFormatters';
import {useDeleteSlotAlert} from '../../../hooks/bookings/useSlotAlerts';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';

interface DeleteAlertSheetProps {
  alertId: string;
  start: string;
  onClose: () => void;
}

export function DeleteAlertSheet({
  alertId,
  start,
  onClose,
}: DeleteAlertSheetProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isOffline = useIsOffline();
  const {mutate: deleteAlert, isPending, error} = useDeleteSlotAlert();

  const handleSuccess = () => {
    onClose();
    showToast({title: t('bookings.alerts.removed')});
  };

  return (
    <ConfirmationSheet
      title={t('bookings.alerts.removeTitle')}
      message={t('bookings.alerts.removeMessage', {
        start: formatDateTime(start),
      })}
      confirmLabel={t('bookings.alerts.remove')}
      cancelLabel={t('bookings.alerts.keep')}
      isLoading={isPending}
      disabled={isOffline}
      error={error}
      onConfirm={() => deleteAlert(alertId, {onSuccess: handleSuccess})}
      onClose={onClose}
    />
  );
}
