import {useQueries} from '@tanstack/react-query';

import {useClubStore} from '../../store/clubStore';
import {useSessionStore} from '../../store/sessionStore';
import {createClubQuery} from './useClub';
import {createClubScope} from './useClubScope';
import {createMembershipQuery} from './useMembership';

/** Selects the set of screens that the root navigator offers. */
export type NavigationGate =
  | 'clubPicker'
  | 'signIn'
  | 'newPassword'
  | 'loading'
  | 'clubDeactivated'
  | 'application'
  | 'confirmEmail'
  | 'member';

export function useNavigationGate(): NavigationGate {
  const userId = useSessionStore(state => state.session?.userId);
  const onboardingStep = useSessionStore(state => state.onboardingStep);
  const clubId = useClubStore(state => state.clubId);

  // Unlike useQuery, useQueries accepts the absence of a scope.
  const scopes = userId && clubId ? [createClubScope(userId, clubId)] : [];
  const [club] = useQueries({
    queries: scopes.map(scope => createClubQuery(scope.clubId)),
  });
  const [membership] = useQueries({queries: scopes.map(createMembershipQuery)});

  if (scopes.length === 0) {
    return clubId === null ? 'clubPicker' : 'signIn';
  }
  if (onboardingStep !== null) {
    return onboardingStep;
  }
  if (club.data?.active === false) {
    return 'clubDeactivated';
  }
  if (club.data === undefined || membership.data === undefined) {
    return 'loading';
  }
  return membership.data === null ? 'application' : 'member';
}
