import {screen} from '@testing-library/react-native';

import {
  createEndingPreview,
  createFamilyServer,
} from '../../../dev/api/familyFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const DEPENDANT_PATH = '/clubs/{club_id}/dependants/{person_id}';
const PREVIEW_PATH = '/clubs/{club_id}/dependants/{person_id}/removal-preview';

function renderDependant(server = createFamilyServer()) {
  server.setResponse('get', PREVIEW_PATH, createEndingPreview());
  server.setResponse('delete', DEPENDANT_PATH, undefined);
  return renderApp({
    server,
    route: {name: 'Dependant', params: {personId: 'person-mia'}},
  });
}

test('offers no invitation for a minor', async () => {
  await renderDependant();

  await screen.findByText('Child · born 2 Jun 2015');

  expect(screen.queryByText('Invite to their own login')).toBeNull();
});

test('says what a removal cancels and refunds', async () => {
  await renderDependant();

  await pressButton('Remove from family');

  expect(
    await screen.findByText('2 bookings will be cancelled'),
  ).toBeOnTheScreen();
  expect(screen.getByText('€12.00 will be refunded')).toBeOnTheScreen();
  expect(screen.getByText('€8.00 won’t be refunded')).toBeOnTheScreen();
  expect(
    screen.getByText('1 event registration will be cancelled'),
  ).toBeOnTheScreen();
  expect(screen.getByText('€45.00 in fees is still to pay')).toBeOnTheScreen();
});

test('allows no removal without its preview', async () => {
  const {server} = await renderDependant();
  server.setError('get', PREVIEW_PATH, 500, 'internal_error');

  await pressButton('Remove from family');

  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByRole('button', {name: 'Remove now'})).toBeDisabled();
});

test('removes the dependant once confirmed', async () => {
  const {server} = await renderDependant();
  await pressButton('Remove from family');

  await pressButton('Remove now');

  await screen.findByText('Mia was removed');
  expect(server.listRequests('delete', DEPENDANT_PATH)).toMatchObject([
    {path: {person_id: 'person-mia'}},
  ]);
});

test('explains a person who has left the family', async () => {
  await renderDependant(createFamilyServer({dependants: []}));

  expect(await screen.findByText('No longer in your family')).toBeOnTheScreen();
});
