import {screen} from '@testing-library/react-native';

import {
  createBooking,
  createBookingServer,
  createCancelledBooking,
  createTimestamp,
  NOW,
  setBooking,
} from '../../../dev/api/bookingFixtures';
import {createHome} from '../../../dev/api/homeFixtures';
import {createPayment} from '../../../dev/api/paymentFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton, pressSheetButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const CANCEL_PATH = '/clubs/{club_id}/bookings/{booking_id}/cancel';

beforeAll(() => setCurrentTime(NOW));

async function renderDetail(booking, server = createBookingServer()) {
  setBooking(server, booking);
  const app = await renderApp({
    server,
    route: {name: 'BookingDetail', params: {bookingId: booking.id}},
  });
  await screen.findByText('Anna Keller');
  return app;
}

async function openCancelSheet() {
  await pressButton('Cancel booking');
  await screen.findByText('Cancel this booking?');
}

test('cancels a booking after confirmation', async () => {
  const {server} = await renderDetail(createBooking());
  server.setHandler('post', CANCEL_PATH, () =>
    setBooking(server, createCancelledBooking()),
  );
  await openCancelSheet();

  await pressSheetButton('Cancel this booking?', 'Cancel booking');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('sends nothing when the member keeps the booking', async () => {
  const {server} = await renderDetail(createBooking());
  await openCancelSheet();

  await pressButton('Keep booking');

  await screen.findByText('Confirmed');
  expect(server.listRequests('post', CANCEL_PATH)).toEqual([]);
});

test('states the refund before a paid booking is cancelled', async () => {
  await renderDetail(
    createBooking({price_cents: 1200, payment: createPayment()}),
  );

  await openCancelSheet();

  expect(screen.getByText(/You get the full €12.00 back/)).toBeOnTheScreen();
});

test('shows why a cancellation was refused', async () => {
  const {server} = await renderDetail(createBooking());
  server.setError('post', CANCEL_PATH, 409, 'cancel_cutoff_passed');
  await openCancelSheet();

  await pressSheetButton('Cancel this booking?', 'Cancel booking');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /too close to the start/,
  );
});

test('offers neither Cancel nor Move after the cutoff', async () => {
  await renderDetail(createBooking({can_cancel: false, can_reschedule: false}));

  expect(
    screen.queryByRole('button', {name: /^(Cancel|Move) booking$/}),
  ).not.toBeOnTheScreen();
});

test('shows the refund status of a cancelled booking', async () => {
  await renderDetail(
    createCancelledBooking({
      price_cents: 1200,
      payment: createPayment({refund_status: 'pending'}),
    }),
  );

  expect(screen.getByText('Refund on its way')).toBeOnTheScreen();
});

test('explains a cancellation by a closure', async () => {
  await renderDetail(
    createCancelledBooking({cancellation_reason: 'resource_blocked'}),
  );

  expect(screen.getByText(/Your club closed the court/)).toBeOnTheScreen();
});

test('opens the next booking of Home while the server is unreachable', async () => {
  const server = createBookingServer();
  server.setResponse(
    'get',
    '/clubs/{club_id}/home',
    createHome({next_booking: createBooking()}),
  );
  await renderApp({server});
  await screen.findByText('16:00–17:00');
  server.isReachable = false;

  await pressButton('Next booking');

  expect(await screen.findByText('Anna Keller')).toBeOnTheScreen();
});

test('shares the court, club and time', async () => {
  const {adapters} = await renderDetail(createBooking());

  await pressButton('Share booking');

  expect(adapters.sharing.sharedTexts).toEqual([
    expect.stringMatching(
      /Court 1 at Tennisclub Blau-Weiß: Sat,? 15 May, 16:00–17:00/,
    ),
  ]);
});

test('Book again opens the confirm sheet for the suggested slot', async () => {
  const server = createBookingServer();
  server.setResponse(
    'get',
    '/clubs/{club_id}/bookings/{booking_id}/rebooking-suggestion',
    {
      resource_id: 'court-1',
      resource_name: 'Court 1',
      start: createTimestamp(16),
      end: createTimestamp(17),
    },
  );
  await renderDetail(createCancelledBooking(), server);

  await pressButton('Book again');

  expect(await screen.findByText('Court 1 · 60 min')).toBeOnTheScreen();
});

test('Book again opens the day grid if there is no suggestion', async () => {
  await renderDetail(createCancelledBooking());

  await pressButton('Book again');

  expect(
    await screen.findByRole('button', {name: '16:00, Free'}),
  ).toBeOnTheScreen();
});
