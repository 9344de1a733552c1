import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '../../adapters/AdaptersContext';
import {refreshInBackground} from '../../services/push/backgroundRefresh';
import {
  deliverMessages,
  deliverPendingMessages,
} from '../../services/push/pushDelivery';
import {clearPushBanners} from '../../store/pushBannerStore';
import {useUserId} from '../session/useClubScope';
import {useDeviceRegistration} from './useDeviceRegistration';

/** Shows the user's messages: as they arrive, on start, on focus and in the background. */
export function usePushMessages(): void {
  const {t} = useTranslation();
  const adapters = useAdapters();
  const userId = useUserId();
  const isRegistered = useDeviceRegistration();

  useEffect(() => {
    void adapters.localNotifications.configureChannels({
      booking: t('notifications.prefs.bookings.title'),
      event: t('notifications.prefs.events.title'),
      news: t('notifications.prefs.news.title'),
    });
  }, [adapters, t]);

  useEffect(() => {
    void adapters.backgroundRefresh.start(() => refreshInBackground(adapters));
    const unsubscribe = adapters.pushChannel.onMessage(message => {
      // After a failure the message is unacknowledged, so the server delivers it again.
      deliverMessages(adapters, [message]).catch(() => undefined);
    });
    return () => {
      unsubscribe();
      clearPushBanners();
    };
  }, [adapters]);

  useQuery({
    queryKey: [userId, 'push', 'pendingMessages'],
    queryFn: () => deliverPendingMessages(adapters).then(() => null),
    enabled: isRegistered,
    meta: {isPersisted: false},
  });
}
