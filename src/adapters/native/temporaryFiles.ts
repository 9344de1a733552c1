import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';

import type {StoredFile} from '../FileStore';

const {fs} = BlobUtil;
const FILE_SCHEME = 'file://';
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;

export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary`;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function convertUriToPath(uri: string): string {
  return decodeURI(uri.slice(FILE_SCHEME.length));
}

/** Includes the dot. Empty if `name` has no extension. */
export function getExtension(name: string): string {
  return /\.\w{1,8}$/.exec(name)?.[0] ?? '';
}

export async function removeIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function createPathInNewDirectory(
  parentDirectory: string,
  name: string,
): Promise<string> {
  const extension = getExtension(name);
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\s/\\:*?"<>|#%.]+/g, ' ')
    .trim();
  const shortStem = Array.from(stem).slice(0, MAX_NAME_LENGTH).join('');
  const directory = `${parentDirectory}/${createUuid()}`;
  await fs.mkdir(directory);
  return `${directory}/${shortStem || 'file'}${extension}`;
}

export function createTemporaryPath(name: string): Promise<string> {
  return createPathInNewDirectory(TEMPORARY_DIRECTORY, name);
}

/** Other apps show a file's name on disk, and Android shares only from the cache directory. */
export async function createNamedCopy(file: StoredFile): Promise<string> {
  const sourcePath = convertUriToPath(file.uri);
  const copyDirectory = getCopyDirectory(
    sourcePath.slice(0, sourcePath.lastIndexOf('/')),
  );
  const path = await createPathInNewDirectory(copyDirectory, file.name);
  await fs.cp(sourcePath, path);
  return path;
}

/** Holds the named copies of the files in `sourceDirectory`, whose last segment is an id. */
export function getCopyDirectory(sourceDirectory: string): string {
  const id = sourceDirectory.slice(sourceDirectory.lastIndexOf('/') + 1);
  return `${TEMPORARY_DIRECTORY}/copies/${id}`;
}
