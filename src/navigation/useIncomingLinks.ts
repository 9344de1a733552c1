import type {NavigationAction} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {Linking} from 'react-native';

import {useAdapters} from '../adapters/AdaptersContext';
import type {PushTarget} from '../adapters/PushChannel';
import {useNavigationGate} from '../hooks/session/useNavigationGate';
import {selectClub} from '../store/clubStore';
import {getLinkAction, getPushAction} from './linking';
import {navigationRef} from './navigationRef';

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function hasMemberRoutes(): boolean {
  return (
    navigationRef.isReady() &&
    navigationRef.getRootState()?.routeNames.includes('Tabs') === true
  );
}

/**
 * Opens deep links and tapped notifications, and returns the function that opens the latter.
 * NavigationContainer's `linking` prop would drop a link that arrives before its screen
 * exists: during a cold start, a sign-in or a club switch.
 */
export function useIncomingLinks(): (target: PushTarget) => void {
  const {localNotifications} = useAdapters();
  const gate = useNavigationGate();
  // This component can see a new gate one render before the navigator does.
  const isNavigatorReady = useSyncExternalStore(
    subscribeToNavigation,
    hasMemberRoutes,
  );
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  const openTarget = useCallback((target: PushTarget) => {
    selectClub(target.clubId);
    setPendingAction(getPushAction(target));
  }, []);

  useEffect(() => {
    void localNotifications
      .getInitialTarget()
      .then(target => target && openTarget(target));
    return localNotifications.onPress(openTarget);
  }, [localNotifications, openTarget]);

  useEffect(() => {
    const openUrl = (url: string) => setPendingAction(getLinkAction(url));
    void Linking.getInitialURL().then(url => url && openUrl(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      openUrl(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (pendingAction === undefined) {
      return;
    }
    if (gate === 'member' && isNavigatorReady) {
      navigationRef.dispatch(pendingAction);
      setPendingAction(undefined);
    } else if (gate === 'application' || gate === 'clubDeactivated') {
      setPendingAction(undefined);
    }
  }, [gate, isNavigatorReady, pendingAction]);

  return openTarget;
}
