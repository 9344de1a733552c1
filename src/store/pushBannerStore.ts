import {create} from 'zustand';

import type {PushMessage} from '../adapters/PushChannel';

/** Messages that wait to be shown as in-app banners, oldest first. */
export const usePushBannerStore = create<{messages: PushMessage[]}>(() => ({
  messages: [],
}));

/** Only a booking's latest state matters. Messages about one event can concern different people. */
function isSuperseded(older: PushMessage, newer: PushMessage): boolean {
  return (
    newer.kind === 'booking' &&
    older.refId === newer.refId &&
    older.slotStart === newer.slotStart
  );
}

export function showPushBanner(message: PushMessage): void {
  usePushBannerStore.setState(({messages}) => ({
    messages: [
      ...messages.filter(older => !isSuperseded(older, message)),
      message,
    ],
  }));
}

export function dismissPushBanner(messageId: string): void {
  usePushBannerStore.setState(({messages}) => ({
    messages: messages.filter(({id}) => id !== messageId),
  }));
}

export function clearPushBanners(): void {
  usePushBannerStore.setState({messages: []});
}
