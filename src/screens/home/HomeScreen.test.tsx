import {screen, waitFor} from '@testing-library/react-native';

import {
  createClub,
  createMembership,
  createUser,
} from '../../../dev/api/accountFixtures';
import {createBooking, createHold, NOW} from '../../../dev/api/bookingFixtures';
import {createEvent} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {createHome, createOutstandingDues} from '../../../dev/api/homeFixtures';
import {InMemoryServer} from '../../../dev/api/InMemoryServer';
import {createPaymentIntent} from '../../../dev/api/paymentFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const HOME_PATH = '/clubs/{club_id}/home';
const MEMBERSHIP_PATH = '/clubs/{club_id}/membership';
const PAYMENT_PATH = '/clubs/{club_id}/dues/{due_id}/payment';

beforeAll(() => setCurrentTime(NOW));

function renderHome(fields, server = createServer()) {
  server.setResponse('get', HOME_PATH, createHome(fields));
  return renderApp({server});
}

test('greets the member by name', async () => {
  await renderHome({});

  expect(await screen.findByText(/^Good \w+, Anna$/)).toBeVisible();
});

test('names the dependant who has the next booking', async () => {
  await renderHome({
    next_booking: createBooking({is_self: false, person_first_name: 'Mia'}),
  });

  expect(await screen.findByText('16:00–17:00')).toBeVisible();
  expect(screen.getByText('Mia')).toBeVisible();
});

test.each([
  ['2027-05-15T09:00:00+02:00', 'Now'],
  ['2027-05-15T16:00:00+02:00', 'Today'],
  ['2027-05-16T08:00:00+02:00', 'Tomorrow'],
  ['2027-05-18T08:00:00+02:00', 'In 3 days'],
])('labels a booking at %s with "%s"', async (start, expectedLabel) => {
  await renderHome({next_booking: createBooking({start})});

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

test('offers Pay and Release for a hold', async () => {
  await renderHome({next_booking: createHold()});

  expect(await screen.findByRole('button', {name: 'Pay €12.00'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Release'})).toBeEnabled();
});

test('Pay opens the payment sheet for a single fee', async () => {
  const {server, adapters} = await renderHome({
    outstanding_dues: createOutstandingDues({count: 1}),
  });
  server.setResponse('post', PAYMENT_PATH, createPaymentIntent());

  await pressButton('Pay');

  await waitFor(() => expect(adapters.paymentSheet.requests).toHaveLength(1));
});

test('Pay opens the list for several fees', async () => {
  await renderHome({outstanding_dues: createOutstandingDues({count: 2})});

  await pressButton('Pay');

  expect(
    await screen.findByRole('heading', {name: 'Fees and receipts'}),
  ).toBeVisible();
});

test('a payment that cannot start shows an error and keeps Pay', async () => {
  const {server} = await renderHome({
    outstanding_dues: createOutstandingDues(),
  });
  server.setError('post', PAYMENT_PATH, 429, 'rate_limited');

  await pressButton('Pay');

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Pay'})).toBeEnabled();
});

test('a fee that cannot be paid offers no Pay', async () => {
  await renderHome({outstanding_dues: createOutstandingDues({can_pay: false})});

  expect(await screen.findByText('€120.00 to pay')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Pay'})).toBeNull();
});

test('shows the unread count', async () => {
  await renderHome({unread_count: 3});

  expect(await screen.findByText('3 unread')).toBeVisible();
});

test.each([
  [8, '11:00 · 8 places left'],
  [0, '11:00 · Event full'],
  [null, '11:00 · Clubhouse'],
])(
  'describes an event with remaining_capacity=%s as "%s"',
  async (remainingCapacity, expectedText) => {
    await renderHome({
      next_event: createEvent({remaining_capacity: remainingCapacity}),
    });

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test.each([
  ['active', 'Book a court'],
  ['pending', 'View application'],
  ['suspended', 'View membership'],
  ['ended', 'Apply again'],
])('the next step for status=%s is "%s"', async (status, expectedLabel) => {
  const server = createServer();
  server.setResponse('get', MEMBERSHIP_PATH, createMembership({status}));

  await renderHome({}, server);

  expect(
    await screen.findByRole('button', {name: expectedLabel}),
  ).toBeEnabled();
});

test('asks an unverified applicant to confirm the address', async () => {
  const server = createServer();
  server.setResponse(
    'get',
    MEMBERSHIP_PATH,
    createMembership({status: 'pending'}),
  );
  server.setResponse('get', '/me', createUser({is_email_verified: false}));

  await renderHome({}, server);

  expect(
    await screen.findByRole('button', {name: 'Confirm e-mail'}),
  ).toBeEnabled();
});

test('a cold start draws from the cache before any response', async () => {
  const {server, restartApp} = await renderHome({unread_count: 3});
  await screen.findByText('3 unread');
  for (const path of ['/clubs/{club_id}', MEMBERSHIP_PATH, HOME_PATH]) {
    server.setHandler('get', path, () => new Promise(() => {}));
  }

  await restartApp();

  expect(await screen.findByText('3 unread')).toBeVisible();
});

test('three requests fill Home without a cache', async () => {
  const server = new InMemoryServer();
  server.setResponse('get', '/clubs/{club_id}', createClub());
  server.setResponse('get', MEMBERSHIP_PATH, createMembership());

  await renderHome({unread_count: 3}, server);

  expect(await screen.findByText('3 unread')).toBeVisible();
});
