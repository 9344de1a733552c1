import type {Page} from '@playwright/test';

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', {name, exact: true}).fill(text);
}

/** Uses the keyboard, because a toast or push banner can slide over the header during a click. */
export async function pressHeaderButton(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).press('Enter');
}

export function goBack(page: Page): Promise<void> {
  return pressHeaderButton(page, 'Back');
}

export async function confirmSignOut(page: Page): Promise<void> {
  await page
    .getByRole('dialog', {name: 'Sign out?'})
    .getByRole('button', {name: 'Sign out'})
    .click();
}
