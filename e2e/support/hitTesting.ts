import type {Locator} from '@playwright/test';

async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`locator=${locator} is not visible`);
  }
  return box;
}

/** Taps the centre of `locator` at once. `click()` would wait until nothing covers it. */
export async function tapImmediately(locator: Locator): Promise<void> {
  const {x, y, width, height} = await getBoundingBox(locator);
  await locator.page().mouse.click(x + width / 2, y + height / 2);
}

/** Negative if `lower` starts above the bottom edge of `upper`. */
export async function getVerticalGap(
  upper: Locator,
  lower: Locator,
): Promise<number> {
  const upperBox = await getBoundingBox(upper);
  const lowerBox = await getBoundingBox(lower);
  return lowerBox.y - (upperBox.y + upperBox.height);
}
