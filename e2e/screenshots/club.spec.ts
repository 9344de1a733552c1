import {captureScreen} from '../support/captureScreen';
import {goBack, waitUntilToastHides} from '../support/commonSteps';
import {openClubTab} from '../support/contentSteps';
import {expect, test} from '../support/fixtures';

test('events, registration and waitlist', async ({memberPage: page}) => {
  await openClubTab(page, 'Events');
  await expect(page.getByText('Mia is going')).toBeVisible();
  await captureScreen(page, 'events');

  await page.getByRole('button', {name: 'Junior camp'}).click();
  await captureScreen(page, 'event-detail');

  await page.getByRole('button', {name: 'Cancel: Mia'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'event-cancel-registration');

  await page.getByRole('button', {name: 'Keep the place'}).click();
  await goBack(page);
  await page.getByRole('button', {name: 'Join waiting list: Padel'}).click();
  await page.getByRole('button', {name: 'Join waiting list: Anna'}).click();
  await waitUntilToastHides(page, 'On the waiting list');
  await expect(page.getByText('No. 2 on the waiting list')).toBeVisible();
  await captureScreen(page, 'event-waitlist');
});

test('calendar', async ({memberPage: page}) => {
  await openClubTab(page, 'Calendar');
  await page
    .getByRole('radio', {name: /Tuesday.*club event/})
    .last()
    .click();
  await captureScreen(page, 'calendar');
});

test('documents and viewers', async ({memberPage: page}) => {
  await openClubTab(page, 'Documents');
  for (const [title, name, content] of [
    ['Club statutes', 'pdf', page.getByTestId('pdf-page').first()],
    ['Your first weeks', 'html', page.getByTitle('Your first weeks')],
    ['Site plan', 'image', page.getByAltText('Site plan')],
  ] as const) {
    await page.getByRole('button', {name: title}).click();
    await expect(content).toBeAttached();
    await captureScreen(page, `document-${name}`);
    await goBack(page);
  }
  await page.getByText('House rules').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents');

  await page.getByRole('searchbox').fill('Insurance');
  await captureScreen(page, 'documents-no-match');

  await page.getByRole('button', {name: 'Show all documents'}).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'documents-offline');
});

test('a club that has published nothing', async ({memberPage: page}) => {
  await page.route(/\/(events\?.*|documents)$/, route =>
    route.fulfill({json: {items: [], next_cursor: null}}),
  );
  await openClubTab(page, 'Events');
  await expect(page.getByText('No events coming up')).toBeVisible();
  await captureScreen(page, 'events-empty');

  await openClubTab(page, 'Documents');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'documents-empty');
});

test('a cancelled event and a failed month', async ({memberPage: page}) => {
  await page.route(/\/events\//, route =>
    route.fulfill({status: 404, json: {code: 'event_not_found'}}),
  );
  await openClubTab(page, 'Events');
  await page.getByRole('button', {name: 'Junior camp'}).click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'event-unavailable');

  await goBack(page);
  await openClubTab(page, 'Calendar');
  await expect(page.getByText('This month didn’t load')).toBeVisible();
  await captureScreen(page, 'calendar-error');
});

for (const status of ['pending', 'suspended'] as const) {
  test(`club tab of a ${status} member`, async ({club, openApp}) => {
    const page = await openApp(club.accounts[status]);
    await openClubTab(page, 'Events');
    await expect(page.getByText('Events and the calendar need')).toBeVisible();
    await captureScreen(page, `events-${status}`);

    await openClubTab(page, 'Documents');
    await expect(page.getByText('House rules')).toBeVisible();
    await captureScreen(page, `documents-${status}`);
  });
}
