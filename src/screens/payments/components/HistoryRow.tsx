import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {IconCircle} from '../../../components/IconCircle';
import {Divider} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import {joinClasses} from '../../../theme/joinClasses';
import type {HistoryEntry} from '../historyEntries';
import {adjustmentTones, getPaymentAdjustment} from '../paymentAdjustment';

// Below this width, in points at normal text size, the amount would squeeze the title.
const MIN_WIDTH_FOR_TRAILING_AMOUNT = 360;

interface HistoryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Rows are virtualised one by one, and together draw a single card. */
export function HistoryRow({entry, isFirst, isLast}: HistoryRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatDate} = useFormatters();
  const {width, fontScale} = useWindowDimensions();

  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_AMOUNT;
  const {payment, settlement} = entry;
  const adjustment = getPaymentAdjustment(payment);
  const settlementTone = settlement === 'cancelled' ? 'neutral' : 'success';
  const amount = formatAmount(entry.amountCents, entry.currency);
  const statusText = adjustment
    ? t(`payments.adjustments.${adjustment}.title`)
    : t(`payments.settlements.${settlement}`, {
        date: formatDate(entry.settledAt),
      });

  return (
    <View
      className={joinClasses(
        'border-x border-card-border bg-card px-4',
        isFirst && 'rounded-t-3xl border-t pt-1',
        isLast && 'rounded-b-3xl border-b pb-1',
      )}>
      <ListRow
        leading={
          <IconCircle
            icon="receipt"
            tone={adjustment ? adjustmentTones[adjustment] : settlementTone}
          />
        }
        title={entry.title}
        subtitle={isNarrow ? `${amount}\n${statusText}` : statusText}
        trailing={!isNarrow && <Text variant="label">{amount}</Text>}
        onPress={
          payment?.receipt_url
            ? () => navigation.navigate('Receipt', {paymentId: payment.id})
            : undefined
        }
      />
      {!isLast && <Divider />}
    </View>
  );
}
