import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PushKind, PushMessage, PushTarget} from '../adapters/PushChannel';
import type {IconName} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {IconCircle} from '../components/IconCircle';
import {Chevron} from '../components/ListRow';
import {Text} from '../components/Text';
import {useIsToastVisible} from '../components/Toast';
import {Touchable} from '../components/Touchable';
import {useAnnouncement} from '../components/useAnnouncement';
import {useNotificationPermission} from '../hooks/notifications/useNotificationPermission';
import {dismissPushBanner, usePushBannerStore} from '../store/pushBannerStore';
import {shadows} from '../theme/metrics';

const VISIBILITY_MS = 6000;
const TOP_GAP = 8;

const iconByKind: Record<PushKind, IconName> = {
  booking: 'calendar',
  event: 'people',
  news: 'news',
};

interface PushBannerProps {
  onOpen: (target: PushTarget) => void;
}

function BannerCard({
  message,
  onOpen,
}: PushBannerProps & {message: PushMessage}) {
  const {t} = useTranslation();
  const {permission, openSystemSettings} = useNotificationPermission();
  useAnnouncement(`${message.title}. ${message.body}`);

  useEffect(() => {
    const timer = setTimeout(
      () => dismissPushBanner(message.id),
      VISIBILITY_MS,
    );
    return () => clearTimeout(timer);
  }, [message.id]);

  function openMessage(): void {
    dismissPushBanner(message.id);
    onOpen(message);
  }

  return (
    <View
      role="log"
      aria-label={t('notifications.banner.label')}
      className="rounded-3xl border border-card-border bg-surface"
      style={shadows.floating}>
      <View className="flex-row items-center pr-1">
        <Touchable
          onPress={openMessage}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3">
          <IconCircle icon={iconByKind[message.kind]} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {message.title}
            </Text>
            <Text tone="secondary" numberOfLines={3}>
              {message.body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="closeCircle"
          variant="plain"
          label={t('notifications.banner.dismiss')}
          onPress={() => dismissPushBanner(message.id)}
        />
      </View>
      {permission === 'denied' && (
        <Touchable
          onPress={openSystemSettings}
          className="mx-4 min-h-11 flex-row items-center gap-2 border-t border-divider py-2">
          <Text variant="label" tone="info" className="flex-1">
            {t('notifications.banner.openSettings')}
          </Text>
          <Chevron />
        </Touchable>
      )}
    </View>
  );
}

/** Shows, one at a time, the messages that the system is not allowed to show. */
export function PushBanner({onOpen}: PushBannerProps) {
  const insets = useSafeAreaInsets();
  const isToastVisible = useIsToastVisible();
  const [message] = usePushBannerStore(state => state.messages);

  if (message === undefined || isToastVisible) {
    return null;
  }
  return (
    <Animated.View
      key={message.id}
      entering={FadeInUp}
      style={[styles.overlay, {top: insets.top + TOP_GAP}]}>
      <BannerCard message={message} onOpen={onOpen} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', left: 16, right: 16},
});
