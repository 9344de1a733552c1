import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  acceptInvitation,
  revokeInvitation,
  sendInvitation,
} from '../../services/family';
import {useRefreshMemberships} from '../membership/useRefreshMemberships';
import {useClubId, useClubScope} from '../session/useClubScope';
import {createMembershipQuery} from '../session/useMembership';

export function useSendInvitation(personId: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: (values: {email: string}) =>
      sendInvitation(clubId, personId, values),
    onSuccess: useRefreshMemberships(),
  });
}

export function useRevokeInvitation(personId: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: () => revokeInvitation(clubId, personId),
    onSuccess: useRefreshMemberships(),
  });
}

export function useAcceptInvitation() {
  const queryClient = useQueryClient();
  const scope = useClubScope();

  return useMutation({
    mutationFn: (values: {code: string}) =>
      acceptInvitation(scope.clubId, values),
    onSuccess: membership => {
      queryClient.setQueryData(
        createMembershipQuery(scope).queryKey,
        membership,
      );
      void queryClient.invalidateQueries({queryKey: [scope.userId]});
    },
  });
}
