import {useTranslation} from 'react-i18next';

import {OfflineBanner} from '../components/OfflineBanner';
import {showToast} from '../components/Toast';
import {useFormatters} from '../formatters/useFormatters';
import {useIsOffline} from '../hooks/connection/useIsOffline';
import {getLastUpdateTime} from '../services/cache/queryClient';
import {probeServer} from '../services/health';
import {useConnectionStore} from '../store/connectionStore';

export function ConnectionBanner() {
  const {t} = useTranslation();
  const {formatDeviceTime} = useFormatters();
  const isOffline = useIsOffline();
  const isDeviceOnline = useConnectionStore(state => state.isDeviceOnline);

  if (!isOffline) {
    return null;
  }

  const retryConnection = async () => {
    if (!(await probeServer())) {
      showToast({
        tone: 'warning',
        icon: 'offline',
        title: t('common.connection.retryFailed'),
      });
    }
  };

  const lastUpdateTime = getLastUpdateTime();
  return (
    <OfflineBanner
      title={
        isDeviceOnline
          ? t('common.connection.unreachable')
          : t('common.connection.offline')
      }
      detail={
        lastUpdateTime === null
          ? undefined
          : t('common.connection.updated', {
              time: formatDeviceTime(lastUpdateTime),
            })
      }
      onRetry={retryConnection}
    />
  );
}
