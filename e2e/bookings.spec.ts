import {
  createBooking,
  createImminentSlot,
  getClubDate,
  getSheetButton,
  openConfirmSheet,
  openDayGrid,
  openMyBookings,
  selectDate,
} from './support/bookingSteps';
import {goBack} from './support/commonSteps';
import {expect, test} from './support/fixtures';
import {getPushBanner} from './support/notificationSteps';

test('acceptance 4: a free booking shows as mine, is listed and is confirmed by push', async ({
  memberPage: page,
}) => {
  await openConfirmSheet(page, {
    resourceName: 'Court 1',
    date: getClubDate(1),
    time: '12:00',
  });

  await getSheetButton(page, 'Confirm').click();

  await expect(getPushBanner(page)).toContainText('Booking confirmed');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: /^Court 1,/}).click();
  await expect(page.getByRole('button', {name: '12:00, You'})).toBeVisible();
  await page.reload();
  await openMyBookings(page);
  await expect(
    page.getByRole('button', {name: '12:00–13:00 Court 1 · You Confirmed'}),
  ).toBeVisible();
});

test('acceptance 5: of two simultaneous bookings, one shows "Slot just taken"', async ({
  club,
  openApp,
}) => {
  const slot = {resourceName: 'Court 1', date: getClubDate(1), time: '08:00'};
  const pages = [
    await openApp(club.accounts.member),
    await openApp(club.accounts.second_member),
  ];
  const heldRequests: (() => Promise<void>)[] = [];
  for (const page of pages) {
    await openConfirmSheet(page, slot);
    await page.route('**/bookings', route =>
      heldRequests.push(() => route.continue()),
    );
    await getSheetButton(page, 'Confirm').click();
  }
  await expect.poll(() => heldRequests.length).toBe(2);

  await Promise.all(heldRequests.map(sendRequest => sendRequest()));

  const outcomes = await Promise.all(
    pages.map(page =>
      page.getByText(/^(You’re booked in|Slot just taken)$/).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(['Slot just taken', 'You’re booked in']);
});

test('acceptance 6: a third booking is refused with the limit message', async ({
  club,
  openApp,
}) => {
  const date = getClubDate(2);
  await createBooking(club, club.accounts.member, {
    resourceName: 'Court 2',
    date,
    time: '12:00',
  });
  const page = await openApp(club.accounts.member);

  await openConfirmSheet(page, {resourceName: 'Court 1', date, time: '08:00'});

  await expect(page.getByRole('alert')).toContainText('Booking limit reached');
  await expect(getSheetButton(page, 'Confirm')).toBeDisabled();
});

test('acceptance 7: a booking inside the cutoff has no cancel button', async ({
  club,
  openApp,
}) => {
  await createBooking(
    club,
    club.accounts.member,
    await createImminentSlot(club),
  );
  const page = await openApp(club.accounts.member);
  await openMyBookings(page);

  await page.getByRole('button', {name: 'Indoor court · You'}).click();

  await expect(page.getByText('No longer possible')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Cancel booking'})).toHaveCount(
    0,
  );
});

test('a booking whose response was lost is shown as the member’s own', async ({
  memberPage: page,
}) => {
  await openConfirmSheet(page, {
    resourceName: 'Court 1',
    date: getClubDate(2),
    time: '08:00',
  });
  await page.route('**/bookings', async route => {
    await route.fetch();
    await route.abort();
  });

  await getSheetButton(page, 'Confirm').click();

  await expect(page.getByText('Already yours')).toBeVisible();
});

test('a cancelled booking frees its slot', async ({club, openApp}) => {
  const date = getClubDate(2);
  await createBooking(club, club.accounts.member, {
    resourceName: 'Court 1',
    date,
    time: '15:00',
  });
  const page = await openApp(club.accounts.member);
  await openDayGrid(page, 'Court 1', date);
  await page.getByRole('button', {name: '15:00, You'}).click();

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await getSheetButton(page, 'Cancel booking').click();

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('button', {name: '15:00, Free'})).toBeVisible();
});

test('the push of a slot alert opens the confirm sheet', async ({
  club,
  memberPage: page,
}) => {
  const date = getClubDate(2);
  const cancelBooking = await createBooking(club, club.accounts.second_member, {
    resourceName: 'Court 1',
    date,
    time: '12:00',
  });
  await openDayGrid(page, 'Court 1', date);
  await page.getByRole('button', {name: '12:00, Booked'}).click();
  await getSheetButton(page, 'Tell me if it frees up').click();
  await page.getByRole('button', {name: '12:00, Alert on'}).waitFor();

  await cancelBooking();
  await getPushBanner(page).getByText('Court 1').first().click();

  await expect(page.getByRole('dialog')).toContainText('12:00–13:00');
  await expect(getSheetButton(page, 'Confirm')).toBeEnabled();
});

test('a booking moves to another day and court', async ({memberPage: page}) => {
  await openMyBookings(page);
  await page.getByRole('button', {name: 'Centre Court · You'}).click();
  await page.getByRole('button', {name: 'Move booking'}).click();
  await selectDate(page, getClubDate(3));
  await page.getByRole('radio', {name: 'Court 2'}).click();
  await page.getByRole('button', {name: '12:00, Free'}).click();

  await getSheetButton(page, 'Move booking').click();

  await page.getByRole('heading', {name: 'Booking', exact: true}).waitFor();
  await goBack(page);
  await expect(page.getByRole('button', {name: 'Confirmed'})).toHaveText([
    /12:00–13:00Court 2 · You/,
  ]);
});

test('Book again repeats a past booking’s court and time', async ({
  memberPage: page,
}) => {
  await openMyBookings(page);
  await page.getByRole('tab', {name: 'Past'}).click();
  await page
    .getByRole('button', {name: '20:00–21:00 Court 1 · You'})
    .first()
    .click();

  await page.getByRole('button', {name: 'Book again'}).click();
  await getSheetButton(page, 'Confirm').click();

  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByRole('heading', {name: 'Court 1'})).toBeVisible();
  await expect(page.getByRole('button', {name: '20:00, You'})).toBeVisible();
});
