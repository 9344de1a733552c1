import type {Route} from '@playwright/test';

import {captureFormErrors, captureScreen} from '../support/captureScreen';
import {fillField} from '../support/commonSteps';
import {test} from '../support/fixtures';
import {
  createEmailAddress,
  enterMailedCode,
  fillPersonFields,
  openSignIn,
  registerAccount,
  searchClubs,
  sendApplication,
  signIn,
} from '../support/onboardingSteps';

const CLUB_NAME = 'Tennisclub Blau-Weiß';

/** The sample clubs of the other screenshot tests are all named CLUB_NAME. */
async function removeDuplicateClubs(route: Route): Promise<void> {
  const response = await route.fetch();
  const {items}: {items: {name: string}[]} = await response.json();
  const clubsByName = new Map(items.map(club => [club.name, club]));
  await route.fulfill({response, json: {items: [...clubsByName.values()]}});
}

test('club picker', async ({page, context}) => {
  await page.route(/\/clubs\?query=ten$/i, removeDuplicateClubs);
  await page.goto('/');
  await page.getByText('Find your club').waitFor();
  await captureScreen(page, 'onboarding-start');

  await searchClubs(page, 'Ten');
  await page.getByText(CLUB_NAME).first().waitFor();
  await captureScreen(page, 'onboarding-club-results');

  await searchClubs(page, 'Curling');
  await page.getByText('No club found.').waitFor();
  await captureScreen(page, 'onboarding-club-empty');

  await context.setOffline(true);
  await searchClubs(page, 'Padel');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'onboarding-club-offline');
});

test('sign-in', async ({page, club}) => {
  const {email} = club.accounts.member;
  await openSignIn(page, CLUB_NAME);
  await signIn(page, {email, password: 'incorrect'});
  await page.getByText('Wrong e-mail or password.').waitFor();
  await captureFormErrors(page, 'onboarding-sign-in', 'Sign in');

  await page.getByRole('button', {name: 'Forgot your password?'}).click();
  await fillField(page, 'Six-digit code', '482');
  await captureScreen(page, 'onboarding-code');

  await enterMailedCode(page, email);
  await page.getByRole('heading', {name: 'Choose a new password'}).waitFor();
  await captureScreen(page, 'onboarding-new-password');
});

test('registration by code', async ({page}) => {
  const email = createEmailAddress();
  await openSignIn(page, CLUB_NAME);
  await fillField(page, 'E-mail', email);
  await page.getByRole('button', {name: 'E-mail me a code'}).click();
  await enterMailedCode(page, email);
  await fillPersonFields(page);
  await captureScreen(page, 'onboarding-complete-profile');
});

test('application', async ({page}) => {
  await openSignIn(page, CLUB_NAME);
  await page.getByRole('tab', {name: 'Register'}).click();
  await captureScreen(page, 'onboarding-register');
  await captureFormErrors(page, 'onboarding-register-errors', 'Create account');

  await registerAccount(page, createEmailAddress());
  await page.getByText('Join the club').waitFor();
  await captureScreen(page, 'onboarding-application');

  await sendApplication(page);
  await page.getByRole('heading', {name: 'Confirm your e-mail'}).waitFor();
  await captureScreen(page, 'onboarding-confirm-email');

  await page.getByRole('button', {name: 'Later'}).click();
  await page.getByText('One more step').waitFor();
  await captureScreen(page, 'home-unverified');
});

test.describe(() => {
  test.use({clubName: 'TC Blau-Gold'});

  test('deactivated club', async ({club, connectApi, openApp}) => {
    const admin = await connectApi(club.accounts.admin);
    await admin.delete('/clubs/{club_id}/admin/activation', {
      path: {club_id: club.club_id},
    });
    const page = await openApp(club.accounts.member);
    await page.getByText('This club isn’t active').waitFor();
    await captureScreen(page, 'onboarding-club-deactivated');

    await page.getByRole('button', {name: 'Switch club'}).click();
    await page.getByText('Your clubs').waitFor();
    await captureScreen(page, 'onboarding-switch-club');
  });
});

test.describe(() => {
  test.use({clubName: 'TC Bergedorf'});

  test('failed start', async ({page, club}) => {
    await openSignIn(page, club.name);
    await page.route('**/membership', route =>
      route.fulfill({status: 503, json: {code: 'service_unavailable'}}),
    );
    await signIn(page, club.accounts.member);
    await page.getByText('This didn’t load').waitFor();
    await captureScreen(page, 'onboarding-start-failed');
  });
});
