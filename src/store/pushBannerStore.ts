import {create} from 'zustand';

import type {PushMessage} from '../adapters/PushChannel';

/** Messages that wait to be shown as in-app banners, oldest first. */
export const usePushBannerStore = create<{messages: PushMessage[]}>(() => ({
  messages: [],
}));

export function showPushBanner(message: PushMessage): void {
  usePushBannerStore.setState(({messages}) => ({
    messages: [...messages, message],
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
