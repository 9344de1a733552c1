import type {PaymentSheetResult} from '../../adapters/PaymentSheet';
import type {Due} from '../../services/payments';

export type PaymentOutcome = Exclude<Due['state'], 'open'>;

// A sheet's success is only ever `settling`: the server alone decides `paid`.
const outcomesBySheetResult: Record<PaymentSheetResult, PaymentOutcome> = {
  success: 'settling',
  cancelled: 'not_completed',
  failed: 'failed',
};

/** The server's state, or the sheet's result while the server knows of no attempt. */
export function getPaymentOutcome(
  due: Due | undefined,
  sheetResult: PaymentSheetResult,
): PaymentOutcome {
  if (
    due === undefined ||
    due.state === 'open' ||
    due.state === 'not_completed'
  ) {
    return outcomesBySheetResult[sheetResult];
  }
  return due.state;
}
