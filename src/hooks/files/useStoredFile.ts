import {type QueryKey, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {FileDescriptor, FileScope} from '../../adapters/FileStore';
import {loadFile, type RemoteFile} from '../../services/files';
import {useClubScope} from '../session/useClubScope';

const FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  refetchOnWindowFocus: false,
  // A file's URI changes when iOS updates the app.
  meta: {isPersisted: false},
};

function createFileKey(
  {userId, clubId}: FileScope,
  {id, version}: FileDescriptor,
  property: 'content' | 'isStored',
): QueryKey {
  return [userId, clubId, 'files', id, version, property];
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
