import {
  DownloadError,
  type FileDescriptor,
  type FileScope,
  type FileStore,
  type StoredFile,
} from '../adapters/FileStore';
import {ApiError, NetworkError} from './ApiError';
import {getAccessToken, refreshAccessToken} from './http/authorization';
import {resolveApiUrl} from './http/httpClient';
import {getSession} from './http/session';

export interface RemoteFile extends FileDescriptor {
  /** Relative to the API's origin, like `file_url` and `receipt_url`. */
  path: string;
}

function convertDownloadError(error: unknown): unknown {
  if (!(error instanceof DownloadError)) {
    return error;
  }
  if (error.status === null || error.status >= 500) {
    return new NetworkError(error.message);
  }
  return new ApiError(
    error.status,
    error.status === 404 ? 'not_found' : 'unknown',
  );
}

async function downloadAuthorizedFile(
  fileStore: FileStore,
  scope: FileScope,
  remoteFile: RemoteFile,
  onProgress?: (fraction: number) => void,
): Promise<StoredFile> {
  const downloadFile = (accessToken: string | null) =>
    fileStore.downloadFile(scope, remoteFile, {
      url: resolveApiUrl(remoteFile.path),
      headers: {Authorization: `Bearer ${accessToken}`},
      onProgress,
    });

  try {
    return await downloadFile(getAccessToken());
  } catch (error) {
    if (error instanceof DownloadError && error.status === 401) {
      return await downloadFile(await refreshAccessToken());
    }
    throw error;
  } finally {
    // A sign-out during the download cleared the store before the file arrived.
    if (getSession() === null) {
      await fileStore.clear();
    }
  }
}

/** Downloads `remoteFile` unless its version is stored. Offline, an older version is returned. */
export async function loadFile(
  fileStore: FileStore,
  scope: FileScope,
  remoteFile: RemoteFile,
  onProgress?: (fraction: number) => void,
): Promise<StoredFile> {
  const stored = await fileStore.findFile(scope, remoteFile);
  if (stored?.isCurrent) {
    return stored.file;
  }

  try {
    return await downloadAuthorizedFile(
      fileStore,
      scope,
      remoteFile,
      onProgress,
    );
  } catch (downloadError) {
    const error = convertDownloadError(downloadError);
    if (stored && error instanceof NetworkError) {
      return stored.file;
    }
    throw error;
  }
}
