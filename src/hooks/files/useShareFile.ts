import {useTranslation} from 'react-i18next';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {StoredFile} from '../../adapters/FileStore';
import {showToast} from '../../components/Toast';

export function useShareFile(): (file: StoredFile) => Promise<void> {
  const {t} = useTranslation();
  const {sharing} = useAdapters();

  return file =>
    sharing
      .shareFile(file)
      .catch(() =>
        showToast({title: t('common.errors.unknown'), tone: 'error'}),
      );
}
