import {expect, test} from './support/fixtures';
import {
  getPushBanner,
  openProfileScreen,
  publishPost,
  restartUntilRegistered,
  togglePreference,
} from './support/notificationSteps';

test.beforeEach(({memberPage}) => restartUntilRegistered(memberPage));

test('a published post arrives as a banner that opens it', async ({
  club,
  memberPage: page,
}) => {
  await publishPost(club, 'Floodlights repaired');

  await getPushBanner(page).getByText('Floodlights repaired').click();

  await expect(
    page.getByRole('heading', {name: 'Floodlights repaired'}),
  ).toBeVisible();
});

test('a message queued while the app was closed arrives once', async ({
  club,
  memberPage: page,
}) => {
  await page.goto('about:blank');
  await publishPost(club, 'Queued post');

  const acknowledgement = page.waitForResponse(/acknowledge$/);
  await page.goto('/');
  await expect(getPushBanner(page)).toContainText('Queued post');
  await acknowledgement;

  // Banners appear in order, so a repeat would come before the next post.
  await restartUntilRegistered(page);
  await publishPost(club, 'Next post');
  expect(await getPushBanner(page).innerText()).toContain('Next post');
});

test('no news message arrives while its preference is off', async ({
  club,
  memberPage: page,
}) => {
  await openProfileScreen(page, 'Notifications');

  await togglePreference(page, 'News');
  await publishPost(club, 'Published while off');
  await togglePreference(page, 'News');
  await publishPost(club, 'Published while on');

  expect(await getPushBanner(page).innerText()).toContain('Published while on');
});
