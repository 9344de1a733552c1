import {api} from './api';
import type {Schemas} from './apiTypes';

export type ClubDeletionPreview = Schemas['ClubDeletionPreview'];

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
