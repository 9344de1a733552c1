import {captureScreen, SETTLE_DELAY_MS} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  denyNotificationPermission,
  getPushBanner,
  publishPost,
  restartUntilRegistered,
  togglePreference,
} from '../support/notificationSteps';
import {openProfile} from '../support/profileSteps';

test('notification settings', async ({memberPage: page}) => {
  await openProfile(page, 'Notifications');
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
  await openProfile(page, 'Notifications');
  await captureScreen(page, 'notifications-denied');

  // One banner hides before every variant is captured, so several are queued.
  for (const courtNumber of [1, 2, 3, 4]) {
    await publishPost(club, `New floodlights on Court ${courtNumber}`);
  }
  await expect(getPushBanner(page)).toBeVisible();
  await captureScreen(page, 'notifications-banner');
});

test('toast', async ({memberPage: page}) => {
  await openProfile(page, 'Personal data');
  await page.context().setOffline(true);
  const retryButton = await page
    .getByRole('button', {name: 'Retry'})
    .elementHandle();

  // A toast hides before every variant is captured, so each variant shows a new one.
  await captureScreen(page, 'toast', async () => {
    await retryButton?.click();
    await page
      .getByText(/^(Still no connection|Immer noch keine Verbindung)$/)
      .waitFor();
    await page.waitForTimeout(SETTLE_DELAY_MS);
  });
});

test('calendar sync', async ({memberPage: page}) => {
  await openProfile(page, 'Calendar sync');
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
