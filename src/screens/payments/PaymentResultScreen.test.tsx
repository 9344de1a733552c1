import {screen, waitFor} from '@testing-library/react-native';

import {createServer} from '../../../dev/api/createServer';
import {
  createDeclinedDue,
  createDue,
  createDuePage,
  createPaidDue,
  createPaymentIntent,
  createProcessingDue,
} from '../../../dev/api/paymentFixtures';
import {pressButton, pressButtonTwice} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {selectClub} from '../../store/clubStore';

const DUE_PATH = '/clubs/{club_id}/dues/{due_id}';
const INCOMPLETE_DUE = createDue({
  status: 'processing',
  state: 'not_completed',
});

function setDue(server, due) {
  server.setResponse('post', `${DUE_PATH}/payment/refresh`, due);
  server.setResponse('get', DUE_PATH, due);
}

async function openFees(dueAfterSheet, openDues = [createDue()]) {
  const server = createServer();
  server.setResponse('get', '/clubs/{club_id}/dues', createDuePage(openDues));
  server.setResponse('post', `${DUE_PATH}/payment`, createPaymentIntent());
  setDue(server, dueAfterSheet);
  return renderApp({server, route: {name: 'Fees'}});
}

test('Pay presents the sheet with the server’s intent', async () => {
  const {adapters} = await openFees(createPaidDue());

  await pressButton(/^Pay/);

  await screen.findByText('Paid. Thank you!');
  expect(adapters.paymentSheet.requests).toMatchObject([
    {
      clientSecret: 'pi_1_secret',
      accountId: 'acct_1',
      amountCents: 12000,
      paymentMethodTypes: ['card', 'sepa_debit'],
    },
  ]);
});

test.each([
  {
    sheetResult: 'success',
    due: INCOMPLETE_DUE,
    expected: 'Processing your payment',
  },
  {
    sheetResult: 'success',
    due: createProcessingDue('debit_submitted'),
    expected: 'Direct debit submitted',
  },
  {
    sheetResult: 'success',
    due: createDue({state: 'voided', can_pay: false}),
    expected: 'Nothing left to pay',
  },
  {
    sheetResult: 'cancelled',
    due: INCOMPLETE_DUE,
    expected: 'Payment not completed',
  },
  {
    sheetResult: 'cancelled',
    due: createDeclinedDue(),
    expected: 'Payment failed',
  },
  {sheetResult: 'failed', due: INCOMPLETE_DUE, expected: 'Payment failed'},
  {sheetResult: 'failed', due: createPaidDue(), expected: 'Paid. Thank you!'},
])(
  'sheetResult=$sheetResult with state=$due.state shows "$expected"',
  async ({sheetResult, due, expected}) => {
    const {adapters} = await openFees(due);
    adapters.paymentSheet.result = sheetResult;

    await pressButton(/^Pay/);

    expect(await screen.findByRole('heading', {name: expected})).toBeVisible();
  },
);

test('a settling payment is polled until its receipt exists', async () => {
  const {server} = await openFees(createProcessingDue('settling'));
  await pressButton(/^Pay/);
  await screen.findByText('Processing your payment');

  setDue(server, createPaidDue());

  expect(
    await screen.findByRole('button', {name: 'View receipt'}),
  ).toBeVisible();
});

test('a failed refresh after the sheet still reaches the result', async () => {
  const {server} = await openFees(createPaidDue());
  server.setError(
    'post',
    `${DUE_PATH}/payment/refresh`,
    503,
    'payment_provider_unavailable',
  );

  await pressButton(/^Pay/);

  expect(await screen.findByText('Paid. Thank you!')).toBeVisible();
});

test('an earlier decline is not shown as the result of a successful sheet', async () => {
  const {server} = await openFees(createDeclinedDue());
  server.setHandler(
    'post',
    `${DUE_PATH}/payment/refresh`,
    () => new Promise(() => {}),
  );

  await pressButton(/^Pay/);

  await screen.findByText('Anna Keller');
  expect(
    screen.getByRole('heading', {name: 'Processing your payment'}),
  ).toBeVisible();
});

test('Done returns to the fees after a decline and a successful retry', async () => {
  const {server} = await openFees(createDeclinedDue());
  await pressButton(/^Pay/);
  await screen.findByText('Payment failed');
  setDue(server, createPaidDue());

  await pressButton('Try again');
  await pressButton('Done');

  expect(
    await screen.findByRole('heading', {name: 'Fees and receipts'}),
  ).toBeVisible();
});

test('an unavailable provider leaves the fee open with a retry', async () => {
  const {server} = await openFees(createDue());
  server.setError(
    'post',
    `${DUE_PATH}/payment`,
    503,
    'payment_provider_unavailable',
  );

  await pressButton(/^Pay/);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /you haven’t been charged/,
  );
  expect(screen.getByRole('button', {name: /^Try again/})).toBeEnabled();
});

test('a second fee cannot be paid while the first is starting', async () => {
  const {server} = await openFees(createDue(), [
    createDue(),
    createDue({id: 'due-2', title: 'Locker'}),
  ]);
  server.setHandler('post', `${DUE_PATH}/payment`, () => new Promise(() => {}));

  await pressButton(/^Pay.*Family plan/);

  expect(
    await screen.findByRole('button', {name: /^Pay.*Locker/, disabled: true}),
  ).toBeOnTheScreen();
});

test('a double tap on Pay presents one sheet', async () => {
  const {adapters} = await openFees(createPaidDue());

  await pressButtonTwice(/^Pay/);

  await screen.findByText('Paid. Thank you!');
  expect(adapters.paymentSheet.requests).toHaveLength(1);
});

test('the result does not open in a club that was selected during the payment', async () => {
  const {server, adapters} = await openFees(createPaidDue());
  let closeSheet;
  adapters.paymentSheet.present = () =>
    new Promise(resolve => {
      closeSheet = resolve;
    });
  await pressButton(/^Pay/);
  await waitFor(() => expect(closeSheet).toBeDefined());
  selectClub('club-2');
  await screen.findByText('All read');

  closeSheet('success');

  await waitFor(() =>
    expect(
      server.listRequests('post', `${DUE_PATH}/payment/refresh`),
    ).toMatchObject([{path: {club_id: 'club-1'}}]),
  );
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
