import {fireEvent, screen} from '@testing-library/react-native';

import {
  createDependant,
  createFamilyServer,
} from '../../../dev/api/familyFixtures';
import {
  fillField,
  pressButton,
  pressButtonTwice,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const DEPENDANTS_PATH = '/clubs/{club_id}/dependants';
const DEPENDANT_PATH = '/clubs/{club_id}/dependants/{person_id}';

function renderForm(params?: {personId: string}) {
  const server = createFamilyServer();
  server.setResponse('post', DEPENDANTS_PATH, createDependant());
  server.setResponse('put', DEPENDANT_PATH, createDependant());
  return renderApp({server, route: {name: 'DependantForm', params}});
}

async function submitDependant(dateOfBirth: string) {
  await fillField('First name', 'Ben');
  await fillField('Last name', 'Keller');
  await pressButton(/Date of birth/);
  fireEvent.changeText(screen.getByTestId('date-picker'), dateOfBirth);
  await pressButton('Save');
}

test('adds a child', async () => {
  const {server} = await renderForm();

  await submitDependant('2018-03-04');

  await screen.findByText('Added to your family');
  expect(server.listRequests('post', DEPENDANTS_PATH)[0].body).toEqual({
    first_name: 'Ben',
    last_name: 'Keller',
    date_of_birth: '2018-03-04',
    relation: 'child',
  });
});

test('rejects a date of birth in the future', async () => {
  await renderForm();

  await submitDependant('2999-01-01');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /can’t be in the future/,
  );
});

test('explains the limit of pending dependants and keeps the input', async () => {
  const {server} = await renderForm();
  server.setError(
    'post',
    DEPENDANTS_PATH,
    409,
    'pending_dependant_limit_reached',
  );

  await submitDependant('2018-03-04');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Five applications are already waiting/,
  );
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ben');
});

test('edits an existing dependant', async () => {
  const {server, user} = await renderForm({personId: 'person-mia'});
  await user.press(await screen.findByRole('radio', {name: 'Other'}));

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(server.listRequests('put', DEPENDANT_PATH)).toMatchObject([
    {
      path: {person_id: 'person-mia'},
      body: {first_name: 'Mia', date_of_birth: '2015-06-02', relation: 'other'},
    },
  ]);
});

test('a double tap on Save sends one request', async () => {
  const {server} = await renderForm({personId: 'person-mia'});

  await pressButtonTwice('Save');

  await screen.findByText('Changes saved');
  expect(server.listRequests('put', DEPENDANT_PATH)).toHaveLength(1);
});
