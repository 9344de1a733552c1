import {screen} from '@testing-library/react-native';

import {
  createAvailability,
  createBooking,
  createBookingServer,
  createFreeSlot,
  createTimestamp,
  NOW,
  PADEL_COURT,
  setBooking,
} from '../../../dev/api/bookingFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton, pressSheetButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const BOOKING_PATH = '/clubs/{club_id}/bookings/{booking_id}';

beforeAll(() => setCurrentTime(NOW));

async function startRescheduling() {
  const slots = [createFreeSlot(18)];
  const server = createBookingServer([
    createAvailability(slots),
    createAvailability(slots, {id: 'court-2', name: 'Court 2'}),
    createAvailability(slots, PADEL_COURT),
  ]);
  setBooking(server, createBooking());
  const app = await renderApp({
    server,
    route: {name: 'BookingDetail', params: {bookingId: 'booking-1'}},
  });
  await pressButton('Move booking');
  await screen.findByRole('radio', {name: 'Court 2'});
  return app;
}

test('does not offer a resource with another price', async () => {
  await startRescheduling();

  expect(screen.queryByRole('radio', {name: 'Padel 1'})).not.toBeOnTheScreen();
});

test('moves the booking and returns to its detail', async () => {
  const {server, user} = await startRescheduling();
  server.setHandler('patch', BOOKING_PATH, ({body}) =>
    setBooking(server, createBooking({...body, end: createTimestamp(19)})),
  );
  await user.press(screen.getByRole('radio', {name: 'Court 2'}));
  await pressButton('18:00, Free');

  await pressSheetButton('Move to this time?', 'Move booking');

  await screen.findByRole('button', {name: 'Cancel booking'});
  expect(screen.getByText('18:00–19:00')).toBeOnTheScreen();
  expect(server.listRequests('patch', BOOKING_PATH)[0].body).toEqual({
    resource_id: 'court-2',
    start: '2027-05-15T18:00:00+02:00',
  });
});

test('says that the booking stands when the new slot was just taken', async () => {
  const {server} = await startRescheduling();
  server.setError('patch', BOOKING_PATH, 409, 'slot_taken');
  await pressButton('18:00, Free');

  await pressSheetButton('Move to this time?', 'Move booking');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Slot just taken. Your booking stays as it was.',
  );
});
