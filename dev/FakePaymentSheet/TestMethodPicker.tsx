import {useState} from 'react';

import type {PaymentMethodType} from '../../src/adapters/PaymentSheet';
import {ListGroup} from '../../src/components/ListGroup';
import {OptionRow} from '../../src/components/OptionRow';
import {SegmentedControl} from '../../src/components/SegmentedControl';
import {TEST_PAYMENT_METHODS} from './testPaymentMethods';
import {useSheetText} from './useSheetText';

interface TestMethodPickerProps {
  methodTypes: PaymentMethodType[];
  selectedNumber: string;
  onChange: (number: string) => void;
}

export function TestMethodPicker({
  methodTypes,
  selectedNumber,
  onChange,
}: TestMethodPickerProps) {
  const text = useSheetText();
  const [methodType, setMethodType] = useState<PaymentMethodType>('card');

  const changeMethodType = (nextType: PaymentMethodType) => {
    setMethodType(nextType);
    onChange(TEST_PAYMENT_METHODS[nextType][0].number);
  };

  return (
    <>
      {methodTypes.length > 1 && (
        <SegmentedControl
          options={methodTypes.map(value => ({value, label: text[value]}))}
          value={methodType}
          onChange={changeMethodType}
        />
      )}
      <ListGroup>
        {TEST_PAYMENT_METHODS[methodType].map(({number, scenario}) => (
          <OptionRow
            key={number}
            icon={methodType === 'card' ? 'card' : 'bank'}
            title={number}
            subtitle={text.scenarios[scenario]}
            isSelected={number === selectedNumber}
            onPress={() => onChange(number)}
          />
        ))}
      </ListGroup>
    </>
  );
}
