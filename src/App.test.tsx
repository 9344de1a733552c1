import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {createInMemoryAdapters} from '../dev/adapters/memory/createInMemoryAdapters';
import {createClub, createUser, SESSION} from '../dev/api/accountFixtures';
import {createServer} from '../dev/api/createServer';
import {createReminder} from '../dev/api/notificationFixtures';
import {createDue, createDuePage} from '../dev/api/paymentFixtures';
import {pressButton} from '../dev/testing/interactions';
import {renderApp} from '../dev/testing/renderApp';
import {saveSession} from './services/http/session';
import {storedPrefs} from './services/push/pushStorage';

const DUES_PATH = '/clubs/{club_id}/dues';

function setDueTitle(server, title) {
  server.setResponse('get', DUES_PATH, createDuePage([createDue({title})]));
}

/** The fees stand for any screen with server data. */
async function openFees() {
  const server = createServer();
  setDueTitle(server, 'Locker');
  const app = await renderApp({server, route: {name: 'Fees'}});
  await screen.findByText('Locker');
  return app;
}

function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(
    ([, listener]) => listener,
  );
  for (const state of ['background', 'active']) {
    act(() => listeners.forEach(listener => listener(state)));
  }
}

async function readStoredValues() {
  return JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('start', () => {
  test('hides the splash screen', async () => {
    const {adapters} = await renderApp();

    await waitFor(() => expect(adapters.splashScreen.isVisible).toBe(false));
  });

  test('offers Retry when the club cannot be loaded', async () => {
    const server = createServer();
    server.setError('get', '/clubs/{club_id}', 500, 'internal_error');
    await renderApp({server});
    await screen.findByText('This didn’t load');
    server.setResponse('get', '/clubs/{club_id}', createClub());

    await pressButton('Retry');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
  });

  test('discards the cache of another app version', async () => {
    const {server, adapters, restartApp} = await openFees();
    server.setError('get', DUES_PATH, 500, 'internal_error');
    adapters.deviceInfo.appVersion = '1.1.0.2';

    await restartApp();

    expect(await screen.findByText('This didn’t load')).toBeVisible();
  });

  test('uses a German device’s language and tells the server', async () => {
    const server = createServer();
    server.setResponse('patch', '/me', createUser({locale: 'de'}));
    const adapters = createInMemoryAdapters();
    adapters.deviceInfo.getLocale = () => 'de-DE';

    await renderApp({server, adapters});

    expect(await screen.findByRole('tab', {name: 'Verein'})).toBeVisible();
    await waitFor(() =>
      expect(server.listRequests('patch', '/me')).toMatchObject([
        {body: {locale: 'de'}},
      ]),
    );
  });
});

describe('connection', () => {
  test('a cold start offline shows cached data and the banner', async () => {
    const {server, adapters, restartApp} = await openFees();
    server.isReachable = false;
    act(() => adapters.connectivity.disconnect());

    await restartApp();

    expect(await screen.findByText('Locker')).toBeVisible();
    expect(screen.getByText(/Offline · updated/)).toBeVisible();
  });

  test('a failed refetch does not drop data from the stored cache', async () => {
    const {server, restartApp} = await openFees();
    server.isReachable = false;
    returnToForeground();
    await screen.findByText('No connection');

    await restartApp();

    expect(await screen.findByText('Locker')).toBeVisible();
  });

  test('returning to the foreground refetches', async () => {
    const {server} = await openFees();
    setDueTitle(server, 'Camp');

    returnToForeground();

    expect(await screen.findByText('Camp')).toBeVisible();
  });

  test('reconnecting refetches', async () => {
    const {server, adapters} = await openFees();
    act(() => adapters.connectivity.disconnect());
    setDueTitle(server, 'Camp');

    act(() => adapters.connectivity.connect());

    expect(await screen.findByText('Camp')).toBeVisible();
  });

  test('the app recovers from an unreachable server without a tap', async () => {
    const {server} = await openFees();
    server.isReachable = false;
    returnToForeground();
    await screen.findByText('No connection');

    setDueTitle(server, 'Camp');
    server.isReachable = true;

    expect(await screen.findByText('Camp')).toBeVisible();
    expect(screen.queryByText('No connection')).toBeNull();
  });

  test('a club_inactive refusal opens the explanation', async () => {
    const {server} = await openFees();
    server.setResponse('get', '/clubs/{club_id}', createClub({active: false}));
    server.setError(
      'post',
      `${DUES_PATH}/{due_id}/payment`,
      403,
      'club_inactive',
    );

    await pressButton(/^Pay/);

    expect(await screen.findByText('This club isn’t active')).toBeVisible();
  });
});

describe('end of a session', () => {
  async function openSignOut() {
    const server = createServer();
    server.setResponse('get', '/clubs/{club_id}', createClub({active: false}));
    server.setResponse('get', '/me/reminders', {
      items: [createReminder('reminder-1', '2099-05-15T14:00:00+02:00')],
    });
    const app = await renderApp({server});
    await waitFor(async () =>
      expect(await readStoredValues()).toContain('Keller'),
    );
    return app;
  }

  async function signOut() {
    await pressButton(/Sign out/);
    await screen.findByRole('button', {name: 'Sign in'});
  }

  test('sign-out revokes the refresh token', async () => {
    const {server} = await openSignOut();

    await signOut();

    expect(server.listRequests('post', '/auth/logout')).toMatchObject([
      {body: {refresh_token: 'refresh-1'}},
    ]);
  });

  test('sign-out unregisters the device', async () => {
    const {adapters} = await openSignOut();
    await waitFor(() =>
      expect(adapters.pushChannel.registration).not.toBeNull(),
    );

    await signOut();

    expect(adapters.pushChannel.registration).toBeNull();
  });

  test('sign-out offline deletes the tokens, the cache and the files', async () => {
    const {server, adapters} = await openSignOut();
    const scope = {userId: 'user-1', clubId: 'club-1'};
    const descriptor = {
      category: 'documents',
      id: 'file-1',
      version: '1',
      name: 'Statutes.pdf',
      mimeType: 'application/pdf',
    };
    await adapters.fileStore.downloadFile(scope, descriptor, {
      url: 'https://api.example.org/file-1',
      headers: {},
    });
    server.isReachable = false;
    act(() => adapters.connectivity.disconnect());

    await signOut();

    expect(
      await adapters.credentialStore.getItem('pennant.session'),
    ).toBeNull();
    expect(await readStoredValues()).not.toContain('Keller');
    expect(await adapters.fileStore.findFile(scope, descriptor)).toBeNull();
  });

  test('sign-out offline cancels the reminders', async () => {
    const {server, adapters} = await openSignOut();
    const {reminders} = adapters.localNotifications;
    await waitFor(() => expect(reminders.size).toBe(1));
    server.isReachable = false;

    await signOut();

    expect(reminders.size).toBe(0);
  });

  test('the next user starts with every push preference on', async () => {
    const {adapters} = await openSignOut();
    await storedPrefs.save({bookings: false, events: false, news: false});
    await signOut();

    await act(() => saveSession({...SESSION, userId: 'user-2'}));

    await waitFor(() =>
      expect(adapters.pushChannel.registration).not.toBeNull(),
    );
    expect(adapters.pushChannel.registration.prefs).toEqual({
      bookings: true,
      events: true,
      news: true,
    });
  });

  test('a rejected refresh leads to sign-in', async () => {
    const {server} = await openFees();
    server.setError('get', DUES_PATH, 401, 'session_ended');
    server.setError('post', '/auth/refresh', 401, 'session_ended');

    returnToForeground();

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});

describe('render error', () => {
  test('the recovery screen reloads without the data that caused it', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const server = createServer();
    server.setResponse(
      'get',
      DUES_PATH,
      createDuePage([], {currency: 'not a currency'}),
    );
    await renderApp({server, route: {name: 'Fees'}});

    await pressButton('Reload the app');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
    expect(await readStoredValues()).not.toContain('not a currency');
    consoleError.mockRestore();
  });
});
