import {readFile} from 'node:fs/promises';

import {fillField} from './support/commonSteps';
import {expect, test} from './support/fixtures';
import {signIn} from './support/onboardingSteps';
import {getMembership, openProfile} from './support/profileSteps';

test('a changed name appears on the card', async ({memberPage: page}) => {
  await openProfile(page, 'Personal data');
  await fillField(page, 'Last name', 'Keller-Ünal');

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(
    page.getByRole('button', {name: 'Membership card, Active'}),
  ).toContainText('Anna Keller-Ünal');
});

test('the full-screen card scrolls to a child’s card', async ({
  memberPage: page,
}) => {
  await openProfile(page, 'Membership card, Active');
  await page.getByRole('img', {name: '00412'}).hover();

  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('img', {name: '00413'})).toBeInViewport();
  await expect(page.getByRole('radio', {name: 'Mia'})).toBeChecked();
});

test('an approved change request appears without a refresh', async ({
  club,
  connectApi,
  memberPage: page,
}) => {
  await openProfile(page, 'Membership and sections', 'Request a change');
  await page.getByRole('checkbox', {name: 'Padel'}).click();
  await page.getByRole('radio', {name: 'Adult'}).click();
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(page.getByText('Waiting for the board')).toBeVisible();
  const membership = await getMembership(club, club.accounts.member);
  const adminApi = await connectApi(club.accounts.admin);

  await adminApi.post(
    '/clubs/{club_id}/admin/change-requests/{request_id}/approve',
    {
      path: {
        club_id: club.club_id,
        request_id: membership.change_request?.id ?? '',
      },
    },
  );

  await expect(page.getByText('New plan from')).toBeVisible();
  await expect(page.getByText('Padel, Tennis', {exact: true})).toBeVisible();
});

test('a member gives notice and withdraws it', async ({
  club,
  memberPage: page,
}) => {
  await openProfile(
    page,
    'Membership and sections',
    'Give notice',
    'Give notice now',
  );

  await page.getByRole('button', {name: 'Withdraw notice'}).click();

  await expect(page.getByText('Notice withdrawn')).toBeVisible();
  expect((await getMembership(club, club.accounts.member)).ends_on).toBeNull();
});

test('the export is a JSON file with the family’s memberships', async ({
  memberPage: page,
}) => {
  const downloadEvent = page.waitForEvent('download');

  await openProfile(page, 'Export my data');

  const download = await downloadEvent;
  const content = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(content.memberships).toMatchObject([
    {first_name: 'Anna'},
    {first_name: 'Mia'},
    {first_name: 'Ben'},
  ]);
});

test('a deleted account can no longer sign in', async ({
  club,
  memberPage: page,
}) => {
  await openProfile(page, 'Delete account');
  await expect(page.getByText('3 memberships end today')).toBeVisible();

  await page.getByRole('button', {name: 'Delete my account'}).click();
  await page.getByRole('button', {name: 'Delete permanently'}).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await signIn(page, club.accounts.member);
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
});
