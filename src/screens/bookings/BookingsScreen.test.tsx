import {screen, waitFor} from '@testing-library/react-native';

import {createMembership} from '../../../dev/api/accountFixtures';
import {
  createAvailability,
  createBookedSlot,
  createBookingServer,
  createFreeSlot,
  createHold,
  NOW,
  PADEL_COURT,
  setAvailability,
  setBooking,
} from '../../../dev/api/bookingFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const AVAILABILITY_PATH = '/clubs/{club_id}/availability';
const route = {name: 'Bookings'};

beforeAll(() => setCurrentTime(NOW));

function listRequestedDates(server) {
  return [
    ...new Set(
      server
        .listRequests('get', AVAILABILITY_PATH)
        .map(({query}) => query.date),
    ),
  ];
}

test('offers the next four free times of a resource', async () => {
  const slots = [
    createBookedSlot(11),
    ...[12, 13, 14, 15, 16].map(hour => createFreeSlot(hour)),
  ];
  await renderApp({
    server: createBookingServer([createAvailability(slots)]),
    route,
  });

  await screen.findByRole('button', {
    name: 'Court 1, Tennis · No charge, 5 free',
  });

  expect(
    screen
      .getAllByRole('button', {name: /^Book Court 1/})
      .map(button => button.props.accessibilityLabel),
  ).toEqual([
    'Book Court 1 at 12:00',
    'Book Court 1 at 13:00',
    'Book Court 1 at 14:00',
    'Book Court 1 at 15:00',
  ]);
});

test('filters the resources by section', async () => {
  const slots = [createFreeSlot(16)];
  const server = createBookingServer([
    createAvailability(slots),
    createAvailability(slots, PADEL_COURT),
  ]);
  const {user} = await renderApp({server, route});

  await user.press(await screen.findByRole('radio', {name: 'Padel'}));

  expect(await screen.findByText('Padel · €12.00')).toBeOnTheScreen();
  expect(screen.queryByText('Court 1')).not.toBeOnTheScreen();
});

test('prefetches the next day', async () => {
  const {server} = await renderApp({server: createBookingServer(), route});

  await waitFor(() =>
    expect(listRequestedDates(server)).toEqual(['2027-05-15', '2027-05-16']),
  );
});

test('prefetches nothing beyond the booking window', async () => {
  const {server, user} = await renderApp({
    server: createBookingServer(),
    route,
  });

  await user.press(await screen.findByRole('radio', {name: /22 May/}));
  await screen.findByText('Court 1');

  expect(listRequestedDates(server)).toEqual([
    '2027-05-15',
    '2027-05-16',
    '2027-05-22',
  ]);
});

test('opens on tomorrow once the last slot of today has started', async () => {
  await renderApp({
    server: createBookingServer([createAvailability([createBookedSlot(9)])]),
    route,
  });

  expect(
    await screen.findByRole('radio', {name: /16 May/, checked: true}),
  ).toBeOnTheScreen();
});

test('shows an unpaid hold above the resources', async () => {
  const server = createBookingServer();
  setBooking(server, createHold());

  await renderApp({server, route});

  expect(
    await screen.findByRole('button', {name: 'Pay €12.00'}),
  ).toBeOnTheScreen();
});

test('shows cached availability with disabled buttons after an offline start', async () => {
  const {server, adapters, restartApp} = await renderApp({
    server: createBookingServer(),
    route,
  });
  await screen.findByText('Court 1');
  server.isReachable = false;
  adapters.connectivity.disconnect();

  await restartApp();

  expect(
    await screen.findByRole('button', {
      name: 'Book Court 1 at 16:00',
      disabled: true,
    }),
  ).toBeOnTheScreen();
});

test('loads the resources on Retry', async () => {
  const server = createBookingServer();
  server.setError('get', AVAILABILITY_PATH, 500, 'internal_error');
  await renderApp({server, route});
  await screen.findByText('This didn’t load');
  setAvailability(server, [createAvailability([createFreeSlot(16)])]);

  await pressButton('Retry');

  expect(await screen.findByText('Court 1')).toBeOnTheScreen();
});

test('explains that a club has no resources', async () => {
  await renderApp({server: createBookingServer([]), route});

  expect(await screen.findByText('Nothing to book yet')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Read club news'],
  ['suspended', 'View membership'],
  ['ended', 'Apply again'],
])(
  'explains the restriction of status=%s and offers "%s"',
  async (status, nextStep) => {
    const server = createBookingServer();
    server.setResponse(
      'get',
      '/clubs/{club_id}/membership',
      createMembership({status}),
    );

    await renderApp({server, route});

    expect(
      await screen.findByText(/^Booking needs an active membership/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: nextStep})).toBeEnabled();
  },
);
