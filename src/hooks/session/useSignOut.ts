import {useMutation} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import {revokeSession} from '../../services/auth';
import {endSession} from '../../services/session';
import {useIsOffline} from '../connection/useIsOffline';

/** Always succeeds: without a connection, it signs out on this device only. */
export function useSignOut() {
  const {pushChannel} = useAdapters();
  const isOffline = useIsOffline();

  return useMutation({
    mutationFn: async () => {
      if (!isOffline) {
        await Promise.allSettled([
          pushChannel.unregister().finally(revokeSession),
        ]);
      }
      await endSession();
    },
  });
}
