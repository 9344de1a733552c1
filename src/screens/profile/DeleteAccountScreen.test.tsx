import {screen} from '@testing-library/react-native';

import {CLUB_ID, createClub} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {createEndingPreview} from '../../../dev/api/familyFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

function renderDeleteAccount(server = createServer()) {
  server.setResponse('get', '/me/deletion-preview', {
    items: [
      {
        ...createEndingPreview(),
        club_id: CLUB_ID,
        club_name: 'Tennisclub Blau-Weiß',
        currency: 'EUR',
        member_names: ['Anna Keller', 'Mia Keller'],
        is_last_admin: true,
      },
    ],
  });
  server.setResponse('delete', '/me', undefined);
  return renderApp({server, route: {name: 'DeleteAccount'}});
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

test('says what the deletion does in the club', async () => {
  await renderDeleteAccount();

  expect(await screen.findByText('2 memberships end today')).toBeOnTheScreen();
  expect(
    screen.getByText(/€45.00 in unpaid fees will be cancelled/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/You are this club’s only admin/)).toBeOnTheScreen();
});

test('deletes nothing unless confirmed', async () => {
  const {server} = await renderDeleteAccount();

  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(server.listRequests('delete', '/me')).toEqual([]);
});

test.each([true, false])(
  'signs out after the deletion in a club with active=%s',
  async active => {
    const server = createServer();
    server.setResponse('get', '/clubs/{club_id}', createClub({active}));
    await renderDeleteAccount(server);

    await confirmDeletion();

    expect(
      await screen.findByText('Your account was deleted'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  },
);

test('reports a failed deletion', async () => {
  const {server} = await renderDeleteAccount();
  server.setError('delete', '/me', 500, 'internal_error');

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Something went wrong/,
  );
});
