import {expect, test} from './support/fixtures';
import {replaceFields} from './support/replaceFields';

const BODY_LINE_HEIGHT = 20;

test.use({viewport: {width: 320, height: 720}});

test('a long e-mail address stays on one line on a pending member’s Home', async ({
  club,
  openApp,
}) => {
  const email = 'lea.schmidt-hohenzollern@students.example.org';
  const page = await openApp(club.accounts.pending);
  await page.route('**/me', route => replaceFields(route, {email}));

  await page.reload();

  await expect(page.getByText(email)).toHaveCSS(
    'height',
    `${BODY_LINE_HEIGHT}px`,
  );
});
