import {screen} from '@testing-library/react-native';

import {createClub} from '../../../dev/api/accountFixtures';
import {
  createAvailability,
  createBookedSlot,
  createBooking,
  createBookingServer,
  createFreeSlot,
  NOW,
  PADEL_COURT,
  setAvailability,
  setBookablePersons,
  setBooking,
} from '../../../dev/api/bookingFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton, pressSheetButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const BOOKINGS_PATH = '/clubs/{club_id}/bookings';

beforeAll(() => setCurrentTime(NOW));

async function openConfirmSheet(server = createBookingServer()) {
  const app = await renderApp({server, route: {name: 'Bookings'}});
  await pressButton(/^Book .* at 16:00$/);
  await screen.findByText('Who is playing?');
  return app;
}

test('books a free court in two taps', async () => {
  const {server} = await openConfirmSheet();
  server.setResponse(
    'post',
    BOOKINGS_PATH,
    setBooking(server, createBooking()),
  );

  await pressButton('Confirm');

  expect(await screen.findByText('You’re booked in')).toBeOnTheScreen();
  expect(server.listRequests('post', BOOKINGS_PATH)).toMatchObject([
    {
      body: {
        resource_id: 'court-1',
        start: '2027-05-15T16:00:00+02:00',
        person_id: 'person-anna',
        expected_price_cents: 0,
      },
    },
  ]);
});

test('books for the selected family member', async () => {
  const {server, user} = await openConfirmSheet();
  server.setResponse(
    'post',
    BOOKINGS_PATH,
    setBooking(
      server,
      createBooking({is_self: false, person_first_name: 'Mia'}),
    ),
  );

  await user.press(screen.getByRole('radio', {name: 'Mia'}));
  await pressButton('Confirm');

  expect(await screen.findByText('Mia is booked in')).toBeOnTheScreen();
  expect(server.listRequests('post', BOOKINGS_PATH)[0].body.person_id).toBe(
    'person-mia',
  );
});

test('repeats request_id when a failed request is retried', async () => {
  const {server} = await openConfirmSheet();
  server.setError('post', BOOKINGS_PATH, 500, 'internal_error');
  await pressButton('Confirm');
  await screen.findByRole('alert');
  server.setResponse(
    'post',
    BOOKINGS_PATH,
    setBooking(server, createBooking()),
  );

  await pressButton('Confirm');
  await screen.findByText('You’re booked in');

  const [first, second] = server.listRequests('post', BOOKINGS_PATH);
  expect(first.body.request_id).toMatch(/^[\da-f-]{36}$/);
  expect(second.body.request_id).toBe(first.body.request_id);
});

describe('when another member was faster', () => {
  beforeEach(async () => {
    const {server} = await openConfirmSheet();
    server.setError('post', BOOKINGS_PATH, 409, 'slot_taken');
    setAvailability(server, [
      createAvailability([createBookedSlot(16)]),
      createAvailability([createFreeSlot(16)], {
        id: 'court-2',
        name: 'Court 2',
      }),
    ]);
    await pressButton('Confirm');
    await screen.findByText('Slot just taken');
  });

  test('refreshes the availability', async () => {
    await pressButton('Choose another time');

    expect(await screen.findByText('Fully booked')).toBeOnTheScreen();
  });

  test('offers the same time on another court', async () => {
    await pressSheetButton('Confirm booking', 'Court 2');

    expect(await screen.findByText('Court 2 · 60 min')).toBeOnTheScreen();
  });
});

describe('when the member is at the booking limit', () => {
  function openSheetAtLimit() {
    const server = createBookingServer();
    setBookablePersons(server, {active_booking_count: 2, can_book: false});
    return openConfirmSheet(server);
  }

  test('refuses the booking with the limit message', async () => {
    await openSheetAtLimit();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /You already have 2 upcoming bookings/,
    );
    expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
  });

  test('still allows a booking for a dependant', async () => {
    const {user} = await openSheetAtLimit();

    await user.press(screen.getByRole('radio', {name: 'Mia'}));

    expect(screen.getByRole('button', {name: 'Confirm'})).toBeEnabled();
  });
});

test('explains a slot that the board has removed', async () => {
  const {server} = await openConfirmSheet();
  server.setError('post', BOOKINGS_PATH, 422, 'invalid_slot');
  setAvailability(server, [createAvailability([createFreeSlot(15)])]);

  await pressButton('Confirm');

  expect(await screen.findByText('No longer offered')).toBeOnTheScreen();
});

test('shows the new price after price_changed', async () => {
  const {server} = await openConfirmSheet();
  server.setError('post', BOOKINGS_PATH, 409, 'price_changed');
  setAvailability(server, [
    createAvailability([createFreeSlot(16)], {price_cents: 500}),
  ]);

  await pressButton('Confirm');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /The price has just changed/,
  );
  expect(screen.getByText('€5.00')).toBeOnTheScreen();
});

test.each([
  [0, '2027-05-15T14:00:00+02:00', /^Cancel until Sat,? 15 May, 14:00$/],
  [
    1200,
    '2027-05-15T14:00:00+02:00',
    /^Full refund until Sat,? 15 May, 14:00$/,
  ],
  [0, undefined, /can’t be cancelled\.$/],
  [1200, undefined, /can’t be cancelled or refunded\.$/],
])(
  'states the terms for price_cents=%i and cancel_deadline=%s',
  async (price_cents, cancel_deadline, expectedTerms) => {
    await openConfirmSheet(
      createBookingServer([
        createAvailability([createFreeSlot(16, {cancel_deadline})], {
          price_cents,
        }),
      ]),
    );

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  },
);

test('refuses a paid court if the club accepts no payments', async () => {
  const server = createBookingServer([
    createAvailability([createFreeSlot(16)], PADEL_COURT),
  ]);
  server.setResponse(
    'get',
    '/clubs/{club_id}',
    createClub({accepts_payments: false}),
  );

  await openConfirmSheet(server);

  expect(
    screen.getByText(/doesn’t take payments in the app/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm and pay'})).toBeDisabled();
});

test('disables Confirm when the device goes offline', async () => {
  const {adapters} = await openConfirmSheet();

  adapters.connectivity.disconnect();

  expect(
    await screen.findByRole('button', {name: 'Confirm', disabled: true}),
  ).toBeOnTheScreen();
});
