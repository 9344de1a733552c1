import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import {fillField} from './commonSteps';
import {type Account, waitForMailCode} from './devApi';

export function createEmailAddress(): string {
  return `nora.${randomUUID().slice(0, 8)}@example.org`;
}

export async function searchClubs(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

export async function pickClub(page: Page, name: string): Promise<void> {
  await searchClubs(page, name);
  await page.getByRole('button', {name}).first().click();
}

export async function openSignIn(page: Page, clubName: string): Promise<void> {
  await page.goto('/');
  await pickClub(page, clubName);
  await expect(page.getByRole('heading', {name: clubName})).toBeVisible();
}

export async function signIn(page: Page, account: Account): Promise<void> {
  await fillField(page, 'E-mail', account.email);
  await fillField(page, 'Password', account.password);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

export async function fillPersonFields(page: Page): Promise<void> {
  await fillField(page, 'First name', 'Nora');
  await fillField(page, 'Last name', 'Lindner');
  await page.getByRole('button', {name: 'Date of birth'}).click();
  await page.getByTestId('date-picker-year').selectOption('1992');
}

export async function registerAccount(
  page: Page,
  email: string,
): Promise<void> {
  await page.getByRole('tab', {name: 'Register'}).click();
  await fillPersonFields(page);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', randomUUID());
  await page.getByRole('button', {name: 'Create account'}).click();
}

export async function sendApplication(page: Page): Promise<void> {
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio').first().click();
  await page.getByRole('button', {name: 'Send application'}).click();
}

export async function enterMailedCode(
  page: Page,
  email: string,
): Promise<void> {
  await fillField(page, 'Six-digit code', await waitForMailCode(email));
}
