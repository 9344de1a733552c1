import {captureFormErrors, captureScreen} from '../support/captureScreen';
import {fillField, goBack, waitUntilToastHides} from '../support/commonSteps';
import {test} from '../support/fixtures';
import {endMembership, openProfile} from '../support/profileSteps';

test('profile and cards', async ({memberPage: page}) => {
  await openProfile(page);
  await page.getByText('Mia, Ben').waitFor();
  await captureScreen(page, 'profile');
  await page.getByRole('button', {name: 'Membership card, Active'}).click();
  await page.getByRole('radio', {name: 'Mia'}).click();
  await captureScreen(page, 'profile-cards');
  await goBack(page);
  await page.getByRole('button', {name: 'Imprint'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-settings');
  await page.getByRole('button', {name: 'Appearance and language'}).click();
  await captureScreen(page, 'profile-appearance');
  await goBack(page);
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('dialog', {name: 'Sign out?'}).waitFor();
  await captureScreen(page, 'profile-sign-out');
});

test('personal data and password', async ({memberPage: page}) => {
  await openProfile(page, 'Personal data');
  await captureScreen(page, 'profile-personal-data');
  await fillField(page, 'Phone', '0251/555');
  await fillField(page, 'Postcode', '48');
  await captureFormErrors(page, 'profile-personal-data-errors', 'Save');
  await goBack(page);
  await captureScreen(page, 'profile-unsaved');
  await page.getByRole('button', {name: 'Discard changes'}).click();
  await page.getByRole('button', {name: 'Change password'}).click();
  await captureScreen(page, 'profile-password');
});

test('membership changes', async ({memberPage: page}) => {
  await openProfile(page, 'Membership and sections');
  await captureScreen(page, 'membership');
  await page.getByRole('button', {name: 'Request a change'}).click();
  await page.getByRole('radio', {name: 'Adult'}).click();
  await captureScreen(page, 'membership-change-request');
  await page.getByRole('button', {name: 'Send request'}).click();
  await waitUntilToastHides(page, 'Request sent');
  await page.getByRole('button', {name: 'Give notice'}).click();
  await captureScreen(page, 'membership-notice-sheet');
  await page.getByRole('button', {name: 'Give notice now'}).click();
  await waitUntilToastHides(page, 'Notice sent');
  await page.getByText('Notice given').waitFor();
  await captureScreen(page, 'membership-upcoming-changes');
});

test('pending member', async ({club, openApp}) => {
  const page = await openApp(club.accounts.pending);
  await openProfile(page);
  await captureScreen(page, 'profile-pending');
  await page.getByRole('button', {name: 'Membership card, Pending'}).click();
  await captureScreen(page, 'profile-cards-pending');
  await goBack(page);
  await page.getByRole('button', {name: 'I have an invitation code'}).click();
  await captureScreen(page, 'family-accept-invitation');
});

test('suspended and ended member', async ({club, openApp}) => {
  const page = await openApp(club.accounts.suspended);
  await openProfile(page);
  await captureScreen(page, 'profile-suspended');
  await endMembership(club, club.accounts.suspended);
  await page.getByRole('button', {name: 'Membership card, Ended'}).waitFor();
  await captureScreen(page, 'profile-ended');
});

test('long name, offline', async ({club, connectApi, openApp}) => {
  const api = await connectApi(club.accounts.member);
  await api.patch('/me', {
    body: {
      first_name: 'Maximiliane Friederike',
      last_name: 'Wolfeschlegelsteinhausenbergerdorff-Leutheusser-Schnarrenbau',
    },
  });
  const page = await openApp(club.accounts.member);
  await openProfile(page);
  await page.getByText('Mia, Ben').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'profile-long-name-offline');
});

test('account deletion', async ({memberPage: page}) => {
  await openProfile(page, 'Delete account');
  await page.getByText('3 memberships end today').waitFor();
  await captureScreen(page, 'profile-delete');
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await captureScreen(page, 'profile-delete-sheet');
});
