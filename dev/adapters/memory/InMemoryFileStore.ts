import type {
  DownloadError,
  DownloadRequest,
  FileCategory,
  FileDescriptor,
  FileScope,
  FileStore,
  StoredFile,
} from '../../../src/adapters/FileStore';
import {buildFileKey, selectKeysToPrune} from '../fileKeys';

export class InMemoryFileStore implements FileStore {
  /** The content of every download. */
  responseText = '';
  /** The next downloads reject with these, in order. */
  readonly downloadErrors: DownloadError[] = [];
  readonly downloadRequests: DownloadRequest[] = [];
  readonly openedFiles: StoredFile[] = [];
  readonly downloads = new Map<string, {file: StoredFile; version: string}>();
  private readonly contentByUri = new Map<string, string>();

  async downloadFile(
    scope: FileScope,
    descriptor: FileDescriptor,
    request: DownloadRequest,
  ): Promise<StoredFile> {
    this.downloadRequests.push(request);
    const error = this.downloadErrors.shift();
    if (error) {
      throw error;
    }
    const {name, mimeType, version} = descriptor;
    const key = buildFileKey(scope, descriptor);
    const file = {uri: `memory://${key}/${version}`, name, mimeType};
    this.downloads.set(key, {file, version});
    this.contentByUri.set(file.uri, this.responseText);
    return file;
  }

  async findFile(
    scope: FileScope,
    descriptor: FileDescriptor,
  ): ReturnType<FileStore['findFile']> {
    const download = this.downloads.get(buildFileKey(scope, descriptor));
    if (download === undefined) {
      return null;
    }
    return {
      file: download.file,
      isCurrent: download.version === descriptor.version,
    };
  }

  async pruneFiles(
    scope: FileScope,
    category: FileCategory,
    retainedIds: string[],
  ): Promise<void> {
    const keys = [...this.downloads.keys()];
    for (const key of selectKeysToPrune(keys, scope, category, retainedIds)) {
      this.downloads.delete(key);
    }
  }

  async writeTextFile(
    name: string,
    mimeType: string,
    content: string,
  ): Promise<StoredFile> {
    const file = {uri: `memory://temporary/${name}`, name, mimeType};
    this.contentByUri.set(file.uri, content);
    return file;
  }

  async readTextFile({uri}: StoredFile): Promise<string> {
    const content = this.contentByUri.get(uri);
    if (content === undefined) {
      throw new Error(`No file is stored at uri=${uri}`);
    }
    return content;
  }

  async openWithSystem(file: StoredFile): Promise<void> {
    this.openedFiles.push(file);
  }

  async clear(): Promise<void> {
    this.downloads.clear();
    this.contentByUri.clear();
  }
}
