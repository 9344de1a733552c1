import type {Locator, Page} from '@playwright/test';

import {PERMISSION_STORAGE_KEY} from '../../dev/adapters/preview/storageKeys';
import {connectApi, type SampleClub} from './devApi';

export function getPushBanner(page: Page): Locator {
  return page.getByRole('log', {name: 'Notification'});
}

function waitForDeviceUpdate(page: Page): Promise<unknown> {
  return page.waitForResponse(
    response =>
      response.url().includes('/me/devices/') &&
      response.request().method() === 'PUT',
  );
}

/** The server queues messages only for a device that has registered. */
export async function restartUntilRegistered(page: Page): Promise<void> {
  await page.goto('about:blank');
  await Promise.all([waitForDeviceUpdate(page), page.goto('/')]);
}

export async function denyNotificationPermission(page: Page): Promise<void> {
  await page.evaluate(
    key => localStorage.setItem(key, 'denied'),
    PERMISSION_STORAGE_KEY,
  );
}

export async function togglePreference(
  page: Page,
  name: string,
): Promise<void> {
  await Promise.all([
    waitForDeviceUpdate(page),
    page.getByRole('switch', {name}).click(),
  ]);
}

export async function publishPost(
  club: SampleClub,
  title: string,
): Promise<void> {
  const api = await connectApi(club.accounts.admin);
  await api.post('/clubs/{club_id}/admin/news', {
    path: {club_id: club.club_id},
    body: {title, body: 'The details are on the board in the clubhouse.'},
  });
}
