import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {PushPrefs} from '../../adapters/PushChannel';
import {storedPrefs} from '../../services/push/pushStorage';

const prefsQuery = queryOptions({
  queryKey: ['pushPrefs'],
  queryFn: storedPrefs.load,
  meta: {isPersisted: false},
});

export function usePushPrefs(): PushPrefs | undefined {
  return useQuery(prefsQuery).data;
}

export function useUpdatePushPrefs() {
  const {pushChannel} = useAdapters();
  const queryClient = useQueryClient();

  return useMutation({
    // Mutations of one scope run in order, so the last toggle wins.
    scope: {id: 'pushPrefs'},
    mutationFn: async (prefs: PushPrefs) => {
      await pushChannel.updatePrefs(prefs);
      await storedPrefs.save(prefs);
    },
    onSuccess: () => queryClient.invalidateQueries(prefsQuery),
  });
}
