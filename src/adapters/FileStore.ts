export interface FileScope {
  userId: string;
  clubId: string;
}

export type FileCategory = 'documents' | 'postImages' | 'receipts';

export interface FileDescriptor {
  category: FileCategory;
  /** Unique within a scope and category, for example a document's id. */
  id: string;
  /** Any string that changes with the content, for example `updated_at`. */
  version: string;
  /** The name, with extension, that other apps show. */
  name: string;
  mimeType: string;
}

export interface StoredFile {
  /** Accepted by `Image`, `PdfViewer` and `Sharing`. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** `status` is the HTTP status, or null if no complete response arrived. */
export class DownloadError extends Error {
  readonly status: number | null;

  constructor(status: number | null) {
    super(`Download failed with status=${status}`);
    this.name = 'DownloadError';
    this.status = status;
  }
}

export interface FileStore {
  /** Replaces other versions of the file only on success. Rejects with `DownloadError`. */
  downloadFile(
    scope: FileScope,
    descriptor: FileDescriptor,
    request: DownloadRequest,
  ): Promise<StoredFile>;
  /** Returns whichever version is stored; `isCurrent` compares it with `descriptor.version`. */
  findFile(
    scope: FileScope,
    descriptor: FileDescriptor,
  ): Promise<{file: StoredFile; isCurrent: boolean} | null>;
  /** Deletes the files of `category` in `scope` whose id is not in `retainedIds`. */
  pruneFiles(
    scope: FileScope,
    category: FileCategory,
    retainedIds: string[],
  ): Promise<void>;
  /** Writes a temporary UTF-8 file, for sharing. */
  writeTextFile(
    name: string,
    mimeType: string,
    content: string,
  ): Promise<StoredFile>;
  readTextFile(file: StoredFile): Promise<string>;
  /** Rejects if no installed app handles `file.mimeType`. */
  openWithSystem(file: StoredFile): Promise<void>;
  /** Deletes the files of every scope, and the temporary files. */
  clear(): Promise<void>;
}
