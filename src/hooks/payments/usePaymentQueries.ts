import {useInfiniteQuery, useQuery} from '@tanstack/react-query';

import {
  type Due,
  getDue,
  getPayment,
  listBookingPayments,
  listDues,
} from '../../services/payments';
import {createPaginatedQuery} from '../app/pagination';
import {useClubScope} from '../session/useClubScope';
import {SETTLEMENT_POLL_INTERVAL_MS} from './usePaymentSheet';

const LATE_EVENT_POLL_INTERVAL_MS = 5000;

function isSettling(due: Due): boolean {
  return due.state === 'settling';
}

function getDuePollInterval(due: Due | undefined): number | false {
  if (due !== undefined && isSettling(due)) {
    return SETTLEMENT_POLL_INTERVAL_MS;
  }
  // The provider's event about the last attempt can arrive after the sheet has closed.
  return due?.is_outstanding ? LATE_EVENT_POLL_INTERVAL_MS : false;
}

export function useDueQuery(dueId: string) {
  const {clubId, createQueryKey} = useClubScope();
  return useQuery({
    queryKey: createQueryKey('dues', 'detail', dueId),
    queryFn: () => getDue(clubId, dueId),
    refetchInterval: query => getDuePollInterval(query.state.data),
    meta: {isPersisted: false},
  });
}

export function useDuesQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useInfiniteQuery({
    ...createPaginatedQuery(createQueryKey('dues', 'list'), cursor =>
      listDues(clubId, cursor),
    ),
    refetchInterval: query =>
      query.state.data?.pages[0].items.some(isSettling)
        ? SETTLEMENT_POLL_INTERVAL_MS
        : false,
  });
}

export function useBookingPaymentsQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useInfiniteQuery(
    createPaginatedQuery(createQueryKey('dues', 'bookingPayments'), cursor =>
      listBookingPayments(clubId, cursor),
    ),
  );
}

export function usePaymentQuery(paymentId: string) {
  const {clubId, createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('dues', 'payment', paymentId),
    queryFn: () => getPayment(clubId, paymentId),
  });
}
