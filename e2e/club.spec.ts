import {addHours} from 'date-fns';

import {goBack} from './support/commonSteps';
import {expectNoStoredFiles, openClubTab} from './support/contentSteps';
import {listMail} from './support/devApi';
import {expect, test} from './support/fixtures';

test('a parent registers a child for an event', async ({memberPage: page}) => {
  await openClubTab(page, 'Events');
  await page.getByRole('button', {name: 'Register: Open day'}).click();

  await page.getByRole('button', {name: 'Register: Ben Keller'}).click();

  await expect(page.getByRole('button', {name: 'Cancel: Ben'})).toBeVisible();
  await goBack(page);
  await expect(page.getByText('Ben is going')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: '33 of 40 places taken'}),
  ).toBeVisible();
});

test('a freed place goes to the member on the waitlist', async ({
  club,
  connectApi,
  openApp,
}) => {
  const adminApi = await connectApi(club.accounts.admin);
  const clubPath = {club_id: club.club_id};
  const event = await adminApi.post('/clubs/{club_id}/admin/events', {
    path: clubPath,
    body: {
      kind: 'event',
      title: 'Serve clinic',
      description: '',
      location: 'Court 1',
      start: addHours(new Date(), 3).toISOString(),
      end: addHours(new Date(), 4).toISOString(),
      capacity: 1,
    },
  });
  const path = {...clubPath, event_id: event.id};
  const admin = await adminApi.get('/clubs/{club_id}/membership', {path});
  const person = {person_id: admin.person_id};
  await adminApi.post('/clubs/{club_id}/events/{event_id}/registrations', {
    path,
    body: person,
  });
  const page = await openApp(club.accounts.member);
  await openClubTab(page, 'Events');
  await page.getByRole('button', {name: 'Join waiting list: Serve'}).click();
  await page.getByRole('button', {name: 'Join waiting list: Anna'}).click();
  await expect(page.getByText('No. 1 on the waiting list')).toBeVisible();

  await adminApi.delete(
    '/clubs/{club_id}/events/{event_id}/registrations/{person_id}',
    {path: {...path, ...person}},
  );

  await expect(page.getByText('Going', {exact: true})).toBeVisible();
  await expect
    .poll(() => listMail(club.accounts.member.email))
    .toContainEqual(
      expect.objectContaining({subject: 'A place for Anna: Serve clinic'}),
    );
});

test('a PDF opens in the app, and again offline', async ({
  memberPage: page,
}) => {
  await openClubTab(page, 'Documents');
  await page.getByRole('searchbox').fill('statutes');
  const card = page.getByRole('button', {name: 'Club statutes'});

  await card.click();
  await expect(page.getByTestId('pdf-page')).toHaveCount(2);
  await goBack(page);
  await expect(card).toContainText('Available offline');
  await page.context().setOffline(true);
  await card.click();

  await expect(page.getByTestId('pdf-page')).toHaveCount(2);
});

test('a document that the board deletes is deleted from the device', async ({
  club,
  connectApi,
  memberPage: page,
}) => {
  await openClubTab(page, 'Documents');
  const download = page.waitForRequest(/\/documents\/.+\/file$/);
  await page.getByRole('button', {name: 'Club statutes'}).click();
  await page.getByTestId('pdf-page').first().waitFor();
  const [documentId] = (await download).url().split('/').slice(-2);
  const adminApi = await connectApi(club.accounts.admin);

  await adminApi.delete('/clubs/{club_id}/admin/documents/{document_id}', {
    path: {club_id: club.club_id, document_id: documentId},
  });

  await expect(page.getByText('No longer available')).toBeVisible();
  await expectNoStoredFiles(page);
});
