import {openTomorrowsAvailability} from './support/bookingSteps';
import {expect, test} from './support/fixtures';
import {
  getPushBanner,
  publishPost,
  restartUntilRegistered,
  togglePreference,
} from './support/notificationSteps';
import {openProfile} from './support/profileSteps';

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
  await openProfile(page, 'Notifications');

  await togglePreference(page, 'News');
  await publishPost(club, 'Published while off');
  await togglePreference(page, 'News');
  await publishPost(club, 'Published while on');

  expect(await getPushBanner(page).innerText()).toContain('Published while on');
});

test('the booking result asks for the permission, and granting it schedules the reminder', async ({
  memberPage: page,
}) => {
  await openTomorrowsAvailability(page);
  await page
    .getByRole('button', {name: /^Book Court 1 at/})
    .first()
    .click();
  const bookingResponse = page.waitForResponse(
    response => response.status() === 201,
  );
  await page.getByRole('button', {name: 'Confirm', exact: true}).click();
  const booking = await (await bookingResponse).json();

  await page.getByRole('button', {name: 'Turn on reminders'}).click();

  await expect
    .poll(() =>
      page.evaluate(() => localStorage.getItem('pennant.reminderTimes')),
    )
    .toContain(String(Date.parse(booking.remind_at)));
});
