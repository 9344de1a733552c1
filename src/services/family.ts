import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type Dependant = Schemas['DependantResponse'];
export type DependantDetails = Schemas['DependantRequest'];
export type EndingPreview = Schemas['EndingPreview'];

export async function listDependants(clubId: string): Promise<Dependant[]> {
  const {items} = await api.get('/clubs/{club_id}/dependants', {
    path: {club_id: clubId},
  });
  return items;
}

export function addDependant(
  clubId: string,
  body: DependantDetails,
): Promise<Dependant> {
  return api.post('/clubs/{club_id}/dependants', {
    path: {club_id: clubId},
    body,
  });
}

export function updateDependant(
  clubId: string,
  personId: string,
  body: DependantDetails,
): Promise<Dependant> {
  return api.put('/clubs/{club_id}/dependants/{person_id}', {
    path: {club_id: clubId, person_id: personId},
    body,
  });
}

export function getRemovalPreview(
  clubId: string,
  personId: string,
): Promise<EndingPreview> {
  return api.get('/clubs/{club_id}/dependants/{person_id}/removal-preview', {
    path: {club_id: clubId, person_id: personId},
  });
}

export function removeDependant(
  clubId: string,
  personId: string,
): Promise<void> {
  return api.delete('/clubs/{club_id}/dependants/{person_id}', {
    path: {club_id: clubId, person_id: personId},
  });
}

export function sendInvitation(
  clubId: string,
  personId: string,
  body: Schemas['InvitationRequest'],
): Promise<void> {
  return api.put('/clubs/{club_id}/dependants/{person_id}/invitation', {
    path: {club_id: clubId, person_id: personId},
    body,
  });
}

export function revokeInvitation(
  clubId: string,
  personId: string,
): Promise<void> {
  return api.delete('/clubs/{club_id}/dependants/{person_id}/invitation', {
    path: {club_id: clubId, person_id: personId},
  });
}

export function acceptInvitation(
  clubId: string,
  body: Schemas['InvitationAcceptRequest'],
): Promise<Schemas['MembershipResponse']> {
  return api.post('/clubs/{club_id}/invitation/accept', {
    path: {club_id: clubId},
    body,
  });
}
