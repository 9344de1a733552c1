import {type QueryKey, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {
  FileCategory,
  FileDescriptor,
  FileScope,
} from '../../adapters/FileStore';
import {loadFile, type RemoteFile} from '../../services/files';
import {useClubScope} from '../session/useClubScope';

const FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  refetchOnWindowFocus: false,
  // A file's URI changes when iOS updates the app.
  meta: {isPersisted: false},
};

function createCategoryKey(
  {userId, clubId}: FileScope,
  category: FileCategory,
): QueryKey {
  return [userId, clubId, 'files', category];
}

function createFileKey(
  scope: FileScope,
  {category, id, version}: FileDescriptor,
  property: 'content' | 'isStored',
): QueryKey {
  return [...createCategoryKey(scope, category), id, version, property];
}

/** The query for a file on disk, with its download `progress` from 0 to 1. */
export function useStoredFile(
  remoteFile: RemoteFile,
  {enabled}: {enabled?: boolean} = {},
) {
  const {fileStore} = useAdapters();
  const queryClient = useQueryClient();
  const scope = useClubScope();
  const [progress, setProgress] = useState(0);

  const query = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: createFileKey(scope, remoteFile, 'content'),
    queryFn: async () => {
      const file = await loadFile(fileStore, scope, remoteFile, setProgress);
      void queryClient.invalidateQueries({
        queryKey: createFileKey(scope, remoteFile, 'isStored'),
      });
      return file;
    },
    enabled,
    // Offline, the result may have been an older version.
    refetchOnReconnect: 'always',
  });

  return {...query, progress};
}

/** True if a version of the file opens offline. */
export function useIsFileStored(descriptor: FileDescriptor): boolean {
  const {fileStore} = useAdapters();
  const scope = useClubScope();

  const {data = false} = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: createFileKey(scope, descriptor, 'isStored'),
    queryFn: async () => (await fileStore.findFile(scope, descriptor)) !== null,
  });
  return data;
}

/** Returns a function that deletes the club's files of `category`, except `retainedIds`. */
export function usePruneFiles(category: FileCategory) {
  const {fileStore} = useAdapters();
  const queryClient = useQueryClient();
  const scope = useClubScope();
  const categoryKey = createCategoryKey(scope, category);

  return async (retainedIds: string[]): Promise<void> => {
    await fileStore.pruneFiles(scope, category, retainedIds);
    queryClient.removeQueries({
      queryKey: categoryKey,
      predicate: ({queryKey}) =>
        !retainedIds.includes(String(queryKey[categoryKey.length])),
    });
  };
}
