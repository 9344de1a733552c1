import type {Locator, Page} from '@playwright/test';

import {sendRequest} from './devApi';

export const TEST_CARDS = {
  succeeding: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};

export const PENDING_IBAN = 'DE89 3704 0044 0532 0130 00';

export function getPaymentSheet(page: Page): Locator {
  return page.getByRole('dialog', {name: 'Payment', exact: true});
}

/** Submits a test card or test IBAN in the open payment sheet. */
export async function payWithTestMethod(
  page: Page,
  number: string,
): Promise<void> {
  const sheet = getPaymentSheet(page);
  if (number.startsWith('DE')) {
    await sheet.getByRole('tab', {name: 'SEPA debit'}).click();
  }
  await sheet.getByRole('radio', {name: number}).click();
  await sheet.getByRole('button', {name: /^Pay/}).click();
}

export async function closePaymentSheet(page: Page): Promise<void> {
  await getPaymentSheet(page).getByRole('button', {name: 'Close'}).click();
}

/** A declined card leaves the sheet open, so this also closes it. */
export async function failPayment(page: Page): Promise<void> {
  await payWithTestMethod(page, TEST_CARDS.declined);
  await getPaymentSheet(page).getByRole('alert').waitFor();
  await closePaymentSheet(page);
}

export async function openFees(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Fees and receipts'}).click();
  await page.getByText('Outstanding', {exact: true}).waitFor();
}

/** On the fees screen, starts paying the sample member's open due. */
export async function startDuePayment(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Pay, €120.00'}).click();
}

export function setProviderBehavior(
  clubId: string,
  behavior: 'normal' | 'slow' | 'refusing',
): Promise<void> {
  return sendRequest({
    method: 'put',
    url: `/dev/clubs/${clubId}/payment-provider`,
    data: {behavior},
  });
}
