import {act, screen} from '@testing-library/react-native';

import {createUser} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {queryClient} from '../../services/cache/queryClient';

function renderPersonalData() {
  const server = createServer();
  server.setResponse('get', '/me', createUser({town: 'Münster'}));
  server.setResponse('patch', '/me', createUser());
  return renderApp({server, route: {name: 'PersonalData'}});
}

test('sends trimmed values, and null for an empty field', async () => {
  const {server} = await renderPersonalData();
  await fillField('Phone', ' +49 251 123456 ');
  await fillField('Town', '');

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(server.listRequests('patch', '/me')[0].body).toMatchObject({
    first_name: 'Anna',
    phone: '+49 251 123456',
    town: null,
  });
});

test('closes without a question after saving', async () => {
  await renderPersonalData();
  await fillField('Town', 'Köln');

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(screen.queryByLabelText('Town')).toBeNull();
});

test.each([
  ['First name', ' ', 'Enter a first name.'],
  ['Last name', 'x'.repeat(61), 'Use at most 60 characters.'],
  ['Phone', '0251/123456', /only digits, spaces/],
  ['Phone', '12345', /6 to 20 characters/],
  ['Postcode', '123', 'Use 4 to 10 characters.'],
  ['Postcode', '12345678901', 'Use 4 to 10 characters.'],
])('rejects %s "%s"', async (label, text, expectedError) => {
  const {server} = await renderPersonalData();
  await fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  expect(server.listRequests('patch', '/me')).toEqual([]);
});

test('keeps the input when saving fails', async () => {
  const {server} = await renderPersonalData();
  server.setError('patch', '/me', 500, 'internal_error');
  await fillField('Town', 'Köln');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Something went wrong/,
  );
  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Köln');
});

test('a refetch updates only the fields that were not edited', async () => {
  const {server} = await renderPersonalData();
  await fillField('Town', 'Köln');
  server.setResponse(
    'get',
    '/me',
    createUser({town: 'Bonn', postcode: '53111'}),
  );

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByDisplayValue('53111')).toBeOnTheScreen();
  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Köln');
});

test('Back without changes leaves at once', async () => {
  await renderPersonalData();
  await screen.findByLabelText('Town');

  await pressButton('Back');

  expect(screen.queryByLabelText('Town')).toBeNull();
});

test('Keep editing returns to the unsaved input', async () => {
  await renderPersonalData();
  await fillField('Town', 'Köln');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Köln');
});

test('Discard changes leaves without saving', async () => {
  const {server} = await renderPersonalData();
  await fillField('Town', 'Köln');
  await pressButton('Back');

  await pressButton('Discard changes');

  expect(screen.queryByLabelText('Town')).toBeNull();
  expect(server.listRequests('patch', '/me')).toEqual([]);
});
