import {useMutation, useQuery} from '@tanstack/react-query';

import {
  createSlotAlert,
  deleteSlotAlert,
  listSlotAlerts,
  type SlotAlertRequest,
} from '../../services/slotAlerts';
import {useClubId, useClubScope} from '../session/useClubScope';
import {useInvalidateTopics} from '../session/useInvalidateTopics';

export function useSlotAlertsQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('bookings', 'alerts'),
    queryFn: () => listSlotAlerts(clubId),
  });
}

function useInvalidateAlerts(): () => void {
  const invalidateTopics = useInvalidateTopics();
  return () => {
    void invalidateTopics('availability', 'bookings');
  };
}

export function useCreateSlotAlert() {
  const clubId = useClubId();

  return useMutation({
    mutationFn: (request: SlotAlertRequest) => createSlotAlert(clubId, request),
    onSettled: useInvalidateAlerts(),
  });
}

export function useDeleteSlotAlert() {
  const clubId = useClubId();

  return useMutation({
    mutationFn: (alertId: string) => deleteSlotAlert(clubId, alertId),
    onSettled: useInvalidateAlerts(),
  });
}
