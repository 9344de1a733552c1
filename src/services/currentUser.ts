import {api} from './api';
import {getErrorCode} from './ApiError';
import type {RequestOptions, ResponseBody} from './apiTypes';

export type CurrentUser = ResponseBody<'get', '/me'>;
export type OwnMembership = ResponseBody<'get', '/clubs/{club_id}/membership'>;

export type Application = RequestOptions<
  'post',
  '/clubs/{club_id}/membership'
>['body'];

export function getCurrentUser(): Promise<CurrentUser> {
  return api.get('/me');
}

export function updateCurrentUser(
  body: RequestOptions<'patch', '/me'>['body'],
): Promise<CurrentUser> {
  return api.patch('/me', {body});
}

/** Resolves with null if the user has never applied to the club. */
export async function getOwnMembership(
  clubId: string,
): Promise<OwnMembership | null> {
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
  body: Application,
): Promise<OwnMembership> {
  return api.post('/clubs/{club_id}/membership', {
    path: {club_id: clubId},
    body,
  });
}
