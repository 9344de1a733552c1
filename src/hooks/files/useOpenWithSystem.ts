import {useTranslation} from 'react-i18next';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {StoredFile} from '../../adapters/FileStore';
import {showToast} from '../../components/Toast';

export function useOpenWithSystem(): (file: StoredFile) => Promise<void> {
  const {t} = useTranslation();
  const {fileStore} = useAdapters();

  return file =>
    fileStore
      .openWithSystem(file)
      .catch(() =>
        showToast({title: t('club.documents.noApp'), tone: 'error'}),
      );
}
