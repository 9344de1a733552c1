import type {Page} from '@playwright/test';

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
