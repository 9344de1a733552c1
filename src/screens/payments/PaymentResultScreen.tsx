import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import type {IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {Notice} from '../../components/Notice';
import {ResultLayout} from '../../components/ResultLayout';
import {Spinner} from '../../components/Spinner';
import {formatFullName} from '../../formatters/names';
import {useFormatters} from '../../formatters/useFormatters';
import {useErrorMessage} from '../../hooks/app/useErrorMessage';
import {usePayDue} from '../../hooks/payments/usePayDue';
import {
  type PaymentOutcome,
  usePaymentOutcome,
} from '../../hooks/payments/usePaymentOutcome';
import {useDueQuery} from '../../hooks/payments/usePaymentQueries';
import type {RootScreenProps} from '../../navigation/types';
import type {Due} from '../../services/payments';
import type {Tone} from '../../theme/tones';
import {PaymentAdjustmentNotice} from './components/PaymentAdjustmentNotice';
import {formatDuePeriod, formatFailureReason} from './paymentText';

const outcomeStyles: Record<PaymentOutcome, {tone: Tone; icon: IconName}> = {
  settling: {tone: 'info', icon: 'timer'},
  debit_submitted: {tone: 'info', icon: 'bank'},
  paid: {tone: 'success', icon: 'checkCircle'},
  not_completed: {tone: 'warning', icon: 'wallet'},
  failed: {tone: 'error', icon: 'closeCircle'},
  voided: {tone: 'info', icon: 'info'},
};

function DueDetails({due}: {due: Due}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const period = formatDuePeriod(due, formatters);

  return (
    <>
      <PaymentAdjustmentNotice payment={due.payment} />
      <ListGroup>
        <DetailRow label={t('payments.details.fee')} value={due.title} />
        {period !== null && (
          <DetailRow label={t('payments.details.period')} value={period} />
        )}
        <DetailRow
          label={t('payments.details.person')}
          value={formatFullName(due)}
        />
        <DetailRow
          label={t('payments.details.amount')}
          value={formatters.formatAmount(due.amount_cents, due.currency)}
        />
      </ListGroup>
    </>
  );
}

export function PaymentResultScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentResult'>) {
  const {dueId, sheetResult} = route.params;
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dueQuery = useDueQuery(dueId);
  const outcome = usePaymentOutcome(dueQuery, sheetResult);
  const payDue = usePayDue();

  const {data: due, error: loadError, refetch} = dueQuery;
  const payment = due?.payment ?? null;
  const canRetry =
    (outcome === 'failed' || outcome === 'not_completed') &&
    due?.can_pay !== false;

  return (
    <ResultLayout
      {...outcomeStyles[outcome]}
      title={t(`payments.outcomes.${outcome}.title`)}
      message={t(`payments.outcomes.${outcome}.message`, {
        reason: formatFailureReason(payment, t),
      })}
      actions={
        <>
          {canRetry && (
            <Button
              variant={outcome === 'failed' ? 'primary' : 'accent'}
              label={
                outcome === 'failed'
                  ? t('payments.tryAgain')
                  : t('payments.payNow')
              }
              isLoading={payDue.isPending}
              disabled={payDue.isDisabled}
              onPress={() => payDue.mutate(dueId)}
            />
          )}
          <Button
            variant={canRetry ? 'text' : 'primary'}
            label={canRetry ? t('payments.later') : t('payments.done')}
            onPress={navigation.goBack}
          />
          {payment?.receipt_url ? (
            <Button
              variant="text"
              size="small"
              label={t('payments.viewReceipt')}
              onPress={() =>
                navigation.navigate('Receipt', {paymentId: payment.id})
              }
            />
          ) : null}
        </>
      }>
      {due && <DueDetails due={due} />}
      {!due && loadError && (
        <Notice
          tone="warning"
          message={getErrorMessage(loadError)}
          action={{label: t('components.retry'), onPress: refetch}}
        />
      )}
      {payDue.error && canRetry && (
        <Notice tone="error" message={getErrorMessage(payDue.error)} />
      )}
      {outcome === 'settling' && <Spinner />}
    </ResultLayout>
  );
}
