import type {Booking, ResourceAvailability} from '../../services/bookings';

const RETRY_DELAY_MS = 3000;
const MAX_DELAY_MS = 3_600_000;
// The device's clock may be ahead of the server's, so a deadline is retried for this long.
const CLOCK_TOLERANCE_MS = 30_000;

/** Time until the next deadline. No live update announces that one has passed. */
function getRefetchDelay(
  deadlines: (string | null | undefined)[],
  nowMs: number,
): number {
  const shortestDelayMs = deadlines
    .flatMap(deadline => (deadline ? [Date.parse(deadline) - nowMs] : []))
    .filter(delayMs => delayMs > -CLOCK_TOLERANCE_MS)
    .reduce((shortest, delayMs) => Math.min(shortest, delayMs), MAX_DELAY_MS);
  return shortestDelayMs > 0 ? shortestDelayMs : RETRY_DELAY_MS;
}

/** Until a slot opens for booking, passes its cancellation deadline or starts. */
export function getAvailabilityRefetchDelay(
  items: ResourceAvailability[],
  nowMs = Date.now(),
): number {
  const deadlines = items
    .flatMap(item => item.slots)
    .map(slot =>
      slot.is_bookable
        ? (slot.cancel_deadline ?? slot.start)
        : slot.bookable_from,
    );
  return getRefetchDelay(deadlines, nowMs);
}

/** Until a hold expires or a cancellation deadline passes. */
export function getBookingRefetchDelay(
  bookings: Booking[],
  nowMs = Date.now(),
): number {
  const deadlines = bookings
    .filter(booking => booking.can_cancel)
    .map(booking => booking.hold_expires_at ?? booking.cancel_deadline);
  return getRefetchDelay(deadlines, nowMs);
}
