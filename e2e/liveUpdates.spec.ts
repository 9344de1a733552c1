import type {Page} from '@playwright/test';

import {
  getClubDate,
  getSheetButton,
  openConfirmSheet,
  openDayGrid,
} from './support/bookingSteps';
import {openNewsTab} from './support/contentSteps';
import {expect, test} from './support/fixtures';
import {publishPost} from './support/notificationSteps';
import {getMembership} from './support/profileSteps';

/** Restarts the app, and resolves once its WebSocket has received the server's first message. */
async function restartUntilLive(page: Page): Promise<void> {
  await page.goto('about:blank');
  const firstFrame = new Promise(resolve =>
    page.on('websocket', socket => socket.on('framereceived', resolve)),
  );
  await page.goto('/');
  await firstFrame;
}

test('a booking on one device appears in the grid of another', async ({
  club,
  openApp,
}) => {
  const date = getClubDate(1);
  const viewer = await openApp(club.accounts.second_member);
  await openDayGrid(viewer, 'Court 1', date);
  await viewer.getByText('Live', {exact: true}).waitFor();
  await viewer.getByRole('button', {name: '12:00, Free'}).waitFor();
  const booker = await openApp(club.accounts.member);
  await openConfirmSheet(booker, {
    resourceName: 'Court 1',
    date,
    time: '12:00',
  });

  await getSheetButton(booker, 'Confirm').click();

  await expect(
    viewer.getByRole('button', {name: '12:00, Booked'}),
  ).toBeVisible();
});

test('a post published while the socket was down appears after the reconnect', async ({
  club,
  memberPage: page,
}) => {
  let isSocketBlocked = true;
  await page.routeWebSocket(/\/ws$/, socket =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  await page.reload();
  await openNewsTab(page);
  await page.getByRole('button', {name: 'Fresh clay on every court'}).waitFor();
  await publishPost(club, 'Floodlights repaired');

  isSocketBlocked = false;

  await expect(
    page.getByRole('button', {name: 'Floodlights repaired, Club'}),
  ).toBeVisible();
});

test('a new due appears on Home without a refresh', async ({
  club,
  connectApi,
  memberPage: page,
}) => {
  await restartUntilLive(page);
  await page.getByText('€120.00 to pay').waitFor();
  const membership = await getMembership(club, club.accounts.member);
  const adminApi = await connectApi(club.accounts.admin);

  await adminApi.post('/clubs/{club_id}/admin/dues', {
    path: {club_id: club.club_id},
    body: {
      membership_id: membership.id,
      title: 'Locker',
      amount_cents: 1500,
      due_date: '2027-05-15',
    },
  });

  await expect(page.getByText('€135.00 to pay')).toBeVisible();
});

test('a suspension appears on Home without a refresh', async ({
  club,
  connectApi,
  memberPage: page,
}) => {
  await restartUntilLive(page);
  await page.getByText('Next booking').waitFor();
  const {id: membershipId} = await getMembership(club, club.accounts.member);
  const adminApi = await connectApi(club.accounts.admin);

  await adminApi.post(
    '/clubs/{club_id}/admin/members/{membership_id}/suspend',
    {
      path: {club_id: club.club_id, membership_id: membershipId},
    },
  );

  await expect(page.getByText('Your membership is suspended')).toBeVisible();
});
