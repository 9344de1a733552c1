import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components/ListRow';
import {showToast} from '../../../components/Toast';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useExportData} from '../../../hooks/profile/useAccountMutations';

export function ExportRow({subtitle}: {subtitle?: string}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const exportData = useExportData();

  const startExport = () =>
    exportData.mutate(undefined, {
      onError: error =>
        showToast({
          tone: 'error',
          title: t('profile.export.failed'),
          message: getErrorMessage(error),
        }),
    });

  return (
    <ListRow
      icon="share"
      title={
        exportData.isPending
          ? t('profile.export.preparing')
          : t('profile.export.title')
      }
      subtitle={subtitle}
      disabled={isOffline || exportData.isPending}
      onPress={startExport}
    />
  );
}
