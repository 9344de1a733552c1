import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {useCountdown} from '../../../hooks/bookings/useCountdown';
import type {Booking} from '../../../services/bookings';
import type {Tone} from '../../../theme/tones';
import {
  adjustmentTones,
  getPaymentAdjustment,
} from '../../payments/paymentAdjustment';
import {type BookingPhase, getBookingPhase} from '../bookingState';

export const phaseTones: Record<BookingPhase, Tone> = {
  held: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'error',
  expired: 'neutral',
};

export function HoldCountdown({expiresAt}: {expiresAt: string}) {
  const {t} = useTranslation();
  const countdown = useCountdown(expiresAt);

  return (
    <Badge tone="warning" label={t('bookings.hold.countdown', {countdown})} />
  );
}

/** The phase, unless a hold's countdown or a refund says more. */
export function BookingStatusBadge({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const adjustment = getPaymentAdjustment(booking.payment);
  const phase = getBookingPhase(booking);

  if (booking.hold_expires_at !== null) {
    return <HoldCountdown expiresAt={booking.hold_expires_at} />;
  }
  if (adjustment !== null) {
    return (
      <Badge
        tone={adjustmentTones[adjustment]}
        label={t(`payments.adjustments.${adjustment}.title`)}
      />
    );
  }
  return (
    <Badge tone={phaseTones[phase]} label={t(`bookings.phases.${phase}`)} />
  );
}
