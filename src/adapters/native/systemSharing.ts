import Share from 'react-native-share';

import type {Sharing} from '../Sharing';
import {convertPathToUri, createNamedCopy} from './temporaryFiles';

export const systemSharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async shareFile(file) {
    await Share.open({
      url: convertPathToUri(await createNamedCopy(file)),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
