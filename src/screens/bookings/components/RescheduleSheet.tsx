import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {DateTile} from '../../../components/DateTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/Toast';
import {useFormatters} from '../../../formatters/useFormatters';
import {useRescheduleBooking} from '../../../hooks/bookings/useBookingMutations';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {getErrorCode} from '../../../services/ApiError';
import type {Booking} from '../../../services/bookings';
import {isPaid} from '../bookingState';
import {type ResourceSlot, toSlotReference} from '../slots';
import {CancellationTerms} from './CancellationTerms';

interface RescheduleSheetProps extends ResourceSlot {
  booking: Booking;
  onClose: () => void;
}

export function RescheduleSheet({
  booking,
  resource,
  slot,
  onClose,
}: RescheduleSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeRange, formatDateTimeRange} = useFormatters();
  const isOffline = useIsOffline();
  const {
    mutate: rescheduleBooking,
    isPending,
    error,
  } = useRescheduleBooking(booking.id);
  const isSlotTaken = getErrorCode(error) === 'slot_taken';

  const handleSuccess = () => {
    onClose();
    navigation.goBack();
    showToast({
      title: t('bookings.reschedule.success'),
      message: formatDateTimeRange(slot.start, slot.end),
    });
  };

  return (
    <ConfirmationSheet
      title={t('bookings.reschedule.title')}
      message={
        isPaid(booking) ? t('bookings.reschedule.paymentKept') : undefined
      }
      confirmLabel={t('bookings.reschedule.action')}
      confirmVariant="primary"
      cancelLabel={t('bookings.chooseAnotherTime')}
      isLoading={isPending}
      disabled={isOffline || isSlotTaken}
      error={isSlotTaken ? null : error}
      onConfirm={() =>
        rescheduleBooking(toSlotReference({resource, slot}), {
          onSuccess: handleSuccess,
        })
      }
      onClose={onClose}>
      <ListGroup>
        <ListRow
          leading={
            <DateTile date={booking.start} caption="weekday" tone="neutral" />
          }
          title={formatTimeRange(booking.start, booking.end)}
          subtitle={booking.resource_name}
          value={t('bookings.reschedule.current')}
        />
        <ListRow
          leading={
            <DateTile date={slot.start} caption="weekday" tone="accent" />
          }
          title={formatTimeRange(slot.start, slot.end)}
          subtitle={resource.name}
          value={t('bookings.reschedule.new')}
        />
      </ListGroup>
      <CancellationTerms resource={resource} slot={slot} />
      {isSlotTaken && (
        <Notice tone="error" message={t('bookings.reschedule.slotTaken')} />
      )}
    </ConfirmationSheet>
  );
}
