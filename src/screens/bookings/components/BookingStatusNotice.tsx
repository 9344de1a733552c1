import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import type {Booking} from '../../../services/bookings';

/** Explains a status that the member did not choose. */
export function BookingStatusNotice({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {status, cancellation_reason: reason} = booking;

  if (status === 'awaiting_payment') {
    return (
      <Notice
        tone="warning"
        icon="timer"
        message={t('bookings.result.held.message')}
      />
    );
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
