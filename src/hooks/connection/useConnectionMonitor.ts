import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useAdapters} from '../../adapters/AdaptersContext';
import {probeServer} from '../../services/health';
import {useConnectionStore} from '../../store/connectionStore';
import {useIsOffline} from './useIsOffline';

const PROBE_INTERVAL_MS = 5000;

/** Tracks connectivity, and refetches on reconnect and on return to the foreground. */
export function useConnectionMonitor(): void {
  const {connectivity} = useAdapters();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const needsProbe = useConnectionStore(
    state => state.isDeviceOnline && !state.isServerReachable,
  );

  useEffect(
    () =>
      connectivity.subscribe(isDeviceOnline => {
        if (!isDeviceOnline) {
          void queryClient.invalidateQueries({refetchType: 'none'});
        }
        // A failure on the previous network says nothing about this one.
        useConnectionStore.setState({isDeviceOnline, isServerReachable: true});
      }),
    [connectivity, queryClient],
  );

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!needsProbe) {
      return undefined;
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsProbe]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
