import {fireEvent, screen} from '@testing-library/react-native';

import {createClub, NEW_TOKENS} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const EMAIL = 'nora@example.org';

async function openSignIn(server = createServer()) {
  server.setResponse('post', '/auth/login', NEW_TOKENS);
  server.setResponse('post', '/auth/register', NEW_TOKENS);
  server.setResponse('post', '/auth/code/request', undefined);
  server.setResponse('post', '/auth/code/verify', NEW_TOKENS);
  server.setResponse('post', '/auth/code/register', NEW_TOKENS);
  server.setResponse('put', '/me/password', NEW_TOKENS);
  return renderApp({server, session: null});
}

async function submitPassword() {
  await fillField('E-mail', EMAIL);
  await fillField('Password', 'topspin-lob');
  await pressButton('Sign in');
}

async function fillPersonFields() {
  await fillField('First name', 'Nora');
  await fillField('Last name', 'Lindner');
  await pressButton(/Date of birth/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '1992-02-29');
}

async function submitRegistration(user) {
  await user.press(screen.getByRole('tab', {name: 'Register'}));
  await fillPersonFields();
  await fillField('E-mail', EMAIL);
  await fillField('Password', 'topspin-lob');
  await pressButton('Create account');
}

async function requestCode(buttonName = 'E-mail me a code') {
  await fillField('E-mail', EMAIL);
  await pressButton(buttonName);
  await screen.findByText('Check your inbox');
}

describe('password sign-in', () => {
  test('opens the tabs', async () => {
    const {server} = await openSignIn();

    await submitPassword();

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
    expect(server.listRequests('post', '/auth/login')).toMatchObject([
      {body: {email: EMAIL, password: 'topspin-lob'}},
    ]);
  });

  test.each([
    [401, 'invalid_credentials', 'Wrong e-mail or password.'],
    [
      429,
      'rate_limited',
      'Too many attempts. Please wait a few minutes and try again.',
    ],
    [
      500,
      'internal_error',
      'Something went wrong. Please try again in a moment.',
    ],
  ])(
    'explains status=%d code=%s and keeps the input',
    async (status, code, expected) => {
      const {server} = await openSignIn();
      server.setError('post', '/auth/login', status, code);

      await submitPassword();

      expect(await screen.findByRole('alert')).toHaveTextContent(expected);
      expect(screen.getByLabelText('Password')).toHaveDisplayValue(
        'topspin-lob',
      );
    },
  );

  test('shows the retry banner when the server is unreachable', async () => {
    const {server} = await openSignIn();
    await screen.findByText('Tennisclub Blau-Weiß');
    server.isReachable = false;

    await submitPassword();

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
  });

  test('says when the club is deactivated', async () => {
    const server = createServer();
    server.setResponse('get', '/clubs/{club_id}', createClub({active: false}));

    await openSignIn(server);

    expect(
      await screen.findByText('This club is not using Pennant at the moment.'),
    ).toBeVisible();
  });
});

describe('registration', () => {
  test('sends the person, the credentials and the language', async () => {
    const {server, user} = await openSignIn();

    await submitRegistration(user);

    await screen.findByRole('tab', {name: 'Home'});
    expect(server.listRequests('post', '/auth/register')[0].body).toEqual({
      first_name: 'Nora',
      last_name: 'Lindner',
      date_of_birth: '1992-02-29',
      email: EMAIL,
      password: 'topspin-lob',
      locale: 'en',
    });
  });

  test('marks each of the five empty fields', async () => {
    const {user} = await openSignIn();
    await user.press(screen.getByRole('tab', {name: 'Register'}));

    await pressButton('Create account');

    expect(await screen.findAllByRole('alert')).toHaveLength(5);
  });

  test('asks before going back discards the input', async () => {
    const {user} = await openSignIn();
    await user.press(screen.getByRole('tab', {name: 'Register'}));
    await fillField('First name', 'Nora');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await screen.findByText('Find your club')).toBeVisible();
  });

  test('carries a taken address over to sign-in', async () => {
    const {server, user} = await openSignIn();
    server.setError('post', '/auth/register', 409, 'email_taken');
    await submitRegistration(user);
    await screen.findByText(/already an account/);

    await user.press(screen.getByRole('tab', {name: 'Sign in'}));

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('code sign-in', () => {
  test('needs an address', async () => {
    await openSignIn();

    await pressButton('E-mail me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter your e-mail address.',
    );
  });

  test('submits with the sixth digit', async () => {
    const {server} = await openSignIn();
    await requestCode();

    await fillField('Six-digit code', '048213');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
    expect(server.listRequests('post', '/auth/code/verify')).toMatchObject([
      {body: {email: EMAIL, code: '048213'}},
    ]);
  });

  test('does not submit an incomplete code', async () => {
    const {server} = await openSignIn();
    await requestCode();
    await fillField('Six-digit code', '048');

    await pressButton('Continue');

    expect(screen.getByText('Enter all six digits.')).toBeVisible();
    expect(server.listRequests('post', '/auth/code/verify')).toEqual([]);
  });

  test('shows a wrong code at the field', async () => {
    const {server} = await openSignIn();
    server.setError('post', '/auth/code/verify', 400, 'invalid_code');
    await requestCode();

    await fillField('Six-digit code', '111111');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /This code isn’t right/,
    );
  });

  test('sends a new code on request', async () => {
    const {server} = await openSignIn();
    await requestCode();

    await pressButton('Send a new code');

    expect(
      await screen.findByText('A new code is on its way'),
    ).toBeOnTheScreen();
    expect(server.listRequests('post', '/auth/code/request')).toHaveLength(2);
  });

  test('asks an unknown address for name and date of birth', async () => {
    const {server} = await openSignIn();
    server.setResponse('post', '/auth/code/verify', {
      registration_token: 'registration-1',
    });
    await requestCode();
    await fillField('Six-digit code', '048213');

    await fillPersonFields();
    await pressButton('Create account');

    await screen.findByRole('tab', {name: 'Home'});
    expect(server.listRequests('post', '/auth/code/register')).toMatchObject([
      {
        body: {
          registration_token: 'registration-1',
          first_name: 'Nora',
          date_of_birth: '1992-02-29',
        },
      },
    ]);
  });
});

describe('forgotten password', () => {
  test('is replaced after the code', async () => {
    const {server} = await openSignIn();
    await requestCode('Forgot your password?');
    await fillField('Six-digit code', '048213');

    await fillField('New password', 'backhand-slice');
    await pressButton('Save password');

    await screen.findByRole('tab', {name: 'Home'});
    expect(server.listRequests('put', '/me/password')).toMatchObject([
      {body: {new_password: 'backhand-slice'}},
    ]);
  });

  test('can be left for later', async () => {
    await openSignIn();
    await requestCode('Forgot your password?');
    await fillField('Six-digit code', '048213');

    await pressButton('Later');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
  });
});
