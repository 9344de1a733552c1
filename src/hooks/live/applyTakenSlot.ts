import type {QueryClient} from '@tanstack/react-query';

import type {ResourceAvailability, Slot} from '../../services/bookings';
import type {LiveUpdate} from '../../services/push/liveConnection';
import {createClubScope} from '../session/useClubScope';

function markBooked(slots: Slot[], start: string): Slot[] {
  return slots.map(slot =>
    slot.start === start && slot.state === 'free'
      ? {start, end: slot.end, state: 'booked', is_bookable: false}
      : slot,
  );
}

/**
 * Marks the update's `taken_slot` in the cached day, so that a booking does not
 * make every viewer refetch. Returns false if the update needs a refetch.
 */
export function applyTakenSlot(
  queryClient: QueryClient,
  userId: string,
  {club_id: clubId, date, taken_slot: takenSlot}: LiveUpdate,
): boolean {
  if (!takenSlot) {
    return false;
  }
  const {createQueryKey} = createClubScope(userId, clubId);
  const queryKey = createQueryKey('availability', date);
  const state = queryClient.getQueryState<ResourceAvailability[]>(queryKey);
  // A response that is in flight can predate the booking and would undo the mark.
  if (!state?.data || state.isInvalidated || state.fetchStatus !== 'idle') {
    return false;
  }
  queryClient.setQueryData(
    queryKey,
    state.data.map(item =>
      item.resource.id === takenSlot.resource_id
        ? {...item, slots: markBooked(item.slots, takenSlot.start)}
        : item,
    ),
    {updatedAt: state.dataUpdatedAt},
  );
  return true;
}
