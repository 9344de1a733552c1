import {queryOptions, useQuery} from '@tanstack/react-query';

import {getHome} from '../../services/home';
import {type ClubScope, useClubScope} from '../session/useClubScope';

export function createHomeQuery({clubId, createQueryKey}: ClubScope) {
  return queryOptions({
    queryKey: createQueryKey('home'),
    queryFn: () => getHome(clubId),
  });
}

export function useHomeQuery() {
  return useQuery(createHomeQuery(useClubScope()));
}
