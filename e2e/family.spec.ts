import {
  getClubDate,
  getSheetButton,
  openConfirmSheet,
  openMyBookings,
} from './support/bookingSteps';
import {fillField, goBack} from './support/commonSteps';
import {waitForMailCode} from './support/devApi';
import {expect, test} from './support/fixtures';
import {
  createEmailAddress,
  openSignIn,
  registerAccount,
} from './support/onboardingSteps';
import {createAdultDependant, openProfile} from './support/profileSteps';

test('acceptance 10: a booking for a new child lists the name and counts toward the child’s limit', async ({
  memberPage: page,
}) => {
  const slot = {resourceName: 'Court 1', date: getClubDate(2)};
  await openProfile(page, /^Family/, 'Add family member');
  await fillField(page, 'First name', 'Lotte');
  await fillField(page, 'Last name', 'Keller');
  await page.getByRole('button', {name: 'Date of birth'}).click();
  await page.getByTestId('date-picker-year').selectOption('2019');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(
    page.getByRole('button', {name: 'Lotte Keller Child · Tennis Pending'}),
  ).toBeVisible();
  await goBack(page);

  await openConfirmSheet(page, {...slot, time: '08:00'});
  await page.getByRole('radio', {name: 'Lotte'}).click();
  await getSheetButton(page, 'Confirm').click();
  await page.getByRole('button', {name: 'Done'}).click();

  await openMyBookings(page);
  await expect(
    page.getByRole('button', {name: 'Court 1 · Lotte Confirmed'}),
  ).toBeVisible();
  await goBack(page);
  await openConfirmSheet(page, {...slot, time: '12:00'});
  await expect(page.getByRole('radio', {name: 'Lotte'})).toContainText(
    '1 of 2 bookings used',
  );
  await expect(page.getByRole('radio', {name: 'You'})).toContainText(
    '1 of 2 bookings used',
  );
});

test('an invited adult takes over their membership and leaves the family', async ({
  club,
  openApp,
  page,
}) => {
  const email = createEmailAddress();
  await createAdultDependant(club);
  const managerPage = await openApp(club.accounts.member);
  await openProfile(
    managerPage,
    /^Family/,
    'Nora Lindner',
    'Invite to their own login',
  );
  await fillField(managerPage, 'Nora’s e-mail', email);
  await managerPage.getByRole('button', {name: 'Send invitation'}).click();
  const code = await waitForMailCode(email);

  await openSignIn(page, club.name);
  await registerAccount(page, email);
  await page.getByRole('button', {name: 'I have an invitation code'}).click();
  await fillField(page, 'Invitation code', code);
  await page.getByRole('button', {name: 'Accept invitation'}).click();

  await openProfile(page);
  await expect(
    page.getByRole('button', {name: 'Membership card, Active'}),
  ).toContainText('00777');
  await expect(
    managerPage.getByRole('heading', {name: 'No longer in your family'}),
  ).toBeVisible();
});

test('removing a child cancels the bookings that the preview named', async ({
  memberPage: page,
}) => {
  await openConfirmSheet(page, {
    resourceName: 'Court 1',
    date: getClubDate(2),
    time: '08:00',
  });
  await page.getByRole('radio', {name: 'Ben'}).click();
  await getSheetButton(page, 'Confirm').click();
  await page.getByRole('button', {name: 'Done'}).click();
  await openProfile(page, /^Family/, 'Ben Keller', 'Remove from family');
  await expect(page.getByRole('dialog')).toContainText(
    '1 booking will be cancelled',
  );

  await getSheetButton(page, 'Remove now').click();

  await expect(page.getByRole('button', {name: 'Keller Child'})).toHaveText([
    /Mia/,
  ]);
  await goBack(page);
  await openMyBookings(page);
  await expect(page.getByRole('button', {name: '· You'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Ben Confirmed'})).toHaveCount(
    0,
  );
});
