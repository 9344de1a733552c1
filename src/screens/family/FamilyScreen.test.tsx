import {act, screen} from '@testing-library/react-native';

import {createMembership, createUser} from '../../../dev/api/accountFixtures';
import {
  createDependant,
  createFamilyServer,
} from '../../../dev/api/familyFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

function renderFamily(server = createFamilyServer()) {
  return renderApp({server, route: {name: 'Family'}});
}

test('lists each dependant with relation and status', async () => {
  await renderFamily(
    createFamilyServer({
      dependants: [createDependant({}, {status: 'pending'})],
    }),
  );

  expect(
    await screen.findByRole('button', {name: /Mia Keller/}),
  ).toHaveTextContent(/Child.*Pending/);
});

test('an empty family leads to the form', async () => {
  await renderFamily(createFamilyServer({dependants: []}));

  await pressButton('Add family member');

  expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
});

test('explains why a pending member cannot add anyone', async () => {
  await renderFamily(
    createFamilyServer({
      membership: createMembership({status: 'pending'}),
      dependants: [],
    }),
  );

  expect(
    await screen.findByText(/Adding family members needs an active membership/),
  ).toBeOnTheScreen();
});

test('adding needs a confirmed address', async () => {
  const server = createFamilyServer();
  server.setResponse('get', '/me', createUser({is_email_verified: false}));

  await renderFamily(server);

  expect(
    await screen.findByRole('button', {name: 'Confirm e-mail'}),
  ).toBeEnabled();
  expect(
    await screen.findByRole('button', {name: 'Add family member'}),
  ).toBeDisabled();
});

test('adding is disabled while offline', async () => {
  const {adapters} = await renderFamily();
  const button = await screen.findByRole('button', {name: 'Add family member'});

  await act(async () => adapters.connectivity.disconnect());

  expect(button).toBeDisabled();
});

test('Retry loads the list after an error', async () => {
  const server = createFamilyServer();
  server.setError('get', '/clubs/{club_id}/dependants', 500, 'internal_error');
  await renderFamily(server);
  await screen.findByText('This didn’t load');
  server.setResponse('get', '/clubs/{club_id}/dependants', {
    items: [createDependant()],
  });

  await pressButton('Retry');

  expect(await screen.findByText('Mia Keller')).toBeOnTheScreen();
});
