import type {NavigationAction} from '@react-navigation/native';
import {Linking} from 'react-native';
import {create} from 'zustand';

import type {LocalNotifications} from '../adapters/LocalNotifications';
import type {PushTarget} from '../adapters/PushChannel';
import {selectClub} from '../store/clubStore';
import {getLinkAction, getPushAction} from './linking';

/** The latest deep link or tapped notification, until its screen exists. */
export const usePendingLinkStore = create<{action: NavigationAction | null}>(
  () => ({action: null}),
);

export function clearPendingLink(): void {
  usePendingLinkStore.setState({action: null});
}

export function openPushTarget(target: PushTarget): void {
  selectClub(target.clubId);
  usePendingLinkStore.setState({action: getPushAction(target)});
}

function openUrl(url: string): void {
  const action = getLinkAction(url);
  if (action !== undefined) {
    usePendingLinkStore.setState({action});
  }
}

/** Each call opens the launch URL, which `getInitialURL` never stops returning. */
export function subscribeToDeepLinks(): () => void {
  void Linking.getInitialURL().then(url => url && openUrl(url));
  const subscription = Linking.addEventListener('url', ({url}) => openUrl(url));
  return () => subscription.remove();
}

/** Also opens the notification that started the app. */
export function subscribeToNotificationPresses(
  localNotifications: LocalNotifications,
): () => void {
  void localNotifications
    .getInitialTarget()
    .then(target => target && openPushTarget(target));
  return localNotifications.onPress(openPushTarget);
}
