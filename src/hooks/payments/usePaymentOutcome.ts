import type {PaymentSheetResult} from '../../adapters/PaymentSheet';
import type {Due} from '../../services/payments';
import {useIsRefreshingPayment} from './usePayDue';
import type {useDueQuery} from './usePaymentQueries';

export type PaymentOutcome = Exclude<Due['state'], 'open'>;

// A sheet's success is only ever `settling`: the server alone decides `paid`.
const outcomesBySheetResult: Record<PaymentSheetResult, PaymentOutcome> = {
  success: 'settling',
  cancelled: 'not_completed',
  failed: 'failed',
};

/** The server's state, or the sheet's result until the server knows of this attempt. */
export function usePaymentOutcome(
  dueQuery: ReturnType<typeof useDueQuery>,
  sheetResult: PaymentSheetResult,
): PaymentOutcome {
  const isOutdated = useIsRefreshingPayment() || dueQuery.isError;
  const state = dueQuery.data?.state ?? 'open';

  // An outdated failure may be that of an earlier attempt.
  if (
    state === 'open' ||
    state === 'not_completed' ||
    (state === 'failed' && isOutdated)
  ) {
    return outcomesBySheetResult[sheetResult];
  }
  return state;
}
