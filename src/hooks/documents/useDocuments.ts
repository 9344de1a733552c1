import {useQuery} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {StoredFile} from '../../adapters/FileStore';
import {getErrorCode} from '../../services/ApiError';
import {
  type ClubDocument,
  describeDocumentFile,
  listDocuments,
} from '../../services/documents';
import {
  useIsFileStored,
  usePruneFiles,
  useStoredFile,
} from '../files/useStoredFile';
import {useClubScope} from '../session/useClubScope';

/** Each response is the complete list, so the files of all other documents are deleted. */
export function useDocumentsQuery() {
  const {clubId, createQueryKey} = useClubScope();
  const pruneFiles = usePruneFiles('documents');
  // The next response repeats a failed deletion.
  const retainFiles = (documents: ClubDocument[]) =>
    pruneFiles(documents.map(({id}) => id)).catch(() => undefined);

  return useQuery({
    queryKey: createQueryKey('documents'),
    queryFn: async () => {
      try {
        const documents = await listDocuments(clubId);
        await retainFiles(documents);
        return documents;
      } catch (error) {
        if (getErrorCode(error) === 'membership_not_active') {
          await retainFiles([]);
        }
        throw error;
      }
    },
  });
}

/** Downloads the document's current version unless it is stored. */
export function useDocumentFile(clubDocument: ClubDocument) {
  return useStoredFile(describeDocumentFile(clubDocument));
}

/** Downloads only when `startDownload` is called. */
export function useDocumentDownload(clubDocument: ClubDocument) {
  const remoteFile = describeDocumentFile(clubDocument);
  const isStored = useIsFileStored(remoteFile);
  const {refetch, isFetching, progress} = useStoredFile(remoteFile, {
    enabled: false,
  });

  return {
    startDownload: refetch,
    isDownloading: isFetching,
    isStored,
    progress,
  };
}

export function useFileText(file: StoredFile) {
  const {fileStore} = useAdapters();
  const {createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('documents', 'text', file.uri),
    queryFn: () => fileStore.readTextFile(file),
    gcTime: 0,
    meta: {isPersisted: false},
  });
}
