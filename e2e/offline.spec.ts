import type {Page} from '@playwright/test';

import {openTomorrowsAvailability} from './support/bookingSteps';
import {confirmSignOut, goBack} from './support/commonSteps';
import {
  expectNoStoredFiles,
  openClubTab,
  openNewsTab,
} from './support/contentSteps';
import {API_PORT, PREVIEW_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {publishPost} from './support/notificationSteps';
import {openProfile} from './support/profileSteps';

const POST_TITLE = 'Fresh clay on every court';

function getConnectionBanner(page: Page, title: string) {
  return page.getByRole('status').filter({hasText: title});
}

function getPostCard(page: Page, title: string) {
  return page.getByRole('button', {name: title}).first();
}

async function openStatutes(page: Page) {
  await openClubTab(page, 'Documents');
  await page.getByRole('button', {name: 'Club statutes'}).click();
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await goBack(page);
}

async function openFeed(page: Page) {
  await openNewsTab(page);
  await expect(
    getPostCard(page, POST_TITLE).getByTestId('post-image'),
  ).toBeVisible();
}

async function openEvents(page: Page) {
  await openClubTab(page, 'Events');
  await expect(page.getByRole('button', {name: 'Junior camp'})).toBeVisible();
}

/** Returns the Book buttons of tomorrow. */
async function openAvailability(page: Page) {
  await openTomorrowsAvailability(page);
  const bookButtons = page.getByRole('button', {name: /^Book .* at /});
  await expect(bookButtons.first()).toBeVisible();
  return bookButtons;
}

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** A phone has the app's code on disk, so only the preview's files keep loading. */
async function restartOffline(page: Page) {
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
  await page.reload();
}

test('acceptance 12: cached content is shown offline, and the Book buttons are disabled', async ({
  memberPage: page,
}) => {
  await openFeed(page);
  await openStatutes(page);
  await openAvailability(page);

  await page.context().setOffline(true);

  await expect(getConnectionBanner(page, 'Offline')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Book .* at /, disabled: false}),
  ).toHaveCount(0);
  await openStatutes(page);
  await openFeed(page);
  await getPostCard(page, POST_TITLE).click();
  await expect(page.getByRole('heading', {name: POST_TITLE})).toBeVisible();
});

test('an offline cold start shows what was loaded before', async ({
  memberPage: page,
}) => {
  await openAvailability(page);
  await openEvents(page);
  await openStatutes(page);
  await openFeed(page);
  await expect.poll(() => readLocalStorage(page)).toContain(POST_TITLE);

  await restartOffline(page);

  await expect(getConnectionBanner(page, 'Offline')).toBeVisible();
  await expect(page.getByText('€120.00 to pay')).toBeVisible();
  await page.getByRole('button', {name: 'Show membership card'}).click();
  await expect(page.getByText('Anna Keller')).toBeVisible();
  await goBack(page);
  await openEvents(page);
  await openStatutes(page);
  await openFeed(page);
  await openAvailability(page);
  await page.getByRole('button', {name: 'My bookings'}).click();
  await expect(
    page.getByRole('button', {name: 'Confirmed'}).first(),
  ).toBeVisible();
});

test('the app recovers without a tap when the connection returns', async ({
  club,
  memberPage: page,
}) => {
  await openFeed(page);
  await page.context().setOffline(true);
  await expect(getConnectionBanner(page, 'Offline')).toBeVisible();
  await publishPost(club, 'Floodlights repaired');

  await page.context().setOffline(false);

  await expect(getConnectionBanner(page, 'Offline')).toBeHidden();
  await expect(
    page.getByRole('button', {name: 'Floodlights repaired, Club'}),
  ).toBeVisible();
});

test('an unreachable server shows the retry banner and disables booking until it answers', async ({
  memberPage: page,
}) => {
  await openAvailability(page);
  await page.route(
    url => url.port === API_PORT,
    route => route.abort(),
  );
  await openClubTab(page, 'Documents');
  const banner = getConnectionBanner(page, 'No connection');
  await expect(banner.getByRole('button', {name: 'Retry'})).toBeVisible();
  const bookButtons = await openAvailability(page);
  await expect(bookButtons.first()).toBeDisabled();

  await page.unrouteAll();

  await expect(bookButtons.first()).toBeEnabled();
});

test('signing out offline deletes the cache and the stored files', async ({
  memberPage: page,
}) => {
  await openStatutes(page);
  await expect.poll(() => readLocalStorage(page)).toContain('Keller');
  await page.context().setOffline(true);

  await openProfile(page, 'Sign out');
  await confirmSignOut(page);

  await expect.poll(() => readLocalStorage(page)).not.toContain('Keller');
  await expectNoStoredFiles(page);
});
