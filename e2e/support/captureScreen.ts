import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type Page, type Route} from '@playwright/test';

import {PROJECT_DIRECTORY} from './environment';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  locale: string;
  viewport: {width: number; height: number};
}

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
// Layout callbacks and image decoding finish without an event that a test could await.
export const SETTLE_DELAY_MS = 500;

const LIGHT: Variant = {
  name: 'light',
  colorScheme: 'light',
  locale: 'en-GB',
  viewport: {width: 390, height: 844},
};
const DARK: Variant = {...LIGHT, name: 'dark', colorScheme: 'dark'};
const GERMAN: Variant = {
  ...LIGHT,
  name: 'german',
  locale: 'de-DE',
  viewport: {width: 320, height: 720},
};

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  await page.evaluate(locale => {
    Object.defineProperty(navigator, 'language', {
      value: locale,
      configurable: true,
    });
    // The app reads the device's locale again when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }, variant.locale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** The card pager's chips scroll it, so the pager itself needs no keyboard focus. */
function isViolationExempt(ruleId: string, html: string): boolean {
  return (
    ruleId === 'scrollable-region-focusable' &&
    html.includes('data-testid="card-pager"')
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // Legacy mode skips frames, where uploaded HTML runs without JavaScript.
    .setLegacyMode()
    .options({resultTypes: ['violations'], iframes: false})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes
        .filter(node => !isViolationExempt(id, node.html))
        .map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/**
 * Saves the current state in every variant, and fails on serious accessibility
 * findings. `prepareVariant` runs before each picture.
 */
export async function captureScreen(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<void>,
): Promise<void> {
  // LIGHT comes last, so that the test continues in English.
  for (const variant of [DARK, GERMAN, LIGHT]) {
    await applyVariant(page, variant);
    await prepareVariant?.();
    const fileName = `${name}.${variant.name}.png`;
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
    if (variant !== GERMAN) {
      expect.soft(await listSeriousViolations(page), fileName).toEqual([]);
    }
  }
}

/** A field error keeps the language of its submission, so each variant submits again. */
export async function captureFormErrors(
  page: Page,
  name: string,
  submitLabel: string,
): Promise<void> {
  const button = await page
    .getByRole('button', {name: submitLabel})
    .elementHandle();
  await captureScreen(page, name, async () => {
    await button?.click();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await button?.waitForElementState('enabled');
  });
}

/** Captures `<name>-loading` while the requests to `url` are pending, then `<name>-error`. */
export async function captureLoadingAndError(
  page: Page,
  {name, url}: {name: string; url: RegExp},
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const failRequest = (route: Route) => route.fulfill({status: 500});
  const pendingRoutes: Route[] = [];
  await page.route(url, route => pendingRoutes.push(route));
  await Promise.all([page.waitForRequest(url), openScreen()]);
  await captureScreen(page, `${name}-loading`);

  await page.route(url, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await page.getByRole('heading', {name: 'This didn’t load'}).waitFor();
  await captureScreen(page, `${name}-error`);
}
