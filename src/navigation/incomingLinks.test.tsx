import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createInMemoryAdapters} from '../../dev/adapters/memory/createInMemoryAdapters';
import {SESSION} from '../../dev/api/accountFixtures';
import {createDuePage} from '../../dev/api/paymentFixtures';
import {pressButton} from '../../dev/testing/interactions';
import {renderApp} from '../../dev/testing/renderApp';
import {endSession, saveSession} from '../services/http/session';
import {selectClub, useClubStore} from '../store/clubStore';
import {getLinkAction, getPushAction} from './linking';
import {navigationRef} from './navigationRef';

const NEWS_TARGET = {kind: 'news', refId: 'post-1', clubId: 'club-1'};
const NEWS_ROUTE = {name: 'NewsDetail', params: {postId: 'post-1'}};

async function expectRouteAboveTabs(route) {
  await waitFor(() =>
    expect(navigationRef.getRootState().routes).toMatchObject([
      {name: 'Tabs'},
      route,
    ]),
  );
}

function emitUrl(url) {
  jest
    .mocked(Linking.addEventListener)
    .mock.calls.forEach(([, listener]) => listener({url}));
}

async function showRecoveryScreen(server) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  server.setResponse(
    'get',
    '/clubs/{club_id}/dues',
    createDuePage([], {currency: 'not a currency'}),
  );
  await act(async () => navigationRef.navigate('Fees'));
  await screen.findByRole('button', {name: 'Reload the app'});
  consoleError.mockRestore();
}

async function expectOnlyTabs() {
  await screen.findByRole('tab', {name: 'Home'});
  expect(navigationRef.getRootState().routes).toMatchObject([{name: 'Tabs'}]);
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockClear();
});

describe('a tapped notification', () => {
  test.each([
    [{kind: 'booking'}, {name: 'BookingDetail', params: {bookingId: 'id-1'}}],
    [{kind: 'event'}, {name: 'EventDetail', params: {eventId: 'id-1'}}],
    [{kind: 'news'}, {name: 'NewsDetail', params: {postId: 'id-1'}}],
  ])('with %j opens its item', async (target, route) => {
    const {adapters} = await renderApp();

    await act(async () =>
      adapters.localNotifications.pressNotification({
        refId: 'id-1',
        clubId: 'club-1',
        ...target,
      }),
    );

    await expectRouteAboveTabs(route);
  });

  test('of a slot alert names the resource, the club day and the slot', () => {
    const action = getPushAction({
      kind: 'booking',
      refId: 'court-1',
      clubId: 'club-1',
      slotStart: '2027-05-15T00:00:00+02:00',
    });

    expect(action.payload).toEqual({
      name: 'ResourceDay',
      params: {
        resourceId: 'court-1',
        date: '2027-05-15',
        start: '2027-05-15T00:00:00+02:00',
      },
    });
  });

  test('does not open its item a second time', async () => {
    const {adapters} = await renderApp({route: NEWS_ROUTE});

    await act(async () =>
      adapters.localNotifications.pressNotification(NEWS_TARGET),
    );

    expect(navigationRef.getRootState().routes).toMatchObject([
      {name: 'Tabs'},
      NEWS_ROUTE,
    ]);
  });

  test('switches club and opens the item on a cold start', async () => {
    const adapters = createInMemoryAdapters();
    adapters.localNotifications.initialTarget = {
      ...NEWS_TARGET,
      clubId: 'club-2',
    };

    await renderApp({adapters, clubId: 'club-1'});

    await expectRouteAboveTabs(NEWS_ROUTE);
    expect(useClubStore.getState().clubId).toBe('club-2');
  });

  test('that started the app is not opened again by a reload', async () => {
    const adapters = createInMemoryAdapters();
    adapters.localNotifications.getInitialTarget = async () => NEWS_TARGET;
    const {server} = await renderApp({adapters});
    await expectRouteAboveTabs(NEWS_ROUTE);
    await showRecoveryScreen(server);

    await pressButton('Reload the app');

    await expectOnlyTabs();
  });

  test('opens the item of another club whose data is cached', async () => {
    const {adapters} = await renderApp({clubId: 'club-1'});
    await screen.findByRole('tab', {name: 'Home'});
    await act(async () => selectClub('club-2'));
    await screen.findByRole('tab', {name: 'Home'});

    await act(async () =>
      adapters.localNotifications.pressNotification({
        ...NEWS_TARGET,
        clubId: 'club-1',
      }),
    );

    await expectRouteAboveTabs(NEWS_ROUTE);
  });
});

describe('a deep link', () => {
  test('opens its screen on a cold start', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue('pennant://news/post-1');

    await renderApp();

    await expectRouteAboveTabs(NEWS_ROUTE);
  });

  test('waits for the sign-in', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue('pennant://news/post-1');
    await renderApp({session: null});

    await act(() => saveSession(SESSION));

    await expectRouteAboveTabs(NEWS_ROUTE);
  });

  test('that started the app is not opened again by a reload', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue('pennant://news/post-1');
    const {server} = await renderApp();
    await expectRouteAboveTabs(NEWS_ROUTE);
    await showRecoveryScreen(server);

    await pressButton('Reload the app');

    await expectOnlyTabs();
  });

  test('that started the app is not opened again by a new sign-in', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue('pennant://news/post-1');
    await renderApp();
    await expectRouteAboveTabs(NEWS_ROUTE);
    await act(() => endSession());

    await act(() => saveSession(SESSION));

    await expectOnlyTabs();
  });

  test('opens if it arrives while the session is being restored', async () => {
    const adapters = createInMemoryAdapters();
    const {credentialStore} = adapters;
    jest.spyOn(credentialStore, 'getItem').mockImplementationOnce(async key => {
      emitUrl('pennant://news/post-1');
      return credentialStore.getItem(key);
    });

    await renderApp({adapters});

    await expectRouteAboveTabs(NEWS_ROUTE);
  });

  test('that waits for the sign-in survives a URL that names no screen', async () => {
    await renderApp({session: null});
    await act(async () => emitUrl('pennant://news/post-1'));
    await act(async () => emitUrl('pennant://stripe-redirect'));

    await act(() => saveSession(SESSION));

    await expectRouteAboveTabs(NEWS_ROUTE);
  });

  test('to a tab closes the screens above the tabs', async () => {
    await renderApp({route: {name: 'NotificationSettings'}});

    await act(async () => emitUrl('pennant://profile'));

    expect(navigationRef.getRootState().routes).toHaveLength(1);
    expect(navigationRef.getCurrentRoute().name).toBe('Profile');
  });

  test.each([
    'pennant://stripe-redirect?payment_intent=pi_1',
    'pennant://news/..',
    'pennant://news/%zz',
    'https://example.org/news',
  ])('%s is ignored', url => {
    expect(getLinkAction(url)).toBeUndefined();
  });
});
