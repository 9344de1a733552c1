import {screen} from '@testing-library/react-native';

import {
  createDependant,
  createFamilyServer,
} from '../../../dev/api/familyFixtures';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Dependant} from '../../services/family';

const INVITATION_PATH = '/clubs/{club_id}/dependants/{person_id}/invitation';

function renderInvitation(invitation: Dependant['invitation'] = null) {
  const server = createFamilyServer({
    dependants: [createDependant({can_be_invited: true, invitation})],
  });
  server.setResponse('put', INVITATION_PATH, undefined);
  server.setResponse('delete', INVITATION_PATH, undefined);
  return renderApp({
    server,
    route: {name: 'InviteDependant', params: {personId: 'person-mia'}},
  });
}

test('sends the invitation to the entered address', async () => {
  const {server} = await renderInvitation();
  await fillField('Mia’s e-mail', ' mia@example.org');

  await pressButton('Send invitation');

  await screen.findByText('Invitation sent');
  expect(server.listRequests('put', INVITATION_PATH)[0].body).toEqual({
    email: 'mia@example.org',
  });
});

test.each(['', 'mia@'])('rejects the address "%s"', async email => {
  await renderInvitation();
  await fillField('Mia’s e-mail', email);

  await pressButton('Send invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an address like name@example.org.',
  );
});

test('withdraws an open invitation', async () => {
  const {server} = await renderInvitation({
    email: 'mia@example.org',
    expires_at: '2027-05-21T10:00:00+02:00',
  });

  await pressButton('Withdraw invitation');

  await screen.findByText('Invitation withdrawn');
  expect(server.listRequests('delete', INVITATION_PATH)).toHaveLength(1);
});
