import {useNavigation} from '@react-navigation/native';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import {refreshDuePayment, startDuePayment} from '../../services/payments';
import {useIsOffline} from '../connection/useIsOffline';
import {useClubScope} from '../session/useClubScope';
import {useInvalidateTopics} from '../session/useInvalidateTopics';
import {createDueQuery} from './usePaymentQueries';
import {usePaymentSheet} from './usePaymentSheet';

const mutationKey = ['payDue'];

/**
 * `mutate(dueId)` creates the intent, presents the sheet and opens the result
 * screen. `error` is set if the payment could not start.
 */
export function usePayDue() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const scope = useClubScope();
  const invalidateTopics = useInvalidateTopics();
  const presentPaymentSheet = usePaymentSheet();
  const isOffline = useIsOffline();
  const pendingPaymentCount = useIsMutating({mutationKey});

  const refreshDue = async (dueId: string) => {
    const {queryKey} = createDueQuery(scope, dueId);
    try {
      queryClient.setQueryData(
        queryKey,
        await refreshDuePayment(scope.clubId, dueId),
      );
    } catch {
      // The result screen must not present an earlier attempt's state as this one's.
      void queryClient.resetQueries({queryKey});
    }
  };

  const mutation = useMutation({
    mutationKey,
    mutationFn: async (dueId: string) => {
      const intent = await startDuePayment(scope.clubId, dueId);
      const sheetResult = await presentPaymentSheet(intent);
      await refreshDue(dueId);
      return sheetResult;
    },
    onSuccess: (sheetResult, dueId) =>
      navigation.navigate('PaymentResult', {dueId, sheetResult}),
    onSettled: () => {
      void invalidateTopics('dues', 'home');
    },
  });

  // The provider can present only one sheet at a time.
  const isOtherPaymentPending = pendingPaymentCount > 0 && !mutation.isPending;
  return {...mutation, isDisabled: isOffline || isOtherPaymentPending};
}
