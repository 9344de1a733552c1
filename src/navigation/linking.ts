import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';

import type {PushTarget} from '../adapters/PushChannel';
import {getDatePart} from '../formatters/calendarDates';
import type {RootParamList} from './types';

const URL_PREFIX = 'pennant://';

const linkingConfig: LinkingOptions<RootParamList>['config'] = {
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Bookings: 'bookings',
        News: 'news',
        Club: 'club',
        Profile: 'profile',
      },
    },
    BookingDetail: 'bookings/:bookingId',
    MyBookings: 'my-bookings',
    NewsDetail: 'news/:postId',
    EventDetail: 'events/:eventId',
    DocumentViewer: 'documents/:documentId',
    Fees: 'fees',
    MembershipCard: 'card',
    NotificationSettings: 'notifications',
  },
};

// Ids end up in API paths, and a query string would become route params.
const PATH_PATTERN = /^[\w/-]+$/;

/** Undefined if `url` names no screen, like the URL that Stripe returns through. */
export function getLinkAction(url: string): NavigationAction | undefined {
  const [path] = url.slice(URL_PREFIX.length).split('?');
  if (!url.startsWith(URL_PREFIX) || !PATH_PATTERN.test(path)) {
    return undefined;
  }
  const state = getStateFromPath(path, linkingConfig);
  return state && getActionFromState(state, linkingConfig);
}

export function getPushAction({
  kind,
  refId,
  slotStart,
}: PushTarget): NavigationAction {
  if (slotStart !== undefined) {
    return StackActions.push('ResourceDay', {
      resourceId: refId,
      date: getDatePart(slotStart),
      start: slotStart,
    });
  }
  switch (kind) {
    case 'booking':
      return StackActions.push('BookingDetail', {bookingId: refId});
    case 'event':
      return StackActions.push('EventDetail', {eventId: refId});
    case 'news':
      return StackActions.push('NewsDetail', {postId: refId});
  }
}
