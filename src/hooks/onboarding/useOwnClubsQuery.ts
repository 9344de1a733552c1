import {useQuery} from '@tanstack/react-query';

import {listOwnClubs} from '../../services/clubs';
import {useUserId} from '../session/useClubScope';

export function useOwnClubsQuery() {
  // An application or an accepted invitation may just have added a club.
  return useQuery({
    queryKey: [useUserId(), 'clubs'],
    queryFn: listOwnClubs,
    staleTime: 0,
  });
}
