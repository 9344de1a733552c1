import type {JSHandle, Page} from '@playwright/test';

/** Lists the headings that appear from now on. Polling could miss a short-lived one. */
export function recordHeadings(page: Page): Promise<JSHandle<string[]>> {
  return page.evaluateHandle(() => {
    const readHeadings = () =>
      Array.from(
        document.querySelectorAll('[role=heading]'),
        element => element.textContent,
      );
    const knownHeadings = new Set(readHeadings());
    const newHeadings: string[] = [];

    new MutationObserver(() => {
      for (const heading of readHeadings()) {
        if (!knownHeadings.has(heading)) {
          knownHeadings.add(heading);
          newHeadings.push(heading);
        }
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return newHeadings;
  });
}
