import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  closePaymentSheet,
  failPayment,
  getPaymentSheet,
  openFees,
  payWithTestMethod,
  PENDING_IBAN,
  setProviderBehavior,
  startDuePayment,
  TEST_CARDS,
} from '../support/paymentSteps';
import {replaceFields} from '../support/replaceFields';

test('card payment', async ({memberPage: page}) => {
  await openFees(page);
  await captureScreen(page, 'payments-fees');

  await startDuePayment(page);
  await getPaymentSheet(page).waitFor();
  await captureScreen(page, 'payments-sheet');

  await closePaymentSheet(page);
  await page.getByRole('button', {name: 'Pay now'}).waitFor();
  await captureScreen(page, 'payments-result-cancelled');

  await page.getByRole('button', {name: 'Pay now'}).click();
  await payWithTestMethod(page, TEST_CARDS.succeeding);
  await page.getByText('Paid. Thank you!').waitFor();
  await captureScreen(page, 'payments-result-paid');

  await page.getByRole('button', {name: 'View receipt'}).click();
  await page.getByTestId('pdf-page').waitFor();
  await captureScreen(page, 'payments-receipt');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await captureScreen(page, 'payments-fees-paid');
});

test('failed payment', async ({memberPage: page, club}) => {
  await openFees(page);
  await startDuePayment(page);
  await failPayment(page);
  await page.getByText('Your card was declined. Try again').waitFor();
  await captureScreen(page, 'payments-result-failed');

  await page.getByRole('button', {name: 'Later'}).click();
  await captureScreen(page, 'payments-fees-failed');

  await setProviderBehavior(club.club_id, 'refusing');
  await page.getByRole('button', {name: 'Try again'}).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'payments-fees-provider-error');
});

test('direct debit', async ({memberPage: page}) => {
  await openFees(page);
  await startDuePayment(page);
  await payWithTestMethod(page, PENDING_IBAN);
  await page.getByText('Direct debit submitted').waitFor();
  await captureScreen(page, 'payments-result-debit');

  await page.getByRole('button', {name: 'Done'}).click();
  await captureScreen(page, 'payments-fees-debit');
});

test('fees that cannot be paid', async ({club, openApp}) => {
  const page = await openApp(club.accounts.suspended);
  await openFees(page);
  await captureScreen(page, 'payments-fees-suspended');

  await page.context().setOffline(true);
  await captureScreen(page, 'payments-fees-offline');
});

test('processing payment', async ({memberPage: page}) => {
  // The real state lasts for one second, which is too short for three pictures.
  await page.route('**/dues/*', route =>
    replaceFields(route, {state: 'settling', payment: null}),
  );
  await openFees(page);
  await startDuePayment(page);
  await payWithTestMethod(page, TEST_CARDS.succeeding);
  await page.getByText('Processing your payment').waitFor();
  await captureScreen(page, 'payments-result-processing');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('no fees', async ({club, openApp}) => {
  const page = await openApp(club.accounts.pending);
  await openFees(page);
  await captureScreen(page, 'payments-fees-empty');
});

test('long fee title', async ({club, connectApi, memberPage: page}) => {
  const path = {club_id: club.club_id};
  const member = await connectApi(club.accounts.member);
  const admin = await connectApi(club.accounts.admin);
  const {items: children} = await member.get('/clubs/{club_id}/dependants', {
    path,
  });
  await admin.post('/clubs/{club_id}/admin/dues', {
    path,
    body: {
      membership_id: children[0].membership.id,
      title: 'Jugendsommertrainingslager an der Nordsee mit Vollverpflegung',
      amount_cents: 124_500,
      due_date: '2099-05-31',
    },
  });
  await openFees(page);
  await captureScreen(page, 'payments-fees-long-title');
});
