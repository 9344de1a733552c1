import {
  createAvailability,
  createBookedSlot,
  createBooking,
  createFreeSlot,
  createHold,
  createTimestamp,
} from '../../../dev/api/bookingFixtures';
import {
  getAvailabilityRefetchDelay,
  getBookingRefetchDelay,
} from './refetchDelay';

const NOON = createTimestamp(12);
const NOON_MS = Date.parse(NOON);

test.each([
  ['starts', createFreeSlot(12, {cancel_deadline: undefined})],
  ['passes cancel_deadline', createFreeSlot(14, {cancel_deadline: NOON})],
  [
    'becomes bookable',
    createFreeSlot(20, {is_bookable: false, bookable_from: NOON}),
  ],
])('availability is refetched when a slot %s', (_description, slot) => {
  expect(
    getAvailabilityRefetchDelay([createAvailability([slot])], NOON_MS - 60_000),
  ).toBe(60_000);
});

test('availability without a deadline is refetched hourly', () => {
  expect(
    getAvailabilityRefetchDelay(
      [createAvailability([createBookedSlot(13)])],
      NOON_MS,
    ),
  ).toBe(3_600_000);
});

test('bookings are refetched at the earliest deadline', () => {
  const bookings = [
    createBooking({cancel_deadline: '2027-05-15T12:05:00+02:00'}),
    createHold({hold_expires_at: NOON}),
  ];

  expect(getBookingRefetchDelay(bookings, NOON_MS - 5000)).toBe(5000);
});

test.each([
  [10_000, 3000],
  [60_000, 3_600_000],
])(
  'a hold that the server still reports %i ms after its expiry is refetched in %i ms',
  (elapsedMs, expectedDelayMs) => {
    expect(
      getBookingRefetchDelay(
        [createHold({hold_expires_at: NOON})],
        NOON_MS + elapsedMs,
      ),
    ).toBe(expectedDelayMs);
  },
);
