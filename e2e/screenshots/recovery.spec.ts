import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  createEmailAddress,
  openSignIn,
  registerAccount,
} from '../support/onboardingSteps';
import {replaceFields} from '../support/replaceFields';

test('render error', async ({page, consoleErrors}) => {
  await page.route('**/clubs/*', route =>
    replaceFields(route, {currency: 'invalid'}),
  );
  await openSignIn(page, 'Tennisclub Blau-Weiß');
  await registerAccount(page, createEmailAddress());
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'recovery');

  expect(consoleErrors.splice(0).join()).toContain('Invalid currency code');
});
