import type {Locator, Page} from '@playwright/test';

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', {name, exact: true}).fill(text);
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}

export function getToast(page: Page, title: string): Locator {
  return page.getByRole('status').filter({hasText: title});
}

export async function waitUntilToastHides(
  page: Page,
  title: string,
): Promise<void> {
  await getToast(page, title).waitFor();
  await getToast(page, title).waitFor({state: 'hidden'});
}

export async function confirmSignOut(page: Page): Promise<void> {
  await page
    .getByRole('dialog', {name: 'Sign out?'})
    .getByRole('button', {name: 'Sign out'})
    .click();
}
