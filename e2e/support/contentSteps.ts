import {expect, type Page} from '@playwright/test';

export async function openNewsTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: /^News/}).click();
}

export async function openClubTab(
  page: Page,
  view: 'Events' | 'Calendar' | 'Documents',
): Promise<void> {
  await page.getByRole('tab', {name: 'Club'}).click();
  await page.getByRole('tab', {name: view}).click();
}

export async function expectNoStoredFiles(page: Page): Promise<void> {
  await expect
    .poll(() => page.context().storageState({indexedDB: true}))
    .toMatchObject({origins: [{indexedDB: [{stores: [{records: []}]}]}]});
}
