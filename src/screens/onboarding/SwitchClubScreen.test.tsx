import {screen} from '@testing-library/react-native';

import {createClub, createMembership} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {ApiError} from '../../services/ApiError';

const ROWING_CLUB = createClub({id: 'club-2', name: 'Ruderverein Aasee'});
const HOCKEY_CLUB = createClub({id: 'club-3', name: 'Hockeyclub Nord'});

function createServerWithClubs(selectedClub = createClub()) {
  const server = createServer();
  const clubs = [selectedClub, ROWING_CLUB, HOCKEY_CLUB];
  server.setResponse('get', '/clubs', {items: [HOCKEY_CLUB]});
  server.setResponse('get', '/me/clubs', {
    items: [selectedClub, ROWING_CLUB].map(club => ({
      ...club,
      membership_status: 'active',
    })),
  });
  server.setHandler('get', '/clubs/{club_id}', ({path}) =>
    clubs.find(club => club.id === path.club_id),
  );
  server.setHandler('get', '/clubs/{club_id}/membership', ({path}) => {
    if (path.club_id === HOCKEY_CLUB.id) {
      throw new ApiError(404, 'membership_not_found');
    }
    return createMembership();
  });
  return server;
}

function openSwitchClub() {
  return renderApp({
    server: createServerWithClubs(),
    route: {name: 'SwitchClub'},
  });
}

test('another own club opens on its tabs without a sign-in', async () => {
  const {server} = await openSwitchClub();

  await pressButton(/Ruderverein Aasee/);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  expect(
    server.listRequests('get', '/clubs/{club_id}/membership').at(-1),
  ).toMatchObject({path: {club_id: 'club-2'}});
});

test('the current club closes the screen', async () => {
  await openSwitchClub();

  await pressButton(/Current club/);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a club without a membership offers the application', async () => {
  await openSwitchClub();

  await fillField('Club name or town', 'Hockey');
  await pressButton(/Hockeyclub Nord/);

  expect(await screen.findByText('Join the club')).toBeVisible();
});

test('a deactivated club explains itself and allows switching', async () => {
  await renderApp({server: createServerWithClubs(createClub({active: false}))});
  await screen.findByText('This club isn’t active');

  await pressButton('Switch club');
  await pressButton(/Ruderverein Aasee/);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
});
