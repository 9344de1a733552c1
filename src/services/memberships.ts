import {api} from './api';
import type {Schemas} from './apiTypes';

export type Membership = Schemas['MembershipResponse'];
export type PlanSelection = Schemas['PlanSelection'];

const CHANGE_REQUEST_PATH =
  '/clubs/{club_id}/memberships/{membership_id}/change-request';
const TERMINATION_PATH =
  '/clubs/{club_id}/memberships/{membership_id}/termination';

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
