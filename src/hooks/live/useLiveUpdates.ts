import {
  focusManager,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';

import {useAdapters} from '../../adapters/AdaptersContext';
import {RefetchScheduler} from '../../services/cache/RefetchScheduler';
import {
  LiveConnection,
  type LiveUpdate,
} from '../../services/push/liveConnection';
import {useConnectionStore} from '../../store/connectionStore';
import {useLiveStore} from '../../store/liveStore';
import {createClubQuery} from '../session/useClub';
import {
  type ClubScope,
  createClubScope,
  useClubScope,
} from '../session/useClubScope';
import {useMembershipQuery} from '../session/useMembership';
import {applyTakenSlot} from './applyTakenSlot';

function listAllKeys({userId, clubId}: ClubScope): QueryKey[] {
  return [[userId, clubId], createClubQuery(clubId).queryKey];
}

function listAffectedKeys(
  scope: ClubScope,
  {topic, date}: LiveUpdate,
): QueryKey[] {
  switch (topic) {
    case 'availability':
      return [
        date ? scope.createQueryKey(topic, date) : scope.createQueryKey(topic),
      ];
    case 'documents':
      return [scope.createQueryKey(topic)];
    // Status and sections decide what the member sees in every other topic.
    case 'membership':
      return listAllKeys(scope);
    default:
      return [scope.createQueryKey(topic), scope.createQueryKey('home')];
  }
}

function listKeysToRefetch(
  selectedScope: ClubScope,
  update: LiveUpdate,
): QueryKey[] {
  if (update.club_id === selectedScope.clubId) {
    return listAffectedKeys(selectedScope, update);
  }
  // A user also gets their own updates from other clubs, and the reminders span all of them.
  return [
    ...listAffectedKeys(
      createClubScope(selectedScope.userId, update.club_id),
      update,
    ),
    selectedScope.createQueryKey('bookings', 'reminders'),
  ];
}

/** Keeps the selected club's WebSocket open while the app is in the foreground. */
export function useLiveUpdates(): void {
  const {socketFactory} = useAdapters();
  const queryClient = useQueryClient();
  const scope = useClubScope();
  // The server checks the membership once per connection, so an application needs a new one.
  const clubId = useMembershipQuery().data === null ? null : scope.clubId;
  const isDeviceOnline = useConnectionStore(state => state.isDeviceOnline);
  const isFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isDeviceOnline || !isFocused) {
      return undefined;
    }
    const scheduler = new RefetchScheduler(queryClient);
    const refetchKeys = (queryKeys: QueryKey[]) =>
      queryKeys.forEach(queryKey => scheduler.scheduleRefetch(queryKey));

    const connection = new LiveConnection({
      socketFactory,
      clubId,
      onStateChange: isLive => useLiveStore.setState({isLive}),
      onUpdate: update => {
        if (!applyTakenSlot(queryClient, scope.userId, update)) {
          refetchKeys(listKeysToRefetch(scope, update));
        }
      },
      onReconnect: () => refetchKeys(listAllKeys(scope)),
    });
    connection.connect();

    return () => {
      connection.close();
      scheduler.cancelAll();
      // The club's updates are missed from now on.
      void queryClient.invalidateQueries({
        queryKey: [scope.userId, scope.clubId],
        refetchType: 'none',
      });
    };
  }, [socketFactory, queryClient, scope, clubId, isDeviceOnline, isFocused]);
}
