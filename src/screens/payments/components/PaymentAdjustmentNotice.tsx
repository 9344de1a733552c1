import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useClub} from '../../../hooks/session/useClub';
import type {PaymentSummary} from '../../../services/payments';
import {useContactAction} from '../../membership/useContactAction';
import {adjustmentTones, getPaymentAdjustment} from '../paymentAdjustment';

/** Explains a payment's refund or reversal, and renders nothing without one. */
export function PaymentAdjustmentNotice({
  payment,
}: {
  payment: PaymentSummary | null;
}) {
  const {t} = useTranslation();
  const {contact_email: email} = useClub();
  const contactAction = useContactAction();
  const adjustment = getPaymentAdjustment(payment);

  if (adjustment === null) {
    return null;
  }
  return (
    <Notice
      tone={adjustmentTones[adjustment]}
      title={t(`payments.adjustments.${adjustment}.title`)}
      message={t(`payments.adjustments.${adjustment}.message`, {email})}
      action={adjustment === 'failed' ? contactAction : undefined}
    />
  );
}
