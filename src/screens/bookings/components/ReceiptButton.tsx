import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import type {PaymentSummary} from '../../../services/payments';

/** Renders nothing while the payment has no receipt. */
export function ReceiptButton({payment}: {payment: PaymentSummary | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (!payment?.receipt_url) {
    return null;
  }
  return (
    <Button
      variant="text"
      size="small"
      label={t('payments.viewReceipt')}
      onPress={() => navigation.navigate('Receipt', {paymentId: payment.id})}
    />
  );
}
