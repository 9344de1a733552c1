import {useMutation, useQueryClient} from '@tanstack/react-query';

import {ApiError} from '../../services/ApiError';
import {
  type Booking,
  type BookingRequest,
  cancelBooking,
  createBooking,
  rescheduleBooking,
  type SlotReference,
} from '../../services/bookings';
import {useClubScope} from '../session/useClubScope';
import {useInvalidateTopics} from '../session/useInvalidateTopics';
import {createBookingQuery} from './useBookingQueries';

/** Returns a function that refetches everything in which a booking appears. */
export function useInvalidateBookings(): () => Promise<void> {
  const invalidateTopics = useInvalidateTopics();
  // The topic `dues` also covers the receipts of bookings.
  return () => invalidateTopics('availability', 'bookings', 'dues', 'home');
}

function useBookingMutation<Variables = void>(
  sendRequest: (clubId: string, variables: Variables) => Promise<Booking>,
) {
  const scope = useClubScope();
  const queryClient = useQueryClient();
  const invalidateBookings = useInvalidateBookings();

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(scope.clubId, variables),
    onSuccess: booking => {
      queryClient.setQueryData(
        createBookingQuery(scope, booking.id).queryKey,
        booking,
      );
      void invalidateBookings();
    },
    // A refusal means that the screen was out of date, so it is shown with fresh data.
    onError: error =>
      error instanceof ApiError ? invalidateBookings() : undefined,
  });
}

export function useCreateBooking() {
  return useBookingMutation<BookingRequest>(createBooking);
}

export function useRescheduleBooking(bookingId: string) {
  return useBookingMutation((clubId, slot: SlotReference) =>
    rescheduleBooking(clubId, bookingId, slot),
  );
}

export function useCancelBooking(bookingId: string) {
  return useBookingMutation(clubId => cancelBooking(clubId, bookingId));
}
