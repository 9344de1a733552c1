import {getErrorCode} from './ApiError';
import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type Membership = Schemas['MembershipResponse'];
export type PlanSelection = Schemas['PlanSelection'];

const CHANGE_REQUEST_PATH =
  '/clubs/{club_id}/memberships/{membership_id}/change-request';
const TERMINATION_PATH =
  '/clubs/{club_id}/memberships/{membership_id}/termination';

/** Resolves with null if the user has never applied to the club. */
export async function getOwnMembership(
  clubId: string,
): Promise<Membership | null> {
  try {
    return await api.get('/clubs/{club_id}/membership', {
      path: {club_id: clubId},
    });
  } catch (error) {
    if (getErrorCode(error) === 'membership_not_found') {
      return null;
    }
    throw error;
  }
}

export function sendApplication(
  clubId: string,
  body: PlanSelection,
): Promise<Membership> {
  return api.post('/clubs/{club_id}/membership', {
    path: {club_id: clubId},
    body,
  });
}

export function requestChange(
  clubId: string,
  membershipId: string,
  body: PlanSelection,
): Promise<void> {
  return api.put(CHANGE_REQUEST_PATH, {
    path: {club_id: clubId, membership_id: membershipId},
    body,
  });
}

export function withdrawChangeRequest(
  clubId: string,
  membershipId: string,
): Promise<void> {
  return api.delete(CHANGE_REQUEST_PATH, {
    path: {club_id: clubId, membership_id: membershipId},
  });
}

export function requestTermination(
  clubId: string,
  membershipId: string,
): Promise<void> {
  return api.put(TERMINATION_PATH, {
    path: {club_id: clubId, membership_id: membershipId},
  });
}

export function withdrawTermination(
  clubId: string,
  membershipId: string,
): Promise<void> {
  return api.delete(TERMINATION_PATH, {
    path: {club_id: clubId, membership_id: membershipId},
  });
}
