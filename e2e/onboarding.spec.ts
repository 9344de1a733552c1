import {randomUUID} from 'node:crypto';

import {confirmSignOut, fillField} from './support/commonSteps';
import {createSampleClub, createSession} from './support/devApi';
import {expect, test} from './support/fixtures';
import {
  createEmailAddress,
  enterMailedCode,
  fillPersonFields,
  openSignIn,
  pickClub,
  registerAccount,
  searchClubs,
  sendApplication,
  signIn,
} from './support/onboardingSteps';

test('acceptance 1: picking a club on first launch opens its sign-in', async ({
  page,
}) => {
  await page.goto('/');

  await searchClubs(page, 'Ten');
  await page.getByRole('button', {name: 'Tennisclub Blau-Weiß'}).click();

  await expect(
    page.getByRole('heading', {name: 'Tennisclub Blau-Weiß'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('acceptance 2: an unknown club shows the hint to ask the board', async ({
  page,
}) => {
  await page.goto('/');

  await searchClubs(page, 'Curling Atlantis');

  await expect(
    page.getByText(
      'No club found. Ask your board to activate the club on the platform.',
    ),
  ).toBeVisible();
});

test('acceptance 3: an application is pending and does not allow booking', async ({
  page,
  club,
}) => {
  const email = createEmailAddress();
  await openSignIn(page, club.name);
  await registerAccount(page, email);

  await sendApplication(page);
  await enterMailedCode(page, email);

  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(
    page.getByRole('button', {name: 'Membership card'}),
  ).toContainText('Pending');
  await page.getByRole('tab', {name: 'Bookings'}).click();
  await expect(
    page.getByText('Booking needs an active membership.'),
  ).toBeVisible();
});

test('a password sign-in survives a restart', async ({page, club}) => {
  await openSignIn(page, club.name);
  await signIn(page, club.accounts.member);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a code for an unknown address continues to registration', async ({
  page,
  club,
}) => {
  const email = createEmailAddress();
  await openSignIn(page, club.name);
  await fillField(page, 'E-mail', email);
  await page.getByRole('button', {name: 'E-mail me a code'}).click();

  await enterMailedCode(page, email);
  await fillPersonFields(page);
  await page.getByRole('button', {name: 'Create account'}).click();

  await expect(
    page.getByRole('heading', {name: 'Join the club'}),
  ).toBeVisible();
});

test('a forgotten password is replaced after a code sign-in', async ({
  page,
  club,
}) => {
  const account = {email: club.accounts.member.email, password: randomUUID()};
  await openSignIn(page, club.name);
  await fillField(page, 'E-mail', account.email);
  await page.getByRole('button', {name: 'Forgot your password?'}).click();

  await enterMailedCode(page, account.email);
  await fillField(page, 'New password', account.password);
  await page.getByRole('button', {name: 'Save password'}).click();

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  expect(await createSession(account)).toHaveProperty('access_token');
});

test('switching to another club offers its application without a new sign-in', async ({
  memberPage: page,
}) => {
  const otherClub = await createSampleClub();
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Switch club'}).click();

  await pickClub(page, otherClub.name);

  await expect(
    page.getByRole('heading', {name: 'Join the club'}),
  ).toBeVisible();
  await expect(page.getByText(otherClub.name)).toBeVisible();
});

test('a deactivated club explains itself and offers Switch club', async ({
  club,
  connectApi,
  openApp,
}) => {
  const admin = await connectApi(club.accounts.admin);
  await admin.delete('/clubs/{club_id}/admin/activation', {
    path: {club_id: club.club_id},
  });

  const page = await openApp(club.accounts.member);

  await expect(page.getByText('This club isn’t active')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Switch club'})).toBeVisible();
});

test('the next user after a sign-out sees only their own card', async ({
  memberPage: page,
  club,
}) => {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await confirmSignOut(page);

  await signIn(page, club.accounts.second_member);

  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(
    page.getByRole('button', {name: 'Membership card'}),
  ).toContainText('Jonas');
  await expect(page.getByText('Anna')).toHaveCount(0);
});
