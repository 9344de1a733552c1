import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {endMembership} from '../support/profileSteps';

test('active member', async ({memberPage: page}) => {
  await page.getByText('Next booking').waitFor();
  await captureScreen(page, 'home');

  await page.context().setOffline(true);
  await page.getByText('Offline').waitFor();
  await captureScreen(page, 'home-offline');
});

test('nothing booked', async ({club, openApp}) => {
  const page = await openApp(club.accounts.admin);
  await page.getByText('Fancy a game?').waitFor();
  await captureScreen(page, 'home-no-booking');
});

test('pending member', async ({club, openApp}) => {
  const page = await openApp(club.accounts.pending);
  await page.getByText('Welcome!').waitFor();
  await captureScreen(page, 'home-pending');
});

test('suspended member', async ({club, openApp}) => {
  const page = await openApp(club.accounts.suspended);
  await page.getByText('Your membership is suspended').waitFor();
  await captureScreen(page, 'home-suspended');
});

test('ended membership', async ({club, openApp}) => {
  await endMembership(club, club.accounts.member);
  const page = await openApp(club.accounts.member);
  await page.getByText('Your membership has ended').waitFor();
  await captureScreen(page, 'home-ended');

  for (const tabName of ['Bookings', 'News', 'Club']) {
    await page.getByRole('tab', {name: tabName}).click();
    await page.getByRole('heading', {name: 'Membership ended'}).waitFor();
    await captureScreen(page, `${tabName.toLowerCase()}-ended`);
  }
});
