import {goBack} from './support/commonSteps';
import {openNewsTab} from './support/contentSteps';
import {expect, test} from './support/fixtures';

test('acceptance 11: a Tennis member sees club-wide and Tennis posts, but no Football posts', async ({
  club,
  connectApi,
  openApp,
}) => {
  const adminApi = await connectApi(club.accounts.admin);
  const path = {club_id: club.club_id};
  const {sections} = await adminApi.get('/clubs/{club_id}', {path});
  // Football is published last, so it would be the first row of the feed.
  for (const name of ['Club-wide', 'Tennis', 'Football']) {
    await adminApi.post('/clubs/{club_id}/admin/news', {
      path,
      body: {
        title: `${name} announcement`,
        body: 'Details follow.',
        section_id: sections.find(section => section.name === name)?.id,
      },
    });
  }
  const page = await openApp(club.accounts.member);

  await openNewsTab(page);

  await expect(page.getByLabel('Club-wide announcement')).toBeVisible();
  await expect(page.getByLabel('Tennis announcement')).toBeVisible();
  await expect(page.getByText('Football')).toHaveCount(0);
});

test('reading a post shows its images and link, and marks it read', async ({
  memberPage: page,
}) => {
  await page.getByRole('tab', {name: 'News, 3 unread'}).click();
  const card = page.getByRole('button', {name: 'Fresh clay on every court'});

  await card.click();

  await expect(page.getByRole('link', {name: '/court-care'})).toBeVisible();
  await expect(
    page.getByTestId('post-image').filter({visible: true}),
  ).toHaveCount(2);
  await goBack(page);
  await expect(page.getByRole('tab', {name: 'News, 2 unread'})).toBeVisible();
  await expect(card).not.toHaveAccessibleName(/New$/);
});

test('Mark all read clears the badge on another device', async ({
  club,
  openApp,
  memberPage: page,
}) => {
  const otherPage = await openApp(club.accounts.member);
  const otherTab = otherPage.getByRole('tab', {name: /^News/});
  await expect(otherTab).toHaveAccessibleName('News, 3 unread');
  await openNewsTab(page);

  await page.getByRole('button', {name: 'Mark all read'}).click();

  await expect(otherTab).toHaveAccessibleName('News');
});

test('scrolling reaches the oldest post on the second page', async ({
  memberPage: page,
}) => {
  await openNewsTab(page);
  await page.getByText('Fresh clay on every court').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 4000);
      return page.getByText('Your club, now in your pocket').isVisible();
    })
    .toBe(true);
});
