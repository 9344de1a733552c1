import {screen} from '@testing-library/react-native';

import {createUser, NEW_TOKENS} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

function renderChangePassword(user = createUser()) {
  const server = createServer();
  server.setResponse('get', '/me', user);
  server.setResponse('put', '/me/password', NEW_TOKENS);
  return renderApp({server, route: {name: 'ChangePassword'}});
}

async function submitPasswords() {
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressButton('Save password');
}

test('sends the current and the new password', async () => {
  const {server} = await renderChangePassword();

  await submitPasswords();

  await screen.findByText('Password saved');
  expect(server.listRequests('put', '/me/password')[0].body).toEqual({
    current_password: 'old password',
    new_password: 'new password',
  });
});

test('reports a wrong current password', async () => {
  const {server} = await renderChangePassword();
  server.setError('put', '/me/password', 403, 'wrong_password');

  await submitPasswords();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That’s not your current password.',
  );
});

test('an account without a password sets its first one', async () => {
  await renderChangePassword(createUser({has_password: false}));
  await fillField('New password', 'new password');

  await pressButton('Save password');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});
