import {useMutation} from '@tanstack/react-query';

import {
  type PlanSelection,
  requestChange,
  requestTermination,
  withdrawChangeRequest,
  withdrawTermination,
} from '../../services/memberships';
import {useClubId} from '../session/useClubScope';
import {useRefreshMemberships} from './useRefreshMemberships';

export function useRequestChange(membershipId: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: (selection: PlanSelection) =>
      requestChange(clubId, membershipId, selection),
    onSuccess: useRefreshMemberships(),
  });
}

export function useWithdrawChangeRequest(membershipId: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: () => withdrawChangeRequest(clubId, membershipId),
    onSuccess: useRefreshMemberships(),
  });
}

export function useRequestTermination(membershipId: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: () => requestTermination(clubId, membershipId),
    onSuccess: useRefreshMemberships(),
  });
}

export function useWithdrawTermination(membershipId: string) {
  const clubId = useClubId();

  return useMutation({
    mutationFn: () => withdrawTermination(clubId, membershipId),
    onSuccess: useRefreshMemberships(),
  });
}
