import type {StoredFile} from '../../../src/adapters/FileStore';
import type {Sharing} from '../../../src/adapters/Sharing';

export async function saveFile(file: StoredFile): Promise<void> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
}

/** A shared text appears in a browser dialog, and a shared file is downloaded. */
export const browserSharing: Sharing = {
  async shareText(text) {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Share sheet';
    dialog.textContent = text;
    dialog.style.cssText =
      'max-width: 280px; padding: 20px; border: 0; border-radius: 16px; font: 14px/20px sans-serif; white-space: pre-wrap; overflow-wrap: anywhere';
    dialog.setAttribute('closedby', 'any');
    dialog.onclose = () => dialog.remove();
    document.body.append(dialog);
    dialog.showModal();
  },
  shareFile: saveFile,
};
