import {openNewsTab} from './support/contentSteps';
import {expect, test} from './support/fixtures';
import {
  publishPost,
  openTomorrowsAvailability,
} from './support/notificationSteps';

test('a booking on one device appears in the grid of another', async ({
  club,
  openApp,
}) => {
  const viewer = await openApp(club.accounts.second_member);
  await openTomorrowsAvailability(viewer);
  await viewer.getByRole('button', {name: /^Court 1,/}).click();
  await viewer.getByText('Live', {exact: true}).waitFor();
  const freeSlot = viewer.getByRole('button', {name: /, Free$/}).first();
  const [time] = (await freeSlot.innerText()).split('\n');

  const booker = await openApp(club.accounts.member);
  await openTomorrowsAvailability(booker);
  await booker.getByRole('button', {name: `Book Court 1 at ${time}`}).click();
  await booker.getByRole('button', {name: 'Confirm', exact: true}).click();

  await expect(
    viewer.getByRole('button', {name: `${time}, Booked`}),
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
