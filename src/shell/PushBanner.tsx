import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import type {PushKind, PushMessage} from '../adapters/PushChannel';
import type {IconName} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {IconCircle} from '../components/IconCircle';
import {Chevron} from '../components/ListRow';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useNotificationPermission} from '../hooks/notifications/useNotificationPermission';
import {openPushTarget} from '../navigation/incomingLinks';
import {dismissPushBanner} from '../store/pushBannerStore';
import {MAX_BAR_FONT_SCALE, shadows} from '../theme/metrics';
import {useVisiblePushMessage} from './usePushBanner';

const iconByKind: Record<PushKind, IconName> = {
  booking: 'calendar',
  event: 'people',
  news: 'news',
};

function BannerCard({message}: {message: PushMessage}) {
  const {t} = useTranslation();
  const {permission, openSystemSettings} = useNotificationPermission();

  function openMessage(): void {
    dismissPushBanner(message.id);
    openPushTarget(message);
  }

  return (
    <View
      role="log"
      aria-label={t('notifications.banner.label')}
      className="mx-5 mb-3.5 rounded-3xl border border-card-border bg-surface"
      style={shadows.card}>
      <View className="flex-row items-center pr-1">
        <Touchable
          onPress={openMessage}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3">
          <IconCircle icon={iconByKind[message.kind]} />
          <View className="flex-1">
            <Text
              weight="semibold"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {message.title}
            </Text>
            <Text
              tone="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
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
          <Text
            variant="label"
            tone="info"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="flex-1">
            {t('notifications.banner.openSettings')}
          </Text>
          <Chevron />
        </Touchable>
      )}
    </View>
  );
}

/** Shows, one at a time, the messages that the system is not allowed to show. */
export function PushBanner() {
  const message = useVisiblePushMessage();

  if (message === undefined) {
    return null;
  }
  return (
    <Animated.View key={message.id} entering={FadeIn}>
      <BannerCard message={message} />
    </Animated.View>
  );
}
