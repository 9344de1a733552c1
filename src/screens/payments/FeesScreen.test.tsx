import {act, screen} from '@testing-library/react-native';

import {createMembership} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {
  createDeclinedDue,
  createDue,
  createDuePage,
  createPaidDue,
  createPayment,
  createProcessingDue,
} from '../../../dev/api/paymentFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const DUES_PATH = '/clubs/{club_id}/dues';

async function openFees(page, server = createServer()) {
  server.setResponse('get', DUES_PATH, page);
  const app = await renderApp({server, route: {name: 'Fees'}});
  await screen.findByText('Outstanding');
  return app;
}

test('the total covers the family, and a child’s fee names the child', async () => {
  const childDue = createDue({
    id: 'due-2',
    title: 'Junior training',
    first_name: 'Mia',
    is_dependant: true,
    amount_cents: 4500,
  });

  await openFees(
    createDuePage([createDue(), childDue], {outstanding_cents: 16500}),
  );

  expect(screen.getByText('€165.00')).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Pay, €45.00, Junior training · Mia'}),
  ).toBeEnabled();
});

test('a failed fee gives the reason and offers a retry', async () => {
  await openFees(createDuePage([createDeclinedDue()]));

  expect(screen.getByText('Your card was declined.')).toBeVisible();
  expect(screen.getByRole('button', {name: /^Try again/})).toBeEnabled();
});

test('an abandoned payment can be paid again', async () => {
  await openFees(
    createDuePage([createDue({status: 'processing', state: 'not_completed'})]),
  );

  expect(screen.getByText('Payment not completed')).toBeVisible();
  expect(screen.getByRole('button', {name: /^Pay/})).toBeEnabled();
});

test('a submitted debit offers no Pay', async () => {
  await openFees(createDuePage([createProcessingDue('debit_submitted')]));

  expect(screen.getByText('Processing')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Pay/})).toBeNull();
});

test('a settling card payment is polled until it is paid', async () => {
  const {server} = await openFees(
    createDuePage([createProcessingDue('settling')]),
  );

  server.setResponse('get', DUES_PATH, createDuePage([createPaidDue()]));

  expect(await screen.findByText('Paid 4 Apr 2027')).toBeOnTheScreen();
});

test.each([
  [
    'suspended',
    'Paying in the app needs an active membership. Write to board@example.org to settle this.',
  ],
  [
    'active',
    'Your club doesn’t take payments in the app yet. Write to board@example.org to settle this.',
  ],
])(
  'a member with status=%s who cannot pay gets the contact address',
  async (status, expected) => {
    const server = createServer();
    server.setResponse(
      'get',
      '/clubs/{club_id}/membership',
      createMembership({status}),
    );

    await openFees(createDuePage([createDue({can_pay: false})]), server);

    expect(screen.getByText(expected)).toBeVisible();
  },
);

test('Pay is disabled offline', async () => {
  const {adapters} = await openFees(createDuePage([createDue()]));

  act(() => adapters.connectivity.disconnect());

  expect(screen.getByRole('button', {name: /^Pay/})).toBeDisabled();
});

test('a fee paid in cash has no receipt', async () => {
  const due = createDue({
    state: 'voided',
    void_reason: 'cash',
    voided_at: '2027-05-02T18:00:00+02:00',
  });

  await openFees(createDuePage([due]));

  expect(await screen.findByText('Paid in cash 2 May 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Family plan/})).toBeNull();
});

test('booking payments are listed with their refund', async () => {
  const server = createServer();
  server.setResponse('get', '/clubs/{club_id}/payments', {
    items: [createPayment({description: 'Padel 1', refund_status: 'pending'})],
    next_cursor: null,
  });
  const {user} = await openFees(createDuePage([createPaidDue()]), server);

  await user.press(await screen.findByRole('tab', {name: 'Bookings'}));

  expect(
    await screen.findByRole('button', {name: /Padel 1/}),
  ).toHaveTextContent(/Refund on its way/);
});

test('the end of the list loads the next page', async () => {
  const server = createServer();
  server.setHandler('get', DUES_PATH, ({query}) =>
    query.cursor === 'cursor-2'
      ? createDuePage([createPaidDue({id: 'due-0', title: 'Joining fee'})])
      : createDuePage([createPaidDue()], {next_cursor: 'cursor-2'}),
  );

  await renderApp({server, route: {name: 'Fees'}});

  expect(await screen.findByText('Joining fee')).toBeOnTheScreen();
});

test('a member without fees sees the empty state', async () => {
  await openFees(createDuePage([]));

  expect(await screen.findByText('No fees yet')).toBeVisible();
});

test('Retry loads the fees after an error', async () => {
  const server = createServer();
  server.setError('get', DUES_PATH, 500, 'internal_error');
  await renderApp({server, route: {name: 'Fees'}});
  await screen.findByText('This didn’t load');
  server.setResponse('get', DUES_PATH, createDuePage([createDue()]));

  await pressButton('Retry');

  expect(await screen.findByText('Apr–Jun 2027 · due 31 May')).toBeVisible();
});
