import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {StoredFile} from '../../adapters/FileStore';
import {Button} from '../../components/Button';
import {BackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScrollContainer';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useShareFile} from '../../hooks/files/useShareFile';
import {usePaymentQuery} from '../../hooks/payments/usePaymentQueries';
import {useReceiptFile} from '../../hooks/payments/useReceiptFile';
import type {RootScreenProps} from '../../navigation/types';
import type {Payment} from '../../services/payments';
import {PaymentAdjustmentNotice} from './components/PaymentAdjustmentNotice';

const pageSkeleton = (
  <Skeleton>
    <SkeletonBlock className="h-[480px] rounded-2xl" />
  </Skeleton>
);

function ReceiptDocument({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const {PdfViewer} = useAdapters();
  const shareFile = useShareFile();
  const fileQuery = useReceiptFile(payment);
  const file = fileQuery.data;
  const [unreadableFile, setUnreadableFile] = useState<StoredFile>();

  if (file === undefined) {
    return <QueryFallback query={fileQuery} skeleton={pageSkeleton} />;
  }

  return (
    <>
      <View className="flex-1 gap-3.5 px-5">
        <PaymentAdjustmentNotice payment={payment} />
        {file === unreadableFile && (
          <Notice tone="error" message={t('payments.receipt.unreadable')} />
        )}
        <View className="flex-1">
          <PdfViewer
            key={file.uri}
            uri={file.uri}
            accessibilityLabel={t('payments.receipt.document', {
              number: payment.receipt_number,
            })}
            onError={() => setUnreadableFile(file)}
          />
        </View>
      </View>
      <ScreenFooter>
        <Button
          icon="share"
          label={t('payments.receipt.share')}
          onPress={() => shareFile(file)}
        />
      </ScreenFooter>
    </>
  );
}

export function ReceiptScreen({route}: RootScreenProps<'Receipt'>) {
  const {t} = useTranslation();
  const paymentQuery = usePaymentQuery(route.params.paymentId);
  const payment = paymentQuery.data;

  return (
    <Screen header={<BackHeader title={t('payments.receipt.title')} />}>
      {payment ? (
        <ReceiptDocument payment={payment} />
      ) : (
        <QueryFallback query={paymentQuery} skeleton={pageSkeleton} />
      )}
    </Screen>
  );
}
