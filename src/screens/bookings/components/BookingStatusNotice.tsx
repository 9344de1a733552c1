import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import type {Booking} from '../../../services/bookings';
import {HoldTimer} from './HoldTimer';

/** A hold's remaining time, or why the booking ended without the member's action. */
export function BookingStatusNotice({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {status, cancellation_reason: reason} = booking;

  if (booking.hold_expires_at !== null) {
    return <HoldTimer expiresAt={booking.hold_expires_at} />;
  }
  if (status === 'expired') {
    return (
      <Notice tone="neutral" message={t('bookings.result.expired.message')} />
    );
  }
  if (reason !== null && reason !== 'member_request') {
    return (
      <Notice
        tone="warning"
        message={t(`bookings.cancellationReasons.${reason}`)}
      />
    );
  }
  return null;
}
