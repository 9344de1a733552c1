import {useMutation, useQuery} from '@tanstack/react-query';

import {
  addDependant,
  type DependantDetails,
  listDependants,
  removeDependant,
  updateDependant,
} from '../../services/family';
import {useRefreshMemberships} from '../membership/useRefreshMemberships';
import {useClubId, useClubScope} from '../session/useClubScope';

export function useDependantsQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('membership', 'dependants'),
    queryFn: () => listDependants(clubId),
  });
}

/** Adds a dependant unless `personId` is given. */
export function useSaveDependant(personId?: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: (details: DependantDetails) =>
      personId === undefined
        ? addDependant(clubId, details)
        : updateDependant(clubId, personId, details),
    onSuccess: useRefreshMemberships(),
  });
}

export function useRemoveDependant() {
  const clubId = useClubId();
  const refreshMemberships = useRefreshMemberships();

  return useMutation({
    mutationFn: (personId: string) => removeDependant(clubId, personId),
    // Not awaited: the refetch unmounts the caller, whose callback must run first.
    onSuccess: () => {
      void refreshMemberships();
    },
  });
}
