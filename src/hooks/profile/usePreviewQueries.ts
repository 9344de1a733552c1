import {useQuery} from '@tanstack/react-query';

import {getDeletionPreview} from '../../services/account';
import {getRemovalPreview} from '../../services/family';
import {useClubScope, useUserId} from '../session/useClubScope';

// Refunds depend on the current time, so an earlier preview is never shown.
const UNCACHED = {gcTime: 0, staleTime: 0, meta: {isPersisted: false}};

export function useRemovalPreviewQuery(personId: string) {
  const {userId, clubId} = useClubScope();

  return useQuery({
    ...UNCACHED,
    // Outside the live topics, because a refetch after the removal would fail.
    queryKey: [userId, 'removalPreview', personId],
    queryFn: () => getRemovalPreview(clubId, personId),
  });
}

export function useDeletionPreviewQuery() {
  return useQuery({
    ...UNCACHED,
    queryKey: [useUserId(), 'deletionPreview'],
    queryFn: getDeletionPreview,
  });
}
