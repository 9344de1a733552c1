import {api} from './http/api';
import type {RequestOptions, Schemas} from './http/apiTypes';

export type ClubDeletionPreview = Schemas['ClubDeletionPreview'];
export type CurrentUser = Schemas['UserResponse'];

export function getCurrentUser(): Promise<CurrentUser> {
  return api.get('/me');
}

export function updateCurrentUser(
  body: RequestOptions<'patch', '/me'>['body'],
): Promise<CurrentUser> {
  return api.patch('/me', {body});
}

export function getAccountExport(): Promise<Schemas['AccountExport']> {
  return api.get('/me/export');
}

export async function getDeletionPreview(): Promise<ClubDeletionPreview[]> {
  const {items} = await api.get('/me/deletion-preview');
  return items;
}

export function deleteAccount(): Promise<void> {
  return api.delete('/me');
}
