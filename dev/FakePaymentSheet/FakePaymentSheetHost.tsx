import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Badge} from '../../src/components/Badge';
import {Button} from '../../src/components/Button';
import {IconButton} from '../../src/components/IconButton';
import {Notice} from '../../src/components/Notice';
import {Text} from '../../src/components/Text';
import {createFormatters} from '../../src/formatters/formatters';
import type {FakePaymentSheet, Presentation} from './FakePaymentSheet';
import {SheetFrame} from './SheetFrame';
import {TestMethodPicker} from './TestMethodPicker';
import {TEST_PAYMENT_METHODS} from './testPaymentMethods';
import {useSheetText} from './useSheetText';

type AttemptStatus = 'idle' | 'confirming' | 'declined' | 'unavailable';

function PresentedSheet({request, confirmIntent, closeSheet}: Presentation) {
  const {t, i18n} = useTranslation();
  const text = useSheetText();
  const [number, setNumber] = useState<string>(
    TEST_PAYMENT_METHODS.card[0].number,
  );
  const [status, setStatus] = useState<AttemptStatus>('idle');
  const amount = createFormatters(i18n.language, t).formatAmount(
    request.amountCents,
    request.currency,
  );

  // As with the real provider, a decline leaves the sheet open for another card.
  const submitPayment = async () => {
    setStatus('confirming');
    try {
      if ((await confirmIntent(number)) === 'declined') {
        setStatus('declined');
      } else {
        closeSheet('success');
      }
    } catch {
      setStatus('unavailable');
    }
  };

  const dismissSheet = () => {
    if (status !== 'confirming') {
      closeSheet(status === 'idle' ? 'cancelled' : 'failed');
    }
  };

  return (
    <SheetFrame
      title={text.title}
      colorScheme={request.colorScheme}
      onClose={dismissSheet}>
      <View className="flex-row items-center justify-between">
        <Badge tone="warning" label={text.testMode} />
        <IconButton
          icon="closeCircle"
          label={t('components.close')}
          onPress={dismissSheet}
        />
      </View>
      <View>
        <Text tone="secondary">{request.merchantName}</Text>
        <Text role="heading" variant="display">
          {amount}
        </Text>
      </View>
      <TestMethodPicker
        methodTypes={request.paymentMethodTypes}
        selectedNumber={number}
        onChange={setNumber}
      />
      {(status === 'declined' || status === 'unavailable') && (
        <Notice tone="error" message={text[status]} />
      )}
      <Button
        variant="accent"
        icon="lock"
        label={text.pay(amount)}
        isLoading={status === 'confirming'}
        onPress={submitPayment}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {text.footnote}
      </Text>
    </SheetFrame>
  );
}

export function FakePaymentSheetHost({sheet}: {sheet: FakePaymentSheet}) {
  const {presentation} = useStore(sheet.store);
  return presentation && <PresentedSheet {...presentation} />;
}
