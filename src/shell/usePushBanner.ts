import {useEffect} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';

import type {PushMessage} from '../adapters/PushChannel';
import {useIsAnySheetOpen} from '../components/openSheets';
import {useIsToastVisible} from '../components/Toast';
import {useAnnouncement} from '../components/useAnnouncement';
import {dismissPushBanner, usePushBannerStore} from '../store/pushBannerStore';

const VISIBILITY_MS = 6000;

/**
 * The oldest queued message. It waits while a toast is visible,
 * a sheet would cover it, or the keyboard leaves no room for it.
 */
export function useVisiblePushMessage(): PushMessage | undefined {
  const message = usePushBannerStore(state => state.messages.at(0));
  const isToastVisible = useIsToastVisible();
  const isSheetOpen = useIsAnySheetOpen();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  return isToastVisible || isSheetOpen || isKeyboardVisible
    ? undefined
    : message;
}

/** Announces each visible message and dismisses it after a timeout. Call it once per app. */
export function usePushBannerQueue(): void {
  const message = useVisiblePushMessage();
  useAnnouncement(message && `${message.title}. ${message.body}`);

  useEffect(() => {
    if (message === undefined) {
      return undefined;
    }
    const timer = setTimeout(
      () => dismissPushBanner(message.id),
      VISIBILITY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
