import {screen} from '@testing-library/react-native';

import {createMembership} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const ACCEPT_PATH = '/clubs/{club_id}/invitation/accept';
const MEMBERSHIP_PATH = '/clubs/{club_id}/membership';

function renderAcceptance() {
  const server = createServer();
  server.setError('get', MEMBERSHIP_PATH, 404, 'membership_not_found');
  return renderApp({server, route: {name: 'AcceptInvitation'}});
}

async function submitCode(code: string) {
  await fillField('Invitation code', code);
  await pressButton('Accept invitation');
}

test('opens the tabs after acceptance', async () => {
  const {server} = await renderAcceptance();
  server.setResponse('post', ACCEPT_PATH, createMembership());
  server.setResponse('get', MEMBERSHIP_PATH, createMembership());

  await submitCode('123456');

  expect(await screen.findByRole('tab', {name: 'Profile'})).toBeOnTheScreen();
  expect(server.listRequests('post', ACCEPT_PATH)[0].body).toEqual({
    code: '123456',
  });
});

test('an incomplete code uses up no attempt', async () => {
  const {server} = await renderAcceptance();

  await submitCode('123');

  expect(await screen.findByRole('alert')).toHaveTextContent(/six digits/);
  expect(server.listRequests('post', ACCEPT_PATH)).toEqual([]);
});

test('explains a refused code', async () => {
  const {server} = await renderAcceptance();
  server.setError('post', ACCEPT_PATH, 400, 'invalid_invitation');

  await submitCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /This code is wrong/,
  );
});
