import {useQuery} from '@tanstack/react-query';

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

  async function requestPermission(): Promise<void> {
    await localNotifications.requestPermission();
    await refetch();
  }

  return {
    ...data,
    requestPermission,
    openSystemSettings: () => localNotifications.openSystemSettings(),
    openAlarmSettings: () => localNotifications.openAlarmSettings(),
  };
}
