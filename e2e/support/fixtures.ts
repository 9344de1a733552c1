import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import {createClubItem, createSessionItem} from '../../dev/testing/storedState';
import {collectConsoleErrors} from './consoleErrors';
import {
  type Account,
  connectApi,
  createSampleClub,
  createSession,
  type SampleClub,
} from './devApi';
import {PREVIEW_URL} from './environment';

export interface Options {
  /** The name of `club`. The default is unique, so that the search finds only that club. */
  clubName: string | undefined;
}

interface Fixtures {
  /** A fresh sample club, so that tests are independent. */
  club: SampleClub;
  /** The app, signed in as the club's `member`. The built-in `page` is a fresh install. */
  memberPage: Page;
  /** Opens the app on another device, signed in to the club as `account`. */
  openApp: (account: Account) => Promise<Page>;
  connectApi: typeof connectApi;
  /** Must be empty when the test ends. */
  consoleErrors: string[];
}

async function createStorageState(clubId: string, account: Account) {
  const session = await createSession(account);
  const localStorage = [
    createClubItem(clubId),
    createSessionItem({
      userId: session.user_id,
      accessToken: session.access_token,
      refreshToken: session.refresh_token,
    }),
  ];
  return {cookies: [], origins: [{origin: PREVIEW_URL, localStorage}]};
}

export const test = base.extend<Options & Fixtures>({
  clubName: [undefined, {option: true}],

  consoleErrors: [
    async ({context}, provide) => {
      const consoleErrors: string[] = [];
      collectConsoleErrors(context, consoleErrors);
      await provide(consoleErrors);
      expect(consoleErrors).toEqual([]);
    },
    {auto: true},
  ],

  club: async ({clubName}, provide) =>
    provide(await createSampleClub(clubName)),

  connectApi: ({}, provide) => provide(connectApi),

  openApp: async ({browser, club, consoleErrors}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async account => {
      const context = await browser.newContext({
        storageState: await createStorageState(club.club_id, account),
      });
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  memberPage: async ({club, openApp}, provide) =>
    provide(await openApp(club.accounts.member)),
});

export {expect};
