import {useMutation} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import {revokeSession} from '../../services/auth';
import {endSession} from '../../services/http/session';

/** Signs out at once, also offline. The server is told if it can be reached. */
export function useSignOut() {
  const {pushChannel} = useAdapters();

  return useMutation({
    mutationFn: () => {
      // Both requests read their token before endSession removes it.
      void Promise.allSettled([pushChannel.unregister(), revokeSession()]);
      return endSession();
    },
  });
}
