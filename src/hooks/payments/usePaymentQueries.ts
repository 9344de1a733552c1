import {queryOptions, useInfiniteQuery, useQuery} from '@tanstack/react-query';

import {
  type Due,
  getDue,
  getPayment,
  listBookingPayments,
  listDues,
} from '../../services/payments';
import {type ClubScope, useClubScope} from '../session/useClubScope';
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

function createDueQuery({clubId, createQueryKey}: ClubScope, dueId: string) {
  return queryOptions({
    queryKey: createQueryKey('dues', 'detail', dueId),
    queryFn: () => getDue(clubId, dueId),
    refetchInterval: query => getDuePollInterval(query.state.data),
    meta: {isPersisted: false},
  });
}

export function useDueQuery(dueId: string) {
  return useQuery(createDueQuery(useClubScope(), dueId));
}

export function useDuesQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useInfiniteQuery({
    queryKey: createQueryKey('dues', 'list'),
    queryFn: ({pageParam}) => listDues(clubId, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: page => page.next_cursor,
    refetchInterval: query =>
      query.state.data?.pages[0].items.some(isSettling)
        ? SETTLEMENT_POLL_INTERVAL_MS
        : false,
  });
}

export function useBookingPaymentsQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useInfiniteQuery({
    queryKey: createQueryKey('dues', 'bookingPayments'),
    queryFn: ({pageParam}) =>
      listBookingPayments(clubId, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: page => page.next_cursor,
  });
}

export function usePaymentQuery(paymentId: string) {
  const {clubId, createQueryKey} = useClubScope();

  return useQuery({
    queryKey: createQueryKey('dues', 'payment', paymentId),
    queryFn: () => getPayment(clubId, paymentId),
  });
}
