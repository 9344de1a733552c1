import type {PaymentSheetResult} from '../../adapters/PaymentSheet';
import {isPaymentSettling} from '../../hooks/bookings/usePayBooking';
import type {Booking} from '../../services/bookings';

export type BookingPhase =
  'held' | 'confirmed' | 'completed' | 'cancelled' | 'expired';

export type BookingOutcome =
  Exclude<BookingPhase, 'completed'> | 'settling' | 'failed';

export function getBookingPhase(booking: Booking): BookingPhase {
  if (booking.status === 'awaiting_payment') {
    return 'held';
  }
  const hasEnded = Date.parse(booking.end) <= Date.now();
  return booking.status === 'confirmed' && hasEnded
    ? 'completed'
    : booking.status;
}

/** The server's status decides; `sheetResult` only tells the states of a hold apart. */
export function getBookingOutcome(
  booking: Booking,
  sheetResult: PaymentSheetResult | undefined,
): BookingOutcome {
  if (booking.status !== 'awaiting_payment') {
    return booking.status;
  }
  if (isPaymentSettling(booking, sheetResult)) {
    return 'settling';
  }
  const hasFailed =
    sheetResult === 'failed' || booking.payment?.status === 'failed';
  return hasFailed ? 'failed' : 'held';
}

export function isPaid(booking: Booking): boolean {
  return booking.payment?.status === 'succeeded';
}

export function isUpcoming(booking: Booking): boolean {
  const phase = getBookingPhase(booking);
  return phase === 'held' || phase === 'confirmed';
}
