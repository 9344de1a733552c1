import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';

import {useNavigationGate} from '../hooks/session/useNavigationGate';
import {clearPendingLink, usePendingLinkStore} from './incomingLinks';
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

/** Pushing the current screen again would make the first Back seem to do nothing. */
function isCurrentRoute({payload}: NavigationAction): boolean {
  const route = navigationRef.getCurrentRoute();
  return (
    JSON.stringify(payload) ===
    JSON.stringify({name: route?.name, params: route?.params})
  );
}

/**
 * Opens the pending link once the member's screens exist. NavigationContainer's `linking`
 * prop would drop a link that arrives during a cold start, a sign-in or a club switch.
 */
export function useOpenPendingLink(): void {
  const gate = useNavigationGate();
  // This component can see a new gate one render before the navigator does.
  const isNavigatorReady = useSyncExternalStore(
    subscribeToNavigation,
    hasMemberRoutes,
  );
  const action = usePendingLinkStore(state => state.action);

  useEffect(() => {
    if (action === null) {
      return;
    }
    if (gate === 'member' && isNavigatorReady) {
      clearPendingLink();
      if (!isCurrentRoute(action)) {
        navigationRef.dispatch(action);
      }
    } else if (gate === 'application' || gate === 'clubDeactivated') {
      clearPendingLink();
    }
  }, [gate, isNavigatorReady, action]);
}
