import type {StoredFile} from './FileStore';

/** The system's share sheet. Dismissing the sheet resolves like sharing does. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: StoredFile): Promise<void>;
}
