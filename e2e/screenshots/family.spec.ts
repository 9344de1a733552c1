import {captureScreen} from '../support/captureScreen';
import {fillField, goBack, waitUntilToastHides} from '../support/commonSteps';
import {test} from '../support/fixtures';
import {createAdultDependant, openProfile} from '../support/profileSteps';

test('family list, form and removal', async ({memberPage: page}) => {
  await openProfile(page, /^Family/);
  await page.getByText('Mia Keller').waitFor();
  await captureScreen(page, 'family');
  await page.getByRole('button', {name: 'Add family member'}).click();
  await captureScreen(page, 'family-form');
  await goBack(page);
  await page.getByRole('button', {name: 'Mia Keller'}).click();
  await page.getByRole('button', {name: 'Remove from family'}).click();
  await page.getByText('The membership ends today').waitFor();
  await captureScreen(page, 'family-removal');
});

test('empty family', async ({club, openApp}) => {
  const page = await openApp(club.accounts.second_member);
  await openProfile(page, /^Family/);
  await page.getByText('Bring your family').waitFor();
  await captureScreen(page, 'family-empty');
});

test('invitation', async ({club, openApp}) => {
  await createAdultDependant(club);
  const page = await openApp(club.accounts.member);
  await openProfile(page, /^Family/, 'Nora Lindner');
  await captureScreen(page, 'family-member');
  await page.getByRole('button', {name: 'Invite to their own login'}).click();
  await fillField(page, 'Nora’s e-mail', 'nora@example.org');
  await captureScreen(page, 'family-invitation');
  await page.getByRole('button', {name: 'Send invitation'}).click();
  await waitUntilToastHides(page, 'Invitation sent');
  await page.getByRole('button', {name: 'Sent to nora@example.org'}).click();
  await captureScreen(page, 'family-invitation-sent');
});
