import {screen} from '@testing-library/react-native';

import {createServer} from '../../../dev/api/createServer';
import {renderApp} from '../../../dev/testing/renderApp';

async function searchClubs(query, server = createServer()) {
  const app = await renderApp({server, clubId: null, session: null});
  await app.user.paste(
    await screen.findByLabelText('Club name or town'),
    query,
  );
  return app;
}

test('picking a club opens sign-in with its name', async () => {
  const {user} = await searchClubs('Ten');

  await user.press(await screen.findByText('Tennisclub Blau-Weiß'));

  expect(
    await screen.findByRole('heading', {name: 'Tennisclub Blau-Weiß'}),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('the picked club is kept after a restart', async () => {
  const {user, restartApp} = await searchClubs('Ten');
  await user.press(await screen.findByText('Tennisclub Blau-Weiß'));

  await restartApp();

  expect(
    await screen.findByRole('heading', {name: 'Tennisclub Blau-Weiß'}),
  ).toBeVisible();
});

test('the query is trimmed', async () => {
  const {server} = await searchClubs(' Ten ');

  await screen.findByText('Tennisclub Blau-Weiß');

  expect(server.listRequests('get', '/clubs')).toMatchObject([
    {query: {query: 'Ten'}},
  ]);
});

test('an empty result tells the user to ask the board', async () => {
  const server = createServer();
  server.setResponse('get', '/clubs', {items: []});

  await searchClubs('Curling', server);

  expect(
    await screen.findByText(
      'No club found. Ask your board to activate the club on the platform.',
    ),
  ).toBeVisible();
});

test('Retry repeats a search that could not reach the server', async () => {
  const server = createServer();
  server.isReachable = false;
  const {user} = await searchClubs('Ten', server);
  await screen.findByText('No connection');

  server.isReachable = true;
  await user.press(screen.getAllByRole('button', {name: 'Retry'})[0]);

  expect(await screen.findByText('Tennisclub Blau-Weiß')).toBeVisible();
});

test('Back on sign-in returns to the picker after a restart', async () => {
  const {user} = await renderApp({session: null});

  await user.press(await screen.findByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Find your club')).toBeVisible();
});
