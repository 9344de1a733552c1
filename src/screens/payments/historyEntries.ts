import type {Due, Payment, PaymentSummary} from '../../services/payments';
import {formatDueTitle} from './paymentText';

/** A settled due or a booking's payment, as one row of the history. */
export interface HistoryEntry {
  id: string;
  title: string;
  amountCents: number;
  currency: string;
  settlement: 'paid' | NonNullable<Due['void_reason']>;
  settledAt: string;
  payment: PaymentSummary | null;
}

export function isSettled(due: Due): boolean {
  return due.state === 'paid' || due.state === 'voided';
}

export function createDueEntry(due: Due): HistoryEntry {
  return {
    id: due.id,
    title: formatDueTitle(due),
    amountCents: due.amount_cents,
    currency: due.currency,
    settlement: due.void_reason ?? 'paid',
    settledAt: due.voided_at ?? due.paid_at ?? due.due_date,
    payment: due.payment,
  };
}

export function createPaymentEntry(payment: Payment): HistoryEntry {
  return {
    id: payment.id,
    title: payment.description,
    amountCents: payment.amount_cents,
    currency: payment.currency,
    settlement: 'paid',
    settledAt: payment.paid_at,
    payment,
  };
}
