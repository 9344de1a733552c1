import {useNavigation} from '@react-navigation/native';
import {useIsMutating, useMutation} from '@tanstack/react-query';

import {refreshDuePayment, startDuePayment} from '../../services/payments';
import {useClubStore} from '../../store/clubStore';
import {useExclusiveMutate} from '../app/useExclusiveMutate';
import {useIsOffline} from '../connection/useIsOffline';
import {useClubId} from '../session/useClubScope';
import {useInvalidateTopics} from '../session/useInvalidateTopics';
import {usePaymentSheet} from './usePaymentSheet';

const PAYMENT_KEY = ['payDue'];
const REFRESH_KEY = ['refreshDuePayment'];

/** True from the sheet's closing until the dues reflect what happened in it. */
export function useIsRefreshingPayment(): boolean {
  return useIsMutating({mutationKey: REFRESH_KEY}) > 0;
}

/**
 * `mutate(dueId)` creates the intent, presents the sheet and opens the result
 * screen. `error` is set if the payment could not start.
 */
export function usePayDue() {
  const navigation = useNavigation();
  const clubId = useClubId();
  const invalidateTopics = useInvalidateTopics();
  const presentPaymentSheet = usePaymentSheet();
  const isOffline = useIsOffline();
  const pendingPaymentCount = useIsMutating({mutationKey: PAYMENT_KEY});

  const refreshPayment = useMutation({
    mutationKey: REFRESH_KEY,
    mutationFn: (dueId: string) => refreshDuePayment(clubId, dueId),
    onSettled: () => invalidateTopics('dues', 'home'),
  });

  const payDue = useMutation({
    mutationKey: PAYMENT_KEY,
    mutationFn: async (dueId: string) =>
      presentPaymentSheet(await startDuePayment(clubId, dueId)),
    onSuccess: (sheetResult, dueId) => {
      refreshPayment.mutate(dueId);
      // A notification tap may have switched the club while the sheet was open.
      if (useClubStore.getState().clubId === clubId) {
        navigation.navigate('PaymentResult', {dueId, sheetResult});
      }
    },
    onError: () => {
      void invalidateTopics('dues', 'home');
    },
  });

  const mutate = useExclusiveMutate(payDue);

  // The provider can present only one sheet at a time.
  const isOtherPaymentPending = pendingPaymentCount > 0 && !payDue.isPending;
  return {...payDue, mutate, isDisabled: isOffline || isOtherPaymentPending};
}
