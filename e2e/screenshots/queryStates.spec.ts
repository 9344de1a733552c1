import type {Page} from '@playwright/test';

import {openMyBookings} from '../support/bookingSteps';
import {captureLoadingAndError} from '../support/captureScreen';
import {openClubTab} from '../support/contentSteps';
import {test} from '../support/fixtures';
import {openProfile} from '../support/profileSteps';

interface QueryScreen {
  name: string;
  url: RegExp;
  openScreen: (page: Page) => Promise<void>;
}

async function restartWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.removeItem('pennant.queries'));
  await page.reload();
  await page.getByRole('tab', {name: 'Home'}).waitFor();
}

async function openPastBookings(page: Page): Promise<void> {
  await openMyBookings(page);
  await page.getByRole('tab', {name: 'Past'}).click();
}

const SCREENS: QueryScreen[] = [
  {name: 'home', url: /\/home$/, openScreen: restartWithoutCache},
  {
    name: 'bookings-past',
    url: /\/bookings\?.*past/,
    openScreen: openPastBookings,
  },
  {
    name: 'events',
    url: /\/events(\?.*)?$/,
    openScreen: page => openClubTab(page, 'Events'),
  },
  {
    name: 'documents',
    url: /\/documents$/,
    openScreen: page => openClubTab(page, 'Documents'),
  },
  {
    name: 'payments-fees',
    url: /\/dues(\?.*)?$/,
    openScreen: page => openProfile(page, 'Fees and receipts'),
  },
  {
    name: 'family',
    url: /\/dependants$/,
    openScreen: page => openProfile(page, /^Family/),
  },
];

for (const screen of SCREENS) {
  test(`${screen.name} loading and error`, ({memberPage: page}) =>
    captureLoadingAndError(page, screen, () => screen.openScreen(page)));
}
