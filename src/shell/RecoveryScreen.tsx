import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '../adapters/AdaptersContext';
import {Button} from '../components/Button';
import {ResultLayout} from '../components/ResultLayout';
import {useIsOffline} from '../hooks/connection/useIsOffline';
import {clearUserQueries} from '../services/cache/queryClient';

export function RecoveryScreen({onReload}: {onReload: () => void}) {
  const {t} = useTranslation();
  const {splashScreen} = useAdapters();
  const isOffline = useIsOffline();

  useEffect(() => {
    void splashScreen.hide();
  }, [splashScreen]);

  const reloadApp = () => {
    // Cached data may have caused the error, but offline it cannot be replaced.
    if (!isOffline) {
      void clearUserQueries();
    }
    onReload();
  };

  return (
    <ResultLayout
      tone="warning"
      icon="warning"
      title={t('common.recovery.title')}
      message={t('common.recovery.message')}
      actions={
        <Button label={t('common.recovery.reload')} onPress={reloadApp} />
      }
    />
  );
}
