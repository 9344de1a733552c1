import {useQuery} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import {syncReminders} from '../../services/push/pushDelivery';
import {useClubScope} from '../session/useClubScope';
import {useCurrentUserQuery} from '../session/useCurrentUser';
import {useNotificationPermission} from './useNotificationPermission';
import {usePushPrefs} from './usePushPrefs';

/** Syncs the reminders whenever bookings are invalidated or a setting that affects them changes. */
export function useReminderSync(): void {
  const {localNotifications} = useAdapters();
  const {createQueryKey} = useClubScope();
  const {permission, canScheduleExactly} = useNotificationPermission();
  const isPreferenceOn = usePushPrefs()?.bookings;
  const locale = useCurrentUserQuery().data?.locale;
  const settings = [permission, canScheduleExactly, isPreferenceOn, locale];

  useQuery({
    queryKey: createQueryKey('bookings', 'reminders', settings),
    queryFn: () => syncReminders(localNotifications).then(() => null),
    enabled: !settings.includes(undefined),
    staleTime: 0,
    meta: {isPersisted: false},
  });
}
