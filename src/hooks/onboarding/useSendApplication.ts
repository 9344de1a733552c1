import {useMutation, useQueryClient} from '@tanstack/react-query';

import {type PlanSelection, sendApplication} from '../../services/memberships';
import {setOnboardingStep} from '../../store/sessionStore';
import {useClubScope} from '../session/useClubScope';
import {useCurrentUserQuery} from '../session/useCurrentUser';
import {useInvalidateTopics} from '../session/useInvalidateTopics';
import {createMembershipQuery} from '../session/useMembership';

export function useSendApplication() {
  const queryClient = useQueryClient();
  const scope = useClubScope();
  const invalidateTopics = useInvalidateTopics();
  const {data: user} = useCurrentUserQuery();

  return useMutation({
    mutationFn: (selection: PlanSelection) =>
      sendApplication(scope.clubId, selection),
    onSuccess: membership => {
      if (user?.is_email_verified === false) {
        setOnboardingStep('confirmEmail');
      }
      queryClient.setQueryData(
        createMembershipQuery(scope).queryKey,
        membership,
      );
    },
    // Also after an error: an earlier attempt may have succeeded without a response.
    onSettled: () => {
      void invalidateTopics('membership', 'home');
    },
  });
}
