import {api} from './api';
import type {Schemas} from './apiTypes';
import type {RemoteFile} from './files';

export type ClubDocument = Schemas['DocumentResponse'];

export async function listDocuments(clubId: string): Promise<ClubDocument[]> {
  const {items} = await api.get('/clubs/{club_id}/documents', {
    path: {club_id: clubId},
  });
  return items;
}

export function describeDocumentFile(clubDocument: ClubDocument): RemoteFile {
  return {
    id: clubDocument.id,
    version: clubDocument.updated_at,
    name: clubDocument.file_name,
    mimeType: clubDocument.mime,
    path: clubDocument.file_url,
  };
}
