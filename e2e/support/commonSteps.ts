import type {Page} from '@playwright/test';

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

export async function confirmSignOut(page: Page): Promise<void> {
  await page
    .getByRole('dialog', {name: 'Sign out?'})
    .getByRole('button', {name: 'Sign out'})
    .click();
}
