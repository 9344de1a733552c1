import {expect, test} from './support/fixtures';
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
} from './support/paymentSteps';
import {recordHeadings} from './support/recordHeadings';

test.beforeEach(({memberPage}) => openFees(memberPage));

test('acceptance 8: a due is processing, then paid, and has a receipt', async ({
  memberPage: page,
}) => {
  await startDuePayment(page);
  await expect(getPaymentSheet(page).getByRole('heading')).toHaveText(
    '€120.00',
  );
  const headings = await recordHeadings(page);

  await payWithTestMethod(page, TEST_CARDS.succeeding);

  await expect
    .poll(() => headings.jsonValue())
    .toEqual(['Processing your payment', 'Paid. Thank you!']);
  await page.getByRole('button', {name: 'View receipt'}).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
});

test('acceptance 9: a declined card fails the due and offers a retry', async ({
  memberPage: page,
}) => {
  await startDuePayment(page);

  await failPayment(page);

  await expect(
    page.getByRole('heading', {name: 'Payment failed'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Later'}).click();
  await expect(page.getByText('Failed', {exact: true})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Try again, €120.00'}),
  ).toBeEnabled();
});

test('a good card after a decline in the same sheet pays the due', async ({
  memberPage: page,
}) => {
  await startDuePayment(page);
  await payWithTestMethod(page, TEST_CARDS.declined);
  await expect(getPaymentSheet(page).getByRole('alert')).toBeVisible();

  await payWithTestMethod(page, TEST_CARDS.succeeding);

  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByText('Nothing to pay', {exact: true})).toBeVisible();
});

test('a due whose sheet was closed can be paid after a restart', async ({
  memberPage: page,
}) => {
  await startDuePayment(page);
  await closePaymentSheet(page);
  await page.reload();
  await openFees(page);
  await expect(page.getByText('Payment not completed')).toBeVisible();

  await startDuePayment(page);
  await payWithTestMethod(page, TEST_CARDS.succeeding);

  await expect(page.getByText('Paid. Thank you!')).toBeVisible();
});

test('a submitted direct debit offers no second payment', async ({
  memberPage: page,
}) => {
  await startDuePayment(page);

  await payWithTestMethod(page, PENDING_IBAN);

  await expect(page.getByText('Direct debit submitted')).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByText('Processing', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Pay/})).toBeHidden();
});

test('a refusing provider leaves the due open with a retry', async ({
  memberPage: page,
  club,
}) => {
  await setProviderBehavior(club.club_id, 'refusing');

  await startDuePayment(page);

  await expect(page.getByRole('alert')).toContainText(
    'you haven’t been charged',
  );
  await expect(page.getByText('Open', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Try again'})).toBeEnabled();
});
