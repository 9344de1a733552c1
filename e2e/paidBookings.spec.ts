import {
  getClubDate,
  getSheetButton,
  openBookingsTab,
  openConfirmSheet,
  openMyBookings,
} from './support/bookingSteps';
import {expect, test} from './support/fixtures';
import {
  closePaymentSheet,
  failPayment,
  payWithTestMethod,
  TEST_CARDS,
} from './support/paymentSteps';

test.beforeEach(async ({memberPage: page}) => {
  await openBookingsTab(page);
  await page.getByRole('radio', {name: 'Padel'}).click();
  await openConfirmSheet(page, {
    resourceName: 'Padel 1',
    date: getClubDate(2),
    time: '08:00',
  });
  await getSheetButton(page, 'Confirm and pay').click();
});

test('a paid booking is refunded when it is cancelled', async ({
  memberPage: page,
}) => {
  await payWithTestMethod(page, TEST_CARDS.succeeding);
  await page.getByText('You’re booked in').waitFor();
  await page.getByRole('button', {name: 'Done'}).click();
  await openMyBookings(page);
  await page.getByRole('button', {name: 'Padel 1 · You'}).click();

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    'You get the full €12.00 back',
  );
  await getSheetButton(page, 'Cancel booking').click();

  await expect(page.getByText('The full amount was sent back.')).toBeVisible();
});

test('a hold can be paid after a restart', async ({memberPage: page}) => {
  await closePaymentSheet(page);
  await page.reload();
  await openMyBookings(page);

  await page.getByRole('button', {name: 'Pay €12.00'}).click();
  await payWithTestMethod(page, TEST_CARDS.succeeding);

  await expect(page.getByText('You’re booked in')).toBeVisible();
});

test('a declined card keeps the hold for another attempt', async ({
  memberPage: page,
}) => {
  await failPayment(page);
  await page.getByRole('heading', {name: 'Payment failed'}).waitFor();

  await page.getByRole('button', {name: 'Pay €12.00'}).click();
  await payWithTestMethod(page, TEST_CARDS.succeeding);

  await expect(page.getByRole('button', {name: 'View receipt'})).toBeVisible();
});

test('a released hold frees its slot', async ({memberPage: page}) => {
  await closePaymentSheet(page);

  await page.getByRole('button', {name: 'Release'}).click();
  await getSheetButton(page, 'Release').click();

  await page.getByRole('button', {name: 'Done'}).click();
  await expect(
    page.getByRole('button', {name: 'Book Padel 1 at 08:00'}),
  ).toBeVisible();
});
