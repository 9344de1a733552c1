import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {getCurrentUser, updateCurrentUser} from '../../services/account';
import {useUserId} from './useClubScope';

export function createCurrentUserQuery(userId: string) {
  return queryOptions({queryKey: [userId, 'me'], queryFn: getCurrentUser});
}

export function useCurrentUserQuery() {
  return useQuery(createCurrentUserQuery(useUserId()));
}

export function useUpdateCurrentUser() {
  const queryClient = useQueryClient();
  const {queryKey} = createCurrentUserQuery(useUserId());

  return useMutation({
    mutationFn: updateCurrentUser,
    onSuccess: user => queryClient.setQueryData(queryKey, user),
  });
}
