import {
  createAvailability,
  createBookedSlot,
  createFreeSlot,
  createTimestamp,
  PADEL_COURT,
} from '../../../dev/api/bookingFixtures';
import {
  getDayPart,
  getSlotStatus,
  getUnavailableReason,
  listAlternativeSlots,
} from './slots';

const NOON_MS = Date.parse(createTimestamp(12));

test('getSlotStatus trusts is_bookable over the device clock', () => {
  expect(getSlotStatus(createFreeSlot(10), NOON_MS)).toBe('free');
});

test('getSlotStatus reads a free slot that is not bookable as past', () => {
  expect(getSlotStatus(createFreeSlot(13, {is_bookable: false}), NOON_MS)).toBe(
    'past',
  );
});

test.each([
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('getDayPart of hour=%i in club time is %s', (hour, expected) => {
  expect(getDayPart(createFreeSlot(hour))).toBe(expected);
});

test.each([
  ['over', [createBookedSlot(10)]],
  ['closed', [createBookedSlot(10), createBookedSlot(14, {state: 'blocked'})]],
  ['full', [createBookedSlot(13), createBookedSlot(14, {state: 'blocked'})]],
  [
    'notOpen',
    [
      createFreeSlot(20, {
        is_bookable: false,
        bookable_from: createTimestamp(13),
      }),
    ],
  ],
])('getUnavailableReason at noon returns %s', (expected, slots) => {
  expect(getUnavailableReason(slots, NOON_MS)).toBe(expected);
});

test('listAlternativeSlots keeps to the section and start', () => {
  const taken = createAvailability([createBookedSlot(16)]);
  const items = [
    taken,
    createAvailability([createFreeSlot(15), createFreeSlot(16)], {
      id: 'court-2',
    }),
    createAvailability([createFreeSlot(16)], PADEL_COURT),
  ];

  expect(
    listAlternativeSlots(items, {
      resource: taken.resource,
      slot: taken.slots[0],
    }),
  ).toMatchObject([
    {resource: {id: 'court-2'}, slot: {start: '2027-05-15T16:00:00+02:00'}},
  ]);
});
