import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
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
import {useToastTop} from './toastPosition';
import {useAnnouncement} from './useAnnouncement';

const VISIBILITY_MS = 4500;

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
  const top = useToastTop();
  useAnnouncement(message ? `${title}. ${message}` : title);

  useEffect(() => {
    useToastStore.setState({isVisible: true});
    return () => useToastStore.setState({isVisible: false});
  }, []);

  return (
    <View className="w-full px-3" style={[styles.overlay, {paddingTop: top}]}>
      <View
        role="status"
        accessible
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
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would find it.
  themed: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

/** A toast floats below the focused screen's header, and touches pass through it. */
export function ToastHost() {
  return (
    <Toast
      type="themed"
      config={toastConfig}
      // The library reads topOffset once per toast, but the screen can change while one shows.
      topOffset={0}
      swipeable={false}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});
