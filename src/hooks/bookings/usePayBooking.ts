import {useMutation, useQuery} from '@tanstack/react-query';

import type {PaymentSheetResult} from '../../adapters/PaymentSheet';
import {type Booking, startBookingPayment} from '../../services/bookings';
import {useExclusiveMutate} from '../app/useExclusiveMutate';
import {
  SETTLEMENT_POLL_INTERVAL_MS,
  usePaymentSheet,
} from '../payments/usePaymentSheet';
import {useClubScope} from '../session/useClubScope';
import {useInvalidateBookings} from './useBookingMutations';
import {createBookingQuery} from './useBookingQueries';

/** The hold is paid for, but the provider's event has not reached the server. */
export function isPaymentSettling(
  booking: Booking,
  sheetResult?: PaymentSheetResult,
): boolean {
  return (
    booking.status === 'awaiting_payment' &&
    (sheetResult === 'success' || booking.payment?.status === 'settling')
  );
}

/** Presents the payment sheet for a hold, then polls the booking while the payment settles. */
export function usePayBooking(bookingId: string) {
  const scope = useClubScope();
  const presentPaymentSheet = usePaymentSheet();
  const invalidateBookings = useInvalidateBookings();

  const mutation = useMutation({
    // Mutations of one scope run in order; the provider presents one sheet at a time.
    scope: {id: 'payBooking'},
    mutationFn: async () =>
      presentPaymentSheet(await startBookingPayment(scope.clubId, bookingId)),
    onSettled: () => {
      void invalidateBookings();
    },
  });

  useQuery({
    ...createBookingQuery(scope, bookingId),
    refetchInterval: ({state}) =>
      state.data && isPaymentSettling(state.data, mutation.data)
        ? SETTLEMENT_POLL_INTERVAL_MS
        : false,
  });

  return {...mutation, mutate: useExclusiveMutate(mutation)};
}
