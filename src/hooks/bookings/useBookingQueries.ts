import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type BookingPeriod,
  getBooking,
  getRebookingSuggestion,
  listBookablePersons,
  listBookings,
} from '../../services/bookings';
import {createPaginatedQuery, flattenPages} from '../app/pagination';
import {createHomeQuery} from '../home/useHomeQuery';
import {type ClubScope, useClubScope} from '../session/useClubScope';
import {getBookingRefetchDelay} from './refetchDelay';

const BOOKING_PERIODS: BookingPeriod[] = ['upcoming', 'past'];

function createBookingListQuery(
  {clubId, createQueryKey}: ClubScope,
  period: BookingPeriod,
) {
  return createPaginatedQuery(
    createQueryKey('bookings', 'list', period),
    cursor => listBookings(clubId, period, cursor),
  );
}

export function useBookingListQuery(period: BookingPeriod) {
  return useInfiniteQuery({
    ...createBookingListQuery(useClubScope(), period),
    select: flattenPages,
    refetchInterval: query =>
      getBookingRefetchDelay(flattenPages(query.state.data)),
  });
}

export function createBookingQuery(
  {clubId, createQueryKey}: ClubScope,
  bookingId: string,
) {
  return queryOptions({
    queryKey: createQueryKey('bookings', 'detail', bookingId),
    queryFn: () => getBooking(clubId, bookingId),
  });
}

/** Starts from the copy in a list or on Home, so that the booking opens at once and offline. */
export function useBookingQuery(bookingId: string) {
  const scope = useClubScope();
  const queryClient = useQueryClient();

  const findCachedBooking = () => {
    const home = queryClient.getQueryData(createHomeQuery(scope).queryKey);
    return BOOKING_PERIODS.map(period => createBookingListQuery(scope, period))
      .map(({queryKey}) => queryClient.getQueryData(queryKey))
      .flatMap(flattenPages)
      .concat(home?.next_booking ?? [])
      .find(booking => booking.id === bookingId);
  };

  return useQuery({
    ...createBookingQuery(scope, bookingId),
    initialData: findCachedBooking,
    initialDataUpdatedAt: 0,
    refetchInterval: ({state}) =>
      state.data ? getBookingRefetchDelay([state.data]) : false,
  });
}

export function useBookablePersonsQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('bookings', 'persons'),
    queryFn: () => listBookablePersons(clubId),
    // A count drops without any update when one of the bookings starts.
    refetchOnMount: 'always',
  });
}

/** `data` is null if no slot with the booking's weekday and time is free. */
export function useRebookingSuggestionQuery(bookingId: string) {
  const {clubId, createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('bookings', 'rebooking', bookingId),
    queryFn: () => getRebookingSuggestion(clubId, bookingId),
    meta: {isPersisted: false},
  });
}
