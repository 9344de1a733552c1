import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {formatCountdown} from '../../../formatters/formatters';
import {useClockValue} from '../../../hooks/bookings/useClockValue';
import type {Booking} from '../../../services/bookings';
import type {Tone} from '../../../theme/tones';
import {
  adjustmentTones,
  getPaymentAdjustment,
} from '../../payments/paymentAdjustment';
import {type BookingPhase, getBookingPhase} from '../bookingState';

const phaseTones: Record<BookingPhase, Tone> = {
  held: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'error',
  expired: 'neutral',
};

export function HoldCountdown({expiresAt}: {expiresAt: string}) {
  const {t} = useTranslation();
  const countdown = useClockValue(nowMs =>
    formatCountdown(Date.parse(expiresAt) - nowMs),
  );

  return (
    <Badge tone="warning" label={t('bookings.hold.countdown', {countdown})} />
  );
}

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
