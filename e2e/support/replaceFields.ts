import type {Route} from '@playwright/test';

/** Answers with the server's response, with `fields` replaced. */
export async function replaceFields(
  route: Route,
  fields: object,
): Promise<void> {
  const response = await route.fetch();
  await route.fulfill({
    response,
    json: {...(await response.json()), ...fields},
  });
}
