import {queryOptions, useQuery} from '@tanstack/react-query';

import {getOwnMembership} from '../../services/memberships';
import {type ClubScope, useClubScope} from './useClubScope';
import {useRequiredValue} from './useRequiredValue';

export function createMembershipQuery({clubId, createQueryKey}: ClubScope) {
  return queryOptions({
    queryKey: createQueryKey('membership', 'own'),
    queryFn: () => getOwnMembership(clubId),
    meta: {storagePriority: 'high', staleOnErrorCode: 'membership_not_active'},
  });
}

/** `data` is null if the user has never applied to the selected club. */
export function useMembershipQuery() {
  return useQuery(createMembershipQuery(useClubScope()));
}

/** The user's own membership, on the screens behind the `member` gate. */
export function useMembership() {
  const {data} = useQuery({
    ...createMembershipQuery(useClubScope()),
    refetchOnMount: false,
  });
  return useRequiredValue(data, 'membership');
}
