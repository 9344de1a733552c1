import {useQuery} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import {loadDeviceToken, storedPrefs} from '../../services/push/pushStorage';
import {useUserId} from '../session/useClubScope';

/** Registers this device for the signed-in user. Returns true once that has succeeded. */
export function useDeviceRegistration(): boolean {
  const {deviceInfo, pushChannel} = useAdapters();

  // Registration is idempotent, and a failed query repeats on reconnect and on focus.
  const {data = false} = useQuery({
    queryKey: [useUserId(), 'push', 'registration'],
    queryFn: async () => {
      const token = await loadDeviceToken();
      await pushChannel.register(
        token,
        deviceInfo.platform,
        await storedPrefs.load(),
      );
      return true;
    },
    staleTime: Infinity,
    refetchOnWindowFocus: true,
    meta: {isPersisted: false},
  });
  return data;
}
