import {screen, waitFor} from '@testing-library/react-native';

import {createUser} from '../../../dev/api/accountFixtures';
import {renderApp} from '../../../dev/testing/renderApp';

const route = {name: 'Appearance'};

test('the chosen appearance survives a restart', async () => {
  const {user, restartApp} = await renderApp({route});

  await user.press(screen.getByRole('radio', {name: 'Dark'}));
  await restartApp();

  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('the chosen language applies to the app and the account', async () => {
  const {server, user} = await renderApp({route});
  server.setResponse('patch', '/me', createUser({locale: 'de'}));

  await user.press(screen.getByRole('radio', {name: 'Deutsch'}));

  expect(await screen.findByText('Design und Sprache')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.listRequests('patch', '/me')[0].body).toEqual({locale: 'de'}),
  );
});
