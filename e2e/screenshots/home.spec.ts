import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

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

test('ended membership', async ({club, connectApi, memberPage: page}) => {
  const memberApi = await connectApi(club.accounts.member);
  const adminApi = await connectApi(club.accounts.admin);
  const path = {club_id: club.club_id};
  const {id} = await memberApi.get('/clubs/{club_id}/membership', {path});
  await adminApi.post('/clubs/{club_id}/admin/members/{membership_id}/end', {
    path: {...path, membership_id: id},
  });

  await page.getByText('Your membership has ended').waitFor();
  await captureScreen(page, 'home-ended');
});
