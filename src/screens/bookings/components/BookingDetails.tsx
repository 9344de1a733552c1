import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/DetailRow';
import {ListGroup} from '../../../components/ListGroup';
import {MINUTE_MS} from '../../../formatters/calendarDates';
import {useFormatters} from '../../../formatters/useFormatters';
import {useClub} from '../../../hooks/session/useClub';
import type {Booking} from '../../../services/bookings';
import {isPaid, isUpcoming} from '../bookingState';
import {formatPlayerFullName, useBookingText} from '../useBookingText';

interface BookingProps {
  booking: Booking;
}

function PriceRow({booking}: BookingProps) {
  const {t} = useTranslation();
  const {formatPrice} = useBookingText();

  return (
    <DetailRow
      label={
        isPaid(booking)
          ? t('bookings.details.paid')
          : t('bookings.details.price')
      }
      value={formatPrice(booking.price_cents)}
    />
  );
}

function CancellationRow({booking}: BookingProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  // For a hold, can_cancel means Release, which says nothing about the paid booking.
  const isCancellable =
    booking.status === 'awaiting_payment'
      ? Date.parse(booking.cancel_deadline) > Date.now()
      : booking.can_cancel;

  if (!isCancellable) {
    return (
      <DetailRow
        label={t('bookings.details.cancellation')}
        value={t('bookings.details.notPossible')}
      />
    );
  }
  return (
    <DetailRow
      label={
        booking.price_cents > 0
          ? t('bookings.details.refundUntil')
          : t('bookings.details.cancelUntil')
      }
      value={formatDateTime(booking.cancel_deadline)}
    />
  );
}

/** What BookingHero leaves out. */
export function BookingDetails({booking}: BookingProps) {
  const {t} = useTranslation();
  const club = useClub();
  const minutes =
    (Date.parse(booking.end) - Date.parse(booking.start)) / MINUTE_MS;

  return (
    <ListGroup>
      <DetailRow label={t('bookings.details.club')} value={club.name} />
      <DetailRow
        label={t('bookings.details.duration')}
        value={t('bookings.duration', {minutes})}
      />
      <PriceRow booking={booking} />
      {isUpcoming(booking) && <CancellationRow booking={booking} />}
    </ListGroup>
  );
}

export function BookingSummary({booking}: BookingProps) {
  const {t} = useTranslation();
  const {formatDateTimeRange} = useFormatters();

  return (
    <ListGroup>
      <DetailRow
        label={t('bookings.details.resource')}
        value={booking.resource_name}
      />
      <DetailRow
        label={t('bookings.details.time')}
        value={formatDateTimeRange(booking.start, booking.end)}
      />
      <DetailRow
        label={t('bookings.details.player')}
        value={formatPlayerFullName(booking)}
      />
      <PriceRow booking={booking} />
      {isUpcoming(booking) && <CancellationRow booking={booking} />}
    </ListGroup>
  );
}
