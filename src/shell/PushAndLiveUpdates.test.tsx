import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';

import {createInMemoryAdapters} from '../../dev/adapters/memory/createInMemoryAdapters';
import {createHome} from '../../dev/api/homeFixtures';
import {
  createPushMessage,
  createReminder,
} from '../../dev/api/notificationFixtures';
import {renderApp} from '../../dev/testing/renderApp';
import {queryClient} from '../services/cache/queryClient';
import {endSession} from '../services/http/session';
import {selectClub} from '../store/clubStore';
import {setLanguage} from '../store/settingsStore';

describe('push messages', () => {
  test('registers the device with every preference on', async () => {
    const {adapters} = await renderApp();

    await waitFor(() =>
      expect(adapters.pushChannel.registration).toMatchObject({
        platform: 'ios',
        prefs: {bookings: true, events: true, news: true},
      }),
    );
  });

  test('names the Android channels in the language of the app', async () => {
    const {adapters} = await renderApp();

    await act(async () => setLanguage('de'));

    expect(adapters.localNotifications.channelNames).toEqual({
      booking: 'Buchungen',
      event: 'Termine',
      news: 'News',
    });
  });

  test('displays a message that was queued while the app was closed', async () => {
    const adapters = createInMemoryAdapters();
    adapters.pushChannel.queueMessage(createPushMessage({id: 'a'}));

    await renderApp({adapters});

    await waitFor(() =>
      expect(adapters.localNotifications.displayedMessages).toMatchObject([
        {id: 'a'},
      ]),
    );
  });

  test('shows an incoming message as a banner when the permission is denied', async () => {
    const {adapters} = await renderApp();
    adapters.localNotifications.permission = 'denied';

    adapters.pushChannel.emitMessage(
      createPushMessage({title: 'Court closed'}),
    );

    expect(await screen.findByText('Court closed')).toBeOnTheScreen();
  });

  test('displays a queued message in a background refresh', async () => {
    const {adapters} = await renderApp();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    adapters.pushChannel.queueMessage(createPushMessage({id: 'a'}));

    await act(() => adapters.backgroundRefresh.task());

    expect(adapters.localNotifications.displayedMessages).toMatchObject([
      {id: 'a'},
    ]);
  });
});

describe('live updates', () => {
  async function renderConnectedApp() {
    const app = await renderApp();
    await screen.findByRole('tab', {name: 'Home'});
    const {sockets} = app.adapters.socketFactory;
    await act(async () => sockets[0].emitMessage({type: 'ready'}));
    return {...app, sockets};
  }

  /** Caches each path, sends `update`, and returns the paths that became stale. */
  async function listInvalidatedPaths(paths, update) {
    const {sockets} = await renderConnectedApp();
    const createKey = path => ['user-1', ...path.split('/'), 'cached'];
    paths.forEach(path => queryClient.setQueryData(createKey(path), {}));

    await act(async () =>
      sockets[0].emitMessage({
        type: 'update',
        club_id: 'club-1',
        date: null,
        ...update,
      }),
    );

    return paths.filter(
      path => queryClient.getQueryState(createKey(path)).isInvalidated,
    );
  }

  test('an availability update invalidates only its date', async () => {
    const paths = await listInvalidatedPaths(
      [
        'club-1/availability/2027-05-15',
        'club-1/availability/2027-05-16',
        'club-1/home',
      ],
      {topic: 'availability', date: '2027-05-15'},
    );

    expect(paths).toEqual(['club-1/availability/2027-05-15']);
  });

  test('a dues update also invalidates Home', async () => {
    const paths = await listInvalidatedPaths(
      ['club-1/dues', 'club-1/home', 'club-1/news'],
      {topic: 'dues'},
    );

    expect(paths).toEqual(['club-1/dues', 'club-1/home']);
  });

  test('a membership update invalidates every topic of its club', async () => {
    const paths = await listInvalidatedPaths(
      ['club-1/news', 'club-1/documents', 'club-2/news'],
      {topic: 'membership'},
    );

    expect(paths).toEqual(['club-1/news', 'club-1/documents']);
  });

  test('an update of another club invalidates the cache of that club', async () => {
    const paths = await listInvalidatedPaths(['club-1/dues', 'club-2/dues'], {
      topic: 'dues',
      club_id: 'club-2',
    });

    expect(paths).toEqual(['club-2/dues']);
  });

  test.each(['club-1', 'club-2'])(
    'a bookings update of %s schedules the new reminder',
    async clubId => {
      const {server, adapters, sockets} = await renderConnectedApp();
      await waitFor(() =>
        expect(server.listRequests('get', '/me/reminders')).toHaveLength(1),
      );
      server.setResponse('get', '/me/reminders', {
        items: [createReminder('reminder-1', '2099-05-15T14:00:00+02:00')],
      });

      sockets[0].emitMessage({
        type: 'update',
        topic: 'bookings',
        club_id: clubId,
      });

      await waitFor(() =>
        expect(adapters.localNotifications.reminders.has('reminder-1')).toBe(
          true,
        ),
      );
    },
  );

  test('refetches after a reconnect', async () => {
    const {server, sockets} = await renderConnectedApp();
    await act(async () => sockets[0].emitClose(1006));
    await waitFor(() => expect(sockets).toHaveLength(2));

    await act(async () => sockets[1].emitMessage({type: 'ready'}));

    await waitFor(() =>
      expect(
        server.listRequests('get', '/clubs/{club_id}/membership'),
      ).toHaveLength(2),
    );
  });

  test('follows the selected club', async () => {
    const {sockets} = await renderConnectedApp();

    await act(async () => selectClub('club-2'));
    await act(async () => sockets[1].emitOpen());

    expect(sockets).toMatchObject([
      {isClosed: true},
      {sentMessages: [{club_id: 'club-2'}]},
    ]);
  });

  test('a club that is selected again shows what changed meanwhile', async () => {
    const {server} = await renderConnectedApp();
    await screen.findByText('All read');
    await act(async () => selectClub('club-2'));
    await screen.findByText('All read');
    server.setResponse(
      'get',
      '/clubs/{club_id}/home',
      createHome({unread_count: 3}),
    );

    await act(async () => selectClub('club-1'));

    expect(await screen.findByText('3 unread')).toBeVisible();
  });

  test('closes the socket in the background and opens a new one in the foreground', async () => {
    const {sockets} = await renderConnectedApp();

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    expect(sockets).toMatchObject([{isClosed: true}, {isClosed: false}]);
  });

  test('closes the socket when the session ends', async () => {
    const {sockets} = await renderConnectedApp();

    await act(endSession);

    expect(sockets).toMatchObject([{isClosed: true}]);
  });
});
