import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {
  DownloadError,
  type DownloadRequest,
  type FileCategory,
  type FileDescriptor,
  type FileScope,
  type FileStore,
  type StoredFile,
} from '../FileStore';
import {
  convertPathToUri,
  convertUriToPath,
  createNamedCopy,
  createTemporaryPath,
  getCopyDirectory,
  getExtension,
  removeIfExists,
  TEMPORARY_DIRECTORY,
} from './temporaryFiles';

const {fs} = BlobUtil;
const DOWNLOAD_DIRECTORY = `${fs.dirs.DocumentDir}/downloads`;

function encodeSegment(value: string): string {
  return value.replace(/[^\w-]/g, '_');
}

function getCategoryDirectory(
  scope: FileScope,
  category: FileCategory,
): string {
  const segments = [scope.userId, scope.clubId, category];
  return [DOWNLOAD_DIRECTORY, ...segments.map(encodeSegment)].join('/');
}

/** The directory that holds the one stored version of a file. */
function getDirectory(
  scope: FileScope,
  {category, id}: FileDescriptor,
): string {
  return `${getCategoryDirectory(scope, category)}/${encodeSegment(id)}`;
}

// iOS looks for "<path>.png" when an image's path has no extension.
function getFileName({version, name}: FileDescriptor): string {
  return encodeSegment(version) + (getExtension(name) || '.bin');
}

function buildStoredFile(
  path: string,
  {name, mimeType}: Omit<StoredFile, 'uri'>,
): StoredFile {
  return {uri: convertPathToUri(path), name, mimeType};
}

async function listEntries(directory: string): Promise<string[]> {
  return (await fs.exists(directory)) ? fs.ls(directory) : [];
}

async function downloadToPath(
  path: string,
  {url, headers, onProgress}: DownloadRequest,
): Promise<void> {
  // A redirect could carry the Authorization header to another origin.
  const status = await BlobUtil.config({path, followRedirect: false})
    .fetch('GET', url, headers)
    .progress((receivedBytes, totalBytes) => {
      if (totalBytes > 0) {
        onProgress?.(receivedBytes / totalBytes);
      }
    })
    .then(
      response => response.info().status,
      () => null,
    );
  if (status !== 200) {
    await removeIfExists(path);
    throw new DownloadError(status);
  }
}

export const diskFileStore: FileStore = {
  async downloadFile(scope, descriptor, request) {
    const temporaryPath = await createTemporaryPath('download');
    await downloadToPath(temporaryPath, request);

    const directory = getDirectory(scope, descriptor);
    const path = `${directory}/${getFileName(descriptor)}`;
    await removeIfExists(directory);
    await fs.mkdir(directory);
    await fs.mv(temporaryPath, path);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(DOWNLOAD_DIRECTORY);
    }
    return buildStoredFile(path, descriptor);
  },

  async findFile(scope, descriptor) {
    const directory = getDirectory(scope, descriptor);
    const [fileName] = await listEntries(directory);
    if (fileName === undefined) {
      return null;
    }
    return {
      file: buildStoredFile(`${directory}/${fileName}`, descriptor),
      isCurrent: fileName === getFileName(descriptor),
    };
  },

  async pruneFiles(scope, category, retainedIds) {
    const categoryDirectory = getCategoryDirectory(scope, category);
    const retainedEntries = new Set(retainedIds.map(encodeSegment));
    for (const entry of await listEntries(categoryDirectory)) {
      if (!retainedEntries.has(entry)) {
        const directory = `${categoryDirectory}/${entry}`;
        await removeIfExists(getCopyDirectory(directory));
        await removeIfExists(directory);
      }
    }
  },

  async writeTextFile(name, mimeType, content) {
    const path = await createTemporaryPath(name);
    await fs.writeFile(path, content, 'utf8');
    return buildStoredFile(path, {name, mimeType});
  },

  readTextFile: file => fs.readFile(convertUriToPath(file.uri), 'utf8'),

  async openWithSystem(file) {
    const path = await createNamedCopy(file);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.openDocument(path);
    } else {
      await BlobUtil.android.actionViewIntent(path, file.mimeType);
    }
  },

  async clear() {
    await removeIfExists(DOWNLOAD_DIRECTORY);
    await removeIfExists(TEMPORARY_DIRECTORY);
  },
};
