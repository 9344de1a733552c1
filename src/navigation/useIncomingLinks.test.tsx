import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createInMemoryAdapters} from '../../dev/adapters/memory/createInMemoryAdapters';
import {SESSION} from '../../dev/api/accountFixtures';
import {renderApp} from '../../dev/testing/renderApp';
import {saveSession} from '../services/http/session';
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
      .mockResolvedValueOnce('pennant://news/post-1');

    await renderApp();

    await expectRouteAboveTabs(NEWS_ROUTE);
  });

  test('waits for the sign-in', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('pennant://news/post-1');
    await renderApp({session: null});

    await act(() => saveSession(SESSION));

    await expectRouteAboveTabs(NEWS_ROUTE);
  });

  test('to a tab closes the screens above the tabs', async () => {
    const {mock} = jest.mocked(Linking.addEventListener).mockClear();
    await renderApp({route: {name: 'NotificationSettings'}});

    await act(async () =>
      mock.calls.forEach(([, listener]) =>
        listener({url: 'pennant://profile'}),
      ),
    );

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
