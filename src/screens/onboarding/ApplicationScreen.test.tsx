import {act, screen} from '@testing-library/react-native';

import {
  createClub,
  createMembership,
  createUser,
} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const MEMBERSHIP_PATH = '/clubs/{club_id}/membership';

function acceptApplications(server) {
  server.setHandler('post', MEMBERSHIP_PATH, () => {
    const membership = createMembership({status: 'pending'});
    server.setResponse('get', MEMBERSHIP_PATH, membership);
    return membership;
  });
}

async function openApplication({
  account = createUser(),
  club = createClub(),
} = {}) {
  const server = createServer();
  server.setResponse('get', '/me', account);
  server.setResponse('get', '/clubs/{club_id}', club);
  server.setError('get', MEMBERSHIP_PATH, 404, 'membership_not_found');
  server.setResponse('post', '/auth/code/request', undefined);
  server.setResponse('post', '/me/email/confirm', createUser());
  acceptApplications(server);
  const app = await renderApp({server});
  await screen.findByText(account.email);
  return app;
}

async function sendApplication(user) {
  await user.press(await screen.findByRole('checkbox', {name: 'Padel'}));
  await user.press(screen.getByRole('radio', {name: /Adult/}));
  await pressButton('Send application');
}

test('each plan shows its price', async () => {
  await openApplication();

  expect(screen.getByText('€25.00 a month')).toBeVisible();
  expect(
    screen.getByText('€120.00 a quarter · for the whole family'),
  ).toBeVisible();
});

test('an application names the plan and sections, then opens Home', async () => {
  const {server, user} = await openApplication();

  await sendApplication(user);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  expect(server.listRequests('post', MEMBERSHIP_PATH)).toMatchObject([
    {body: {plan_id: 'plan-adult', section_ids: ['section-padel']}},
  ]);
});

test('an application needs a plan', async () => {
  await openApplication();

  await pressButton('Send application');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a plan.');
});

test('a failed application keeps the selection', async () => {
  const {server, user} = await openApplication();
  server.setError('post', MEMBERSHIP_PATH, 503, 'service_unavailable');

  await sendApplication(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /briefly unavailable/,
  );
  expect(screen.getByRole('checkbox', {name: 'Padel'})).toBeChecked();
});

test('sending is disabled offline', async () => {
  const {adapters} = await openApplication();

  act(() => adapters.connectivity.disconnect());

  expect(screen.getByRole('button', {name: 'Send application'})).toBeDisabled();
});

test('a club without plans gives its contact address', async () => {
  await openApplication({club: createClub({plans: []})});

  expect(
    screen.getByText(/Write to the board at board@example.org/),
  ).toBeVisible();
});

test('an unverified address is confirmed after the application', async () => {
  const {server, user} = await openApplication({
    account: createUser({is_email_verified: false}),
  });
  await sendApplication(user);

  await fillField('Six-digit code', '048213');

  await screen.findByRole('tab', {name: 'Home'});
  expect(server.listRequests('post', '/auth/code/request')).toHaveLength(1);
  expect(server.listRequests('post', '/me/email/confirm')).toMatchObject([
    {body: {code: '048213'}},
  ]);
});

test('confirming the address can be left for later', async () => {
  const {user} = await openApplication({
    account: createUser({is_email_verified: false}),
  });
  await sendApplication(user);

  await pressButton('Later');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a former member who applies again returns to the tabs', async () => {
  const server = createServer();
  server.setResponse(
    'get',
    MEMBERSHIP_PATH,
    createMembership({status: 'ended'}),
  );
  acceptApplications(server);
  const {user} = await renderApp({server, route: {name: 'Application'}});

  await sendApplication(user);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
});
