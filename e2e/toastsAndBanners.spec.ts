import type {Page} from '@playwright/test';

import {getToast} from './support/commonSteps';
import {expect, test} from './support/fixtures';
import {getVerticalGap, tapImmediately} from './support/hitTesting';
import {
  denyNotificationPermission,
  getPushBanner,
  publishPost,
  restartUntilRegistered,
} from './support/notificationSteps';
import {openProfile} from './support/profileSteps';

test.use({viewport: {width: 320, height: 568}});

function getBackButton(page: Page) {
  return page.getByRole('button', {name: 'Back', exact: true});
}

test.describe('a push banner', () => {
  test.beforeEach(async ({memberPage: page}) => {
    await denyNotificationPermission(page);
    await restartUntilRegistered(page);
  });

  test('does not cover the Back button', async ({club, memberPage: page}) => {
    await openProfile(page, 'Personal data');
    await publishPost(club, 'Floodlights repaired');
    await getPushBanner(page).waitFor();

    await tapImmediately(getBackButton(page));

    await expect(page.getByRole('heading', {name: 'Profile'})).toBeVisible();
  });

  test('does not cover the first card', async ({club, memberPage: page}) => {
    const cardLabel = page.getByText('Next booking');
    await cardLabel.waitFor();

    await publishPost(club, 'Floodlights repaired');

    expect(
      await getVerticalGap(getPushBanner(page), cardLabel),
    ).toBeGreaterThan(0);
  });
});

test.describe('a toast', () => {
  async function showRetryToast(page: Page) {
    await page.context().setOffline(true);
    await page.getByRole('button', {name: 'Retry'}).click();
    const toast = getToast(page, 'Still no connection');
    await expect(toast).toBeInViewport({ratio: 1});
    return toast;
  }

  test('appears below a header that the offline banner has moved', async ({
    memberPage: page,
  }) => {
    await openProfile(page, 'Personal data');

    const toast = await showRetryToast(page);

    await expect
      .poll(() => getVerticalGap(getBackButton(page), toast))
      .toBeGreaterThan(0);
  });

  test('passes a tap to the button beneath it', async ({memberPage: page}) => {
    await page.getByText('Next booking').waitFor();
    const toast = await showRetryToast(page);
    await expect
      .poll(() => getVerticalGap(page.getByRole('heading').first(), toast))
      .toBeGreaterThan(0);

    await tapImmediately(toast);

    await expect(getBackButton(page)).toBeVisible();
  });
});
