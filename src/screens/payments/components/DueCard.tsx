import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {usePayDue} from '../../../hooks/payments/usePayDue';
import type {Due} from '../../../services/payments';
import type {Tone} from '../../../theme/tones';
import {
  formatDuePeriod,
  formatDueTitle,
  formatFailureReason,
} from '../paymentText';

const statusTones: Record<Due['status'], Tone> = {
  open: 'warning',
  processing: 'info',
  failed: 'error',
  paid: 'success',
};

function formatStateNote(due: Due, t: TFunction): string | null {
  switch (due.state) {
    case 'failed':
      return formatFailureReason(due.payment, t);
    case 'not_completed':
    case 'settling':
    case 'debit_submitted':
      return t(`payments.stateNotes.${due.state}`);
    default:
      return due.is_replacement ? t('payments.stateNotes.replacement') : null;
  }
}

/** A due that is not settled yet. */
export function DueCard({due}: {due: Due}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const getErrorMessage = useErrorMessage();
  const payDue = usePayDue();

  const title = formatDueTitle(due);
  const amount = formatters.formatAmount(due.amount_cents, due.currency);
  const period = formatDuePeriod(due, formatters);
  const date = formatters.formatDate(
    due.due_date,
    period ? 'dayMonth' : 'medium',
  );
  const stateNote = formatStateNote(due, t);
  // The server keeps an abandoned payment `processing`, but the member still has to pay.
  const status = due.state === 'not_completed' ? 'open' : due.status;
  const isRetry = due.state === 'failed' || payDue.isError;
  const actionLabel = isRetry ? t('payments.tryAgain') : t('payments.pay');

  return (
    <Card className="gap-3">
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
          <Text variant="subheading" className="shrink">
            {title}
          </Text>
          <Badge
            tone={statusTones[status]}
            label={t(`payments.statuses.${status}`)}
          />
        </View>
        <Text tone="secondary">
          {period
            ? t('payments.periodAndDueDate', {period, date})
            : t('payments.dueDate', {date})}
        </Text>
        {stateNote !== null && (
          <Text tone={statusTones[status]}>{stateNote}</Text>
        )}
      </View>
      {payDue.error && due.can_pay && (
        <Notice tone="error" message={getErrorMessage(payDue.error)} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{amount}</Text>
        {due.can_pay && (
          <Button
            size="small"
            variant={isRetry ? 'primary' : 'accent'}
            label={actionLabel}
            accessibilityLabel={`${actionLabel}, ${amount}, ${title}`}
            isLoading={payDue.isPending}
            disabled={payDue.isDisabled}
            onPress={() => payDue.mutate(due.id)}
          />
        )}
      </View>
    </Card>
  );
}
