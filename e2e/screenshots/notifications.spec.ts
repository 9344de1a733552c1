import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  denyNotificationPermission,
  getPushBanner,
  openProfileScreen,
  publishPost,
  restartUntilRegistered,
  togglePreference,
} from '../support/notificationSteps';

test('notification settings', async ({memberPage: page}) => {
  await openProfileScreen(page, 'Notifications');
  await captureScreen(page, 'notifications-request');

  await page.getByRole('button', {name: 'Allow notifications'}).click();
  await togglePreference(page, 'News');
  await captureScreen(page, 'notifications');

  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('denied permission and in-app banner', async ({
  club,
  memberPage: page,
}) => {
  await denyNotificationPermission(page);
  await restartUntilRegistered(page);
  await openProfileScreen(page, 'Notifications');
  await captureScreen(page, 'notifications-denied');

  await publishPost(club, 'Floodlights repaired');
  await expect(getPushBanner(page)).toBeVisible();
  await getPushBanner(page).hover();
  await captureScreen(page, 'notifications-banner');
});

test('calendar sync', async ({memberPage: page}) => {
  await openProfileScreen(page, 'Calendar sync');
  const shareButton = page.getByRole('button', {
    name: 'Copy or share the link',
  });
  await shareButton.waitFor();
  await captureScreen(page, 'calendar-sync-off');

  await shareButton.click();
  await page.getByRole('dialog', {name: 'Share sheet'}).press('Escape');
  await page.getByText('Your private link').waitFor();
  await captureScreen(page, 'calendar-sync');

  await page.getByRole('button', {name: 'Get a new link'}).click();
  await captureScreen(page, 'calendar-sync-renew');
});
