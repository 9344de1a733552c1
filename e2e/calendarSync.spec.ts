import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {openProfile} from './support/profileSteps';

async function shareFeedUrl(page: Page): Promise<string> {
  await page.getByRole('button', {name: 'Copy or share the link'}).click();
  const feedUrl = await page
    .getByRole('dialog', {name: 'Share sheet'})
    .innerText();
  await page.keyboard.press('Escape');
  return feedUrl;
}

test.beforeEach(({memberPage}) => openProfile(memberPage, 'Calendar sync'));

test('a new link serves the calendar in place of the old one', async ({
  memberPage: page,
  request,
}) => {
  const oldUrl = await shareFeedUrl(page);

  await page.getByRole('button', {name: 'Get a new link'}).click();
  await page.getByRole('button', {name: 'Replace link'}).click();
  await page.getByText('Your new link is ready').waitFor();

  const response = await request.get(await shareFeedUrl(page));
  expect(await response.text()).toContain('BEGIN:VEVENT');
  expect((await request.get(oldUrl)).status()).toBe(404);
});

test('turning calendar sync off revokes the link', async ({
  memberPage: page,
  request,
}) => {
  const feedUrl = await shareFeedUrl(page);

  await page.getByRole('button', {name: 'Turn off calendar sync'}).click();
  await page.getByRole('button', {name: 'Turn off', exact: true}).click();
  await page.getByText('Calendar sync is off').waitFor();

  expect((await request.get(feedUrl)).status()).toBe(404);
});
