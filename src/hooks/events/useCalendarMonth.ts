import {type QueryStatus, useQuery} from '@tanstack/react-query';

import {listMonthBookings} from '../../services/bookings';
import {listMonthEvents} from '../../services/events';
import {useClubScope} from '../session/useClubScope';

/** The club's dates and the family's bookings in `month`, which is `YYYY-MM`. */
export function useCalendarMonth(month: string) {
  const {clubId, createQueryKey} = useClubScope();
  const events = useQuery({
    queryKey: createQueryKey('events', 'month', month),
    queryFn: () => listMonthEvents(clubId, month),
  });
  const bookings = useQuery({
    queryKey: createQueryKey('bookings', 'month', month),
    queryFn: () => listMonthBookings(clubId, month),
  });

  function getStatus(): QueryStatus {
    const emptyQueries = [events, bookings].filter(
      query => query.data === undefined,
    );
    if (emptyQueries.length === 0) {
      return 'success';
    }
    return emptyQueries.some(query => query.isError) ? 'error' : 'pending';
  }

  return {
    events: events.data ?? [],
    bookings: bookings.data ?? [],
    status: getStatus(),
    refetch: () => Promise.all([events.refetch(), bookings.refetch()]),
  };
}
