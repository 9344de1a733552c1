import axios, {isAxiosError} from 'axios';

import {
  DownloadError,
  type DownloadRequest,
  type FileStore,
  type StoredFile,
} from '../../../src/adapters/FileStore';
import {buildFileKey, selectKeysToPrune} from '../fileKeys';
import {saveFile} from './browserSharing';

const STORE_NAME = 'files';

interface FileRecord {
  version: string;
  content: ArrayBuffer;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const openRequest = indexedDB.open('pennant-files');
openRequest.onupgradeneeded = () =>
  openRequest.result.createObjectStore(STORE_NAME);
const databasePromise = waitForResult(openRequest);

async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await databasePromise;
  const transaction = database.transaction(STORE_NAME, 'readwrite');
  return waitForResult(createRequest(transaction.objectStore(STORE_NAME)));
}

function buildStoredFile(
  content: BlobPart,
  {name, mimeType}: Omit<StoredFile, 'uri'>,
): StoredFile {
  const uri = URL.createObjectURL(new Blob([content], {type: mimeType}));
  return {uri, name, mimeType};
}

async function fetchContent({
  url,
  headers,
  onProgress,
}: DownloadRequest): Promise<ArrayBuffer> {
  try {
    const response = await axios.get<ArrayBuffer>(url, {
      headers,
      responseType: 'arraybuffer',
      onDownloadProgress: ({progress}) => onProgress?.(progress ?? 0),
    });
    return response.data;
  } catch (error) {
    const response = isAxiosError(error) ? error.response : undefined;
    throw new DownloadError(response?.status ?? null);
  }
}

export const indexedDbFileStore: FileStore = {
  async downloadFile(scope, descriptor, request) {
    const content = await fetchContent(request);
    const record: FileRecord = {version: descriptor.version, content};
    await runRequest(store =>
      store.put(record, buildFileKey(scope, descriptor)),
    );
    return buildStoredFile(content, descriptor);
  },

  async findFile(scope, descriptor) {
    const record = await runRequest<FileRecord | undefined>(store =>
      store.get(buildFileKey(scope, descriptor)),
    );
    if (record === undefined) {
      return null;
    }
    return {
      file: buildStoredFile(record.content, descriptor),
      isCurrent: record.version === descriptor.version,
    };
  },

  async pruneFiles(scope, category, retainedIds) {
    const keys = (await runRequest(store => store.getAllKeys())).map(String);
    for (const key of selectKeysToPrune(keys, scope, category, retainedIds)) {
      await runRequest(store => store.delete(key));
    }
  },

  writeTextFile: async (name, mimeType, content) =>
    buildStoredFile(content, {name, mimeType}),

  readTextFile: async file => (await fetch(file.uri)).text(),

  openWithSystem: saveFile,

  clear: () => runRequest(store => store.clear()),
};
