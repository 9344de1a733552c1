import {useMutation, useQuery} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';

/** `permission` is undefined until it is read, and is read again on return from system settings. */
export function useNotificationPermission() {
  const {localNotifications} = useAdapters();

  const {data, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      permission: await localNotifications.getPermission(),
      canScheduleExactly: await localNotifications.canScheduleExactly(),
    }),
    meta: {isPersisted: false},
  });

  // The system shows its dialog only once; after that, only its settings can grant the permission.
  const {mutate} = useMutation({
    mutationFn: async () => {
      await (data?.permission === 'undetermined'
        ? localNotifications.requestPermission()
        : localNotifications.openSystemSettings());
      await refetch();
    },
  });

  return {
    ...data,
    enableNotifications: () => mutate(),
    openAlarmSettings: () => localNotifications.openAlarmSettings(),
  };
}
