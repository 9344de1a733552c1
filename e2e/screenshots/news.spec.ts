import {captureLoadingAndError, captureScreen} from '../support/captureScreen';
import {goBack} from '../support/commonSteps';
import {openNewsTab} from '../support/contentSteps';
import {expect, test} from '../support/fixtures';

const FEED_URL = /\/news(\?.*)?$/;

test('news feed and post', async ({memberPage: page}) => {
  await openNewsTab(page);
  await expect(page.getByTestId('post-image').first()).toBeVisible();
  await captureScreen(page, 'news-feed');

  await page.getByRole('button', {name: 'Fresh clay on every court'}).click();
  await expect(page.getByRole('link').first()).toBeVisible();
  await captureScreen(page, 'news-post');

  await goBack(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'news-offline');
});

test('news loading, error and empty', async ({memberPage: page}) => {
  await captureLoadingAndError(page, {name: 'news', url: FEED_URL}, () =>
    openNewsTab(page),
  );

  await page.route(FEED_URL, route =>
    route.fulfill({json: {items: [], next_cursor: null}}),
  );
  await page.getByRole('radio', {name: 'Tennis'}).click();
  await expect(page.getByText('No news yet')).toBeVisible();
  await captureScreen(page, 'news-empty');
});

test('news of a pending member', async ({club, openApp}) => {
  const page = await openApp(club.accounts.pending);
  await openNewsTab(page);
  await expect(page.getByText('Section news needs')).toBeVisible();
  await captureScreen(page, 'news-pending');
});

test('a removed post', async ({memberPage: page}) => {
  await page.route(/\/news\/[0-9a-f-]{36}$/, route =>
    route.fulfill({status: 404, json: {code: 'not_found'}}),
  );
  await openNewsTab(page);
  await page.getByRole('button', {name: 'Fresh clay on every court'}).click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'news-post-unavailable');
});
