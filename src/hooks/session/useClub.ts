import {queryOptions, useQuery} from '@tanstack/react-query';

import {PUBLIC_SCOPE} from '../../services/cache/queryClient';
import {getClub} from '../../services/clubs';
import {useClubId} from './useClubScope';
import {useRequiredValue} from './useRequiredValue';

export function createClubQuery(clubId: string) {
  return queryOptions({
    queryKey: [PUBLIC_SCOPE, 'club', clubId],
    queryFn: () => getClub(clubId),
    meta: {storagePriority: 'high', staleOnErrorCode: 'club_inactive'},
  });
}

export function useClubQuery() {
  return useQuery(createClubQuery(useClubId()));
}

/** The selected club, which the navigation gate has loaded before any signed-in screen. */
export function useClub() {
  const {data} = useQuery({
    ...createClubQuery(useClubId()),
    refetchOnMount: false,
  });
  return useRequiredValue(data, 'club');
}
