import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {create} from 'zustand';

import {shadows} from '../theme/metrics';
import type {Tone} from '../theme/tones';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {toneIcons} from './Notice';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const VISIBILITY_MS = 4500;
const TOP_GAP = 8;

export interface ToastOptions {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
}

export function showToast(options: ToastOptions): void {
  Toast.show({type: 'themed', props: options});
}

const useToastStore = create(() => ({isVisible: false}));

export function useIsToastVisible(): boolean {
  return useToastStore(state => state.isVisible);
}

function ToastCard({
  title,
  message,
  tone = 'success',
  icon = toneIcons[tone],
}: ToastOptions) {
  useAnnouncement(message ? `${title}. ${message}` : title);

  useEffect(() => {
    useToastStore.setState({isVisible: true});
    return () => useToastStore.setState({isVisible: false});
  }, []);

  return (
    <View role="status" className="w-full px-4">
      <Touchable
        onPress={() => Toast.hide()}
        className="flex-row items-center gap-3 rounded-3xl border border-card-border bg-surface p-3"
        style={shadows.floating}>
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {message ? (
            <Text tone="secondary" numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would find it.
  themed: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="themed"
      config={toastConfig}
      topOffset={insets.top + TOP_GAP}
      visibilityTime={VISIBILITY_MS}
    />
  );
}
