import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '../../../adapters/AdaptersContext';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {
  useShareCalendarFeed,
  useSubscribeToCalendarFeed,
} from '../../../hooks/calendarSync/useCalendarFeed';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';

export function SubscribeActions() {
  const {t} = useTranslation();
  const {deviceInfo} = useAdapters();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const subscribe = useSubscribeToCalendarFeed();
  const share = useShareCalendarFeed();
  const {error} = subscribe.submittedAt > share.submittedAt ? subscribe : share;

  return (
    <View className="gap-2.5">
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('calendarSync.subscribe')}
        icon="calendarAdd"
        isLoading={subscribe.isPending}
        disabled={isOffline}
        onPress={subscribe.mutate}
      />
      <Button
        label={t('calendarSync.share')}
        icon="share"
        variant="secondary"
        isLoading={share.isPending}
        disabled={isOffline}
        onPress={share.mutate}
      />
      <Text variant="caption" tone="secondary" className="px-1 pt-1">
        {t(`calendarSync.hints.${deviceInfo.platform}`)}
      </Text>
    </View>
  );
}
