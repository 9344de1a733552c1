import type {StoredFile} from '../../../src/adapters/FileStore';
import type {Sharing} from '../../../src/adapters/Sharing';

export class InMemorySharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: StoredFile[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: StoredFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
