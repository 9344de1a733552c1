import type {TFunction} from 'i18next';

import type {Formatters} from '../../formatters/formatters';
import type {Due, PaymentSummary} from '../../services/payments';

export function formatDueTitle(due: Due): string {
  return due.is_dependant ? `${due.title} · ${due.first_name}` : due.title;
}

export function formatDuePeriod(
  due: Due,
  formatters: Formatters,
): string | null {
  return (
    due.period_start &&
    due.period_end &&
    formatters.formatMonthRange(due.period_start, due.period_end)
  );
}

export function formatFailureReason(
  payment: PaymentSummary | null,
  t: TFunction,
): string {
  return t(`payments.failureReasons.${payment?.failure_reason ?? 'other'}`);
}
