import type {PaymentSummary} from '../../services/payments';
import type {Tone} from '../../theme/tones';

/** What happened to a payment after it succeeded: a refund's status, or a reversal. */
type PaymentAdjustment =
  NonNullable<PaymentSummary['refund_status']> | 'reversed';

export const adjustmentTones: Record<PaymentAdjustment, Tone> = {
  pending: 'info',
  succeeded: 'info',
  failed: 'error',
  reversed: 'warning',
};

export function getPaymentAdjustment(
  payment: PaymentSummary | null,
): PaymentAdjustment | null {
  return payment?.is_reversed ? 'reversed' : (payment?.refund_status ?? null);
}
