import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {Linking} from 'react-native';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {DevicePlatform} from '../../adapters/DeviceInfo';
import {
  createCalendarFeedUrl,
  getCalendarFeedUrl,
  renewCalendarFeedUrl,
  revokeCalendarFeedUrl,
} from '../../services/calendarFeed';
import {type ClubScope, useClubScope} from '../session/useClubScope';

const GOOGLE_SUBSCRIPTION_URL =
  'https://calendar.google.com/calendar/render?cid=';

function createFeedUrlQuery({clubId, createQueryKey}: ClubScope) {
  return queryOptions({
    queryKey: createQueryKey('membership', 'calendarFeed'),
    queryFn: () => getCalendarFeedUrl(clubId),
    // The URL is a credential, and the persisted cache is not encrypted.
    meta: {isPersisted: false},
  });
}

async function openSubscription(
  feedUrl: string,
  platform: DevicePlatform,
): Promise<void> {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  try {
    await Linking.openURL(webcalUrl);
  } catch (error) {
    if (platform !== 'android') {
      throw error;
    }
    // Google Calendar's app does not handle webcal:; only its website adds subscriptions.
    await Linking.openURL(
      GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl),
    );
  }
}

function useFeedMutation(
  mutateFeed: (clubId: string) => Promise<void>,
  onSuccess?: () => void,
) {
  const queryClient = useQueryClient();
  const scope = useClubScope();

  return useMutation({
    mutationFn: () => mutateFeed(scope.clubId),
    onSuccess,
    onSettled: () => queryClient.invalidateQueries(createFeedUrlQuery(scope)),
  });
}

export function useCalendarFeedUrlQuery() {
  return useQuery(createFeedUrlQuery(useClubScope()));
}

export function useSubscribeToCalendarFeed() {
  const {deviceInfo} = useAdapters();
  return useFeedMutation(async clubId =>
    openSubscription(await createCalendarFeedUrl(clubId), deviceInfo.platform),
  );
}

export function useShareCalendarFeed() {
  const {sharing} = useAdapters();
  return useFeedMutation(async clubId =>
    sharing.shareText(await createCalendarFeedUrl(clubId)),
  );
}

export type FeedAction = 'renew' | 'revoke';

export function useCalendarFeedAction(
  action: FeedAction,
  onSuccess: () => void,
) {
  return useFeedMutation(
    action === 'renew' ? renewCalendarFeedUrl : revokeCalendarFeedUrl,
    onSuccess,
  );
}
