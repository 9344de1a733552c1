import type {RemoteFile} from './files';
import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type ClubDocument = Schemas['DocumentResponse'];

export async function listDocuments(clubId: string): Promise<ClubDocument[]> {
  const {items} = await api.get('/clubs/{club_id}/documents', {
    path: {club_id: clubId},
  });
  return items;
}

export function describeDocumentFile(clubDocument: ClubDocument): RemoteFile {
  return {
    category: 'documents',
    id: clubDocument.id,
    version: clubDocument.updated_at,
    name: clubDocument.file_name,
    mimeType: clubDocument.mime,
    path: clubDocument.file_url,
  };
}
