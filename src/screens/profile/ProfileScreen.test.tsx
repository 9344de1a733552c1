import {act, screen, waitFor} from '@testing-library/react-native';

import {createMembership, createUser} from '../../../dev/api/accountFixtures';
import {createFamilyServer} from '../../../dev/api/familyFixtures';
import {createHome, createOutstandingDues} from '../../../dev/api/homeFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

function renderProfile(server = createFamilyServer()) {
  return renderApp({server, route: {name: 'Profile'}});
}

test('the card shows number, plan, status and validity', async () => {
  await renderProfile();

  expect(
    await screen.findByRole('button', {name: 'Membership card, Active'}),
  ).toHaveTextContent(/Anna KellerNumber00412PlanFamilyValid until31 Dec 2027/);
});

test('the Fees row counts the outstanding dues', async () => {
  const server = createFamilyServer();
  server.setResponse(
    'get',
    '/clubs/{club_id}/home',
    createHome({outstanding_dues: createOutstandingDues({count: 2})}),
  );

  await renderProfile(server);

  expect(await screen.findByText('2 to pay')).toBeOnTheScreen();
});

test('the Family row names the dependants', async () => {
  await renderProfile();

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});

test.each([
  [{status: 'pending', number: null}, /Your application is with the board/],
  [{status: 'suspended'}, /suspended your membership.*board@example.org/],
  [{status: 'ended'}, /Your membership has ended/],
  [{status: 'ended', number: null}, /The board declined your application/],
] as const)('explains a membership with %j', async (values, expectedText) => {
  await renderProfile(
    createFamilyServer({membership: createMembership(values)}),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a former member can apply again', async () => {
  await renderProfile(
    createFamilyServer({membership: createMembership({status: 'ended'})}),
  );

  await pressButton('Apply again');

  expect(
    await screen.findByRole('button', {name: 'Send application'}),
  ).toBeOnTheScreen();
});

test('asks for confirmation of an unverified address', async () => {
  const server = createFamilyServer();
  server.setResponse('get', '/me', createUser({is_email_verified: false}));
  server.setResponse('post', '/auth/code/request', undefined);
  await renderProfile(server);

  await pressButton('Confirm e-mail');

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('shares the export as a JSON file', async () => {
  const server = createFamilyServer();
  server.setResponse('get', '/me/export', {
    exported_at: '2027-05-14T08:00:00Z',
    user: {...createUser(), created_at: '2026-01-01T08:00:00Z'},
    memberships: [],
    bookings: [],
    slot_alerts: [],
    calendar_feeds: [],
    dues: [],
    payments: [],
    event_registrations: [],
    news_reads: [],
    devices: [],
  });
  const {adapters} = await renderProfile(server);

  await pressButton('Export my data');

  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  const content = await adapters.fileStore.readTextFile(
    adapters.sharing.sharedFiles[0],
  );
  expect(JSON.parse(content).user.email).toBe('anna.keller@example.org');
});

test('reports a failed export', async () => {
  const server = createFamilyServer();
  server.setError('get', '/me/export', 500, 'internal_error');
  await renderProfile(server);

  await pressButton('Export my data');

  expect(await screen.findByText('The export didn’t work')).toBeOnTheScreen();
});

test('disables the export while offline', async () => {
  const {adapters} = await renderProfile();

  await act(async () => adapters.connectivity.disconnect());

  expect(screen.getByRole('button', {name: 'Export my data'})).toBeDisabled();
});
