import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/Toast';
import {useFormatters} from '../../../formatters/useFormatters';
import {useCancelBooking} from '../../../hooks/bookings/useBookingMutations';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {Booking} from '../../../services/bookings';
import {isPaid} from '../bookingState';
import {useBookingText} from '../useBookingText';

interface CancelBookingSheetProps {
  booking: Booking;
  onClose: () => void;
}

/** Cancels a confirmed booking, or releases a hold. */
export function CancelBookingSheet({
  booking,
  onClose,
}: CancelBookingSheetProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {formatPrice} = useBookingText();
  const isOffline = useIsOffline();
  const {
    mutate: cancelBooking,
    isPending,
    error,
  } = useCancelBooking(booking.id);
  const wording = booking.status === 'awaiting_payment' ? 'release' : 'cancel';
  const isRefundable = isPaid(booking) && !booking.payment?.is_reversed;

  const handleSuccess = () => {
    onClose();
    showToast({title: t(`bookings.${wording}.success`)});
  };

  return (
    <ConfirmationSheet
      title={t(`bookings.${wording}.title`)}
      message={t(`bookings.${wording}.message`, {
        resource: booking.resource_name,
        start: formatDateTime(booking.start),
      })}
      confirmLabel={t(`bookings.${wording}.action`)}
      cancelLabel={t(`bookings.${wording}.keep`)}
      isLoading={isPending}
      disabled={isOffline}
      error={error}
      onConfirm={() => cancelBooking(undefined, {onSuccess: handleSuccess})}
      onClose={onClose}>
      {isRefundable && (
        <Notice
          tone="success"
          icon="shield"
          message={t('bookings.cancel.refund', {
            price: formatPrice(booking.price_cents),
          })}
        />
      )}
    </ConfirmationSheet>
  );
}
