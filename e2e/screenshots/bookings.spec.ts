import type {Page} from '@playwright/test';

import {
  createBooking,
  getClubDate,
  getSheetButton,
  openBookingsTab,
  openConfirmSheet,
  openDayGrid,
  openMyBookings,
} from '../support/bookingSteps';
import {captureLoadingAndError, captureScreen} from '../support/captureScreen';
import {waitUntilToastHides} from '../support/commonSteps';
import {test} from '../support/fixtures';
import {
  closePaymentSheet,
  failPayment,
  getPaymentSheet,
  payWithTestMethod,
  TEST_CARDS,
} from '../support/paymentSteps';
import {replaceFields} from '../support/replaceFields';

async function startPaidBooking(page: Page): Promise<void> {
  await openBookingsTab(page);
  await page.getByRole('radio', {name: 'Padel'}).click();
  await openConfirmSheet(page, {
    resourceName: 'Padel 2',
    date: getClubDate(2),
    time: '08:00',
  });
  await getSheetButton(page, 'Confirm and pay').click();
}

test('availability', async ({memberPage: page}) => {
  await openBookingsTab(page, getClubDate(1));
  await page.getByRole('button', {name: 'Book Court 1 at 08:00'}).waitFor();
  await captureScreen(page, 'bookings-overview');

  await page.getByRole('radio', {name: 'Padel'}).click();
  await openDayGrid(page, 'Padel 1', getClubDate(1));
  await captureScreen(page, 'bookings-grid');

  await page.getByRole('button', {name: '13:00, Junior training'}).click();
  await captureScreen(page, 'bookings-closure');

  await getSheetButton(page, 'Close').click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'bookings-offline');
});

test('availability that does not load', async ({memberPage: page}) => {
  const date = getClubDate(4);
  const url = new RegExp(`/availability\\?date=${date}`);
  await captureLoadingAndError(page, {name: 'bookings', url}, () =>
    openBookingsTab(page, date),
  );
});

test('restricted members', async ({club, openApp}) => {
  for (const status of ['pending', 'suspended'] as const) {
    const page = await openApp(club.accounts[status]);
    await openBookingsTab(page);
    await captureScreen(page, `bookings-${status}`);
  }
});

test('refused bookings', async ({club, memberPage: page}) => {
  const slot = {resourceName: 'Court 1', date: getClubDate(2), time: '08:00'};
  await createBooking(club, club.accounts.member, {...slot, time: '12:00'});
  await openConfirmSheet(page, slot);
  await page.getByText('Booking limit reached').waitFor();
  await captureScreen(page, 'bookings-limit');

  await createBooking(club, club.accounts.second_member, slot);
  await page.getByText('Slot just taken').waitFor();
  await captureScreen(page, 'bookings-slot-taken');
});

test('paid booking', async ({memberPage: page}) => {
  await openBookingsTab(page);
  await page.getByRole('radio', {name: 'Padel'}).click();
  await openConfirmSheet(page, {
    resourceName: 'Padel 1',
    date: getClubDate(2),
    time: '08:00',
  });
  await page.getByRole('radio', {name: 'Mia'}).click();
  await captureScreen(page, 'bookings-confirm');

  await getSheetButton(page, 'Confirm and pay').click();
  await closePaymentSheet(page);
  await captureScreen(page, 'bookings-result-held');

  await page.getByRole('button', {name: 'Later'}).click();
  await openMyBookings(page);
  await captureScreen(page, 'bookings-upcoming');

  await page.getByRole('button', {name: 'Pay €12.00'}).click();
  await failPayment(page);
  await page.getByRole('heading', {name: 'Payment failed'}).waitFor();
  await captureScreen(page, 'bookings-result-failed');

  await page.getByRole('button', {name: 'Pay €12.00'}).click();
  await payWithTestMethod(page, TEST_CARDS.succeeding);
  await page.getByRole('button', {name: 'Dismiss notification'}).click();
  await page.getByText('Mia is booked in').waitFor();
  await captureScreen(page, 'bookings-result-confirmed');

  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Padel 1 · Mia'}).click();
  await captureScreen(page, 'bookings-detail');

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await captureScreen(page, 'bookings-cancel');

  await getSheetButton(page, 'Cancel booking').click();
  await page.getByRole('button', {name: 'Dismiss notification'}).click();
  await page.getByText('The full amount was sent back.').waitFor();
  await captureScreen(page, 'bookings-refunded');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Past'}).click();
  await page.getByText('Played').first().waitFor();
  await captureScreen(page, 'bookings-past');
});

test('a hold that is released', async ({memberPage: page}) => {
  await startPaidBooking(page);
  await closePaymentSheet(page);
  await page.getByRole('button', {name: 'Later'}).click();
  await captureScreen(page, 'bookings-overview-hold');

  await page.getByRole('button', {name: 'Padel 2 · You'}).click();
  await captureScreen(page, 'bookings-detail-hold');

  await page.getByRole('button', {name: 'Release'}).click();
  await captureScreen(page, 'bookings-release');
});

for (const [name, status, heading] of [
  ['processing', 'awaiting_payment', 'Processing your payment'],
  ['expired', 'expired', 'Time ran out'],
]) {
  test(`${name} booking payment`, async ({memberPage: page}) => {
    // The real states last for one second, or begin after ten minutes.
    await page.route('**/bookings/*', route =>
      replaceFields(route, {status, payment: null}),
    );
    await startPaidBooking(page);
    await payWithTestMethod(page, TEST_CARDS.succeeding);
    await getPaymentSheet(page).waitFor({state: 'hidden'});
    await page.getByRole('button', {name: 'Dismiss notification'}).click();
    await page.getByRole('heading', {name: heading}).waitFor();
    await captureScreen(page, `bookings-result-${name}`);
    await page.unrouteAll({behavior: 'ignoreErrors'});
  });
}

test('moving a booking', async ({memberPage: page}) => {
  await openMyBookings(page);
  await page.getByRole('button', {name: 'Centre Court · You'}).click();
  await page.getByRole('button', {name: 'Move booking'}).click();
  await page.getByRole('button', {name: '15:00, You'}).waitFor();
  await captureScreen(page, 'bookings-reschedule');

  await page.getByRole('button', {name: '16:00, Free'}).click();
  await captureScreen(page, 'bookings-reschedule-confirm');
});

test('slot alerts', async ({club, openApp}) => {
  const page = await openApp(club.accounts.second_member);
  await openDayGrid(page, 'Court 1', getClubDate(1));
  await page.getByRole('button', {name: '17:00, Booked'}).click();
  await captureScreen(page, 'bookings-alert');

  await getSheetButton(page, 'Tell me if it frees up').click();
  await waitUntilToastHides(page, 'Alert set');
  await page.getByRole('button', {name: 'Back'}).click();
  await openMyBookings(page);
  await page.getByRole('heading', {name: 'Nothing booked yet'}).waitFor();
  await captureScreen(page, 'bookings-empty');

  await page.getByRole('tab', {name: 'Alerts'}).click();
  await page.getByRole('button', {name: 'Remove alert'}).waitFor();
  await captureScreen(page, 'bookings-alerts');
});
