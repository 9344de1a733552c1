import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Button} from '../../../components/Button';
import {AttentionCard} from '../../../components/Card';
import {IconCircle} from '../../../components/IconCircle';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {usePayDue} from '../../../hooks/payments/usePayDue';
import type {OutstandingDues} from '../../../services/home';

const MIN_TEXT_WIDTH = 128;

export function OutstandingDuesCard({dues}: {dues: OutstandingDues}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const payDue = usePayDue();
  const {fontScale} = useWindowDimensions();

  const isSingleDue = dues.count === 1;
  const amount = formatAmount(dues.total_cents, dues.currency);
  const openFees = () => navigation.navigate('Fees');
  const startPayment = () => payDue.mutate(dues.earliest_due.id);

  return (
    <AttentionCard className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <IconCircle icon="wallet" tone="warning" />
        <View
          accessible
          className="shrink grow-[100]"
          style={{flexBasis: MIN_TEXT_WIDTH * fontScale}}>
          <Text variant="subheading">{t('home.dues.title', {amount})}</Text>
          <Text tone="secondary">
            {t('home.dues.count', {count: dues.count})}
          </Text>
        </View>
        {dues.can_pay ? (
          <Button
            variant="accent"
            size="small"
            label={t('home.dues.pay')}
            isLoading={payDue.isPending}
            disabled={payDue.isDisabled}
            onPress={isSingleDue ? startPayment : openFees}
            className="grow"
          />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t('home.dues.view')}
            onPress={openFees}
            className="grow"
          />
        )}
      </View>
      {payDue.error && (
        <Notice tone="error" message={getErrorMessage(payDue.error)} />
      )}
    </AttentionCard>
  );
}
