import {screen} from '@testing-library/react-native';

import {
  createBooking,
  createBookingServer,
  createCancelledBooking,
  createHold,
  createSlotAlert,
  NOW,
  setBooking,
} from '../../../dev/api/bookingFixtures';
import {
  createPayment,
  createPaymentIntent,
} from '../../../dev/api/paymentFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton, pressSheetButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const route = {name: 'MyBookings'};

beforeAll(() => setCurrentTime(NOW));

function renderMyBookings(booking) {
  const server = createBookingServer();
  setBooking(server, booking);
  return renderApp({server, route});
}

test('lists a dependant’s booking under its day', async () => {
  await renderMyBookings(
    createBooking({is_self: false, person_first_name: 'Mia'}),
  );

  expect(await screen.findByText('Court 1 · Mia')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
});

test('leads from the empty list to the Bookings tab', async () => {
  await renderApp({server: createBookingServer(), route});

  await pressButton('Find a free court');

  expect(
    await screen.findByRole('button', {name: 'Book Court 1 at 16:00'}),
  ).toBeOnTheScreen();
});

test('opens a listed booking while the server is unreachable', async () => {
  const {server} = await renderMyBookings(createBooking());
  await screen.findByText('Court 1 · You');
  server.isReachable = false;

  await pressButton('Court 1 · You');

  expect(
    await screen.findByRole('button', {name: 'Cancel booking', disabled: true}),
  ).toBeOnTheScreen();
});

test('shows the countdown of a hold', async () => {
  await renderMyBookings(createHold());

  expect(await screen.findByText(/^Held \d+:\d\d$/)).toBeOnTheScreen();
});

test('pays for a hold', async () => {
  const {server} = await renderMyBookings(createHold());
  server.setResponse(
    'post',
    '/clubs/{club_id}/bookings/{booking_id}/payment',
    createPaymentIntent(),
  );

  await pressButton('Pay €12.00');

  expect(await screen.findByText('Processing your payment')).toBeOnTheScreen();
});

test('releases a hold after confirmation', async () => {
  const {server} = await renderMyBookings(createHold());
  server.setHandler(
    'post',
    '/clubs/{club_id}/bookings/{booking_id}/cancel',
    () => setBooking(server, createCancelledBooking()),
  );
  await pressButton('Release');

  await pressSheetButton('Release this time?', 'Release');

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
});

test('marks a failed refund among the past bookings', async () => {
  const {user} = await renderMyBookings(
    createCancelledBooking({payment: createPayment({refund_status: 'failed'})}),
  );

  await user.press(await screen.findByRole('tab', {name: 'Past'}));

  expect(await screen.findByText('Refund failed')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const server = createBookingServer();
  server.setHandler('get', '/clubs/{club_id}/bookings', ({query}) =>
    query.cursor === 'page-2'
      ? {
          items: [createBooking({id: 'booking-2', resource_name: 'Court 2'})],
          next_cursor: null,
        }
      : {items: [createBooking()], next_cursor: 'page-2'},
  );

  await renderApp({server, route});

  expect(await screen.findByText('Court 2 · You')).toBeOnTheScreen();
});

test('deletes a listed alert', async () => {
  const server = createBookingServer();
  const setAlerts = items =>
    server.setResponse('get', '/clubs/{club_id}/slot-alerts', {items});
  setAlerts([createSlotAlert()]);
  server.setHandler('delete', '/clubs/{club_id}/slot-alerts/{alert_id}', () =>
    setAlerts([]),
  );
  const {user} = await renderApp({server, route});
  await user.press(await screen.findByRole('tab', {name: 'Alerts'}));
  await pressButton(/^Remove alert for .* 17:00$/);

  await pressButton('Remove alert');

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});
