import {useTranslation} from 'react-i18next';

import type {Payment} from '../../services/payments';
import {useStoredFile} from '../files/useStoredFile';
import {useCurrentUserQuery} from '../session/useCurrentUser';

export function useReceiptFile(payment: Payment) {
  const {t} = useTranslation();
  const {data: user} = useCurrentUserQuery();

  return useStoredFile({
    category: 'receipts',
    id: payment.id,
    // The server renders these three into the PDF.
    version: `${user?.locale}-${payment.refund_status}-${payment.is_reversed}`,
    name: `${t('payments.receipt.document', {number: payment.receipt_number})}.pdf`,
    mimeType: 'application/pdf',
    path: `/clubs/${payment.club_id}/payments/${payment.id}/receipt`,
  });
}
