import {View} from 'react-native';

import {SectionLabel} from './Header';
import type {IconName} from './Icon';
import {ListGroup} from './ListGroup';
import {OptionRow} from './OptionRow';

interface RadioGroupProps<Value> {
  title: string;
  options: {value: Value; title: string; icon?: IconName}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  title,
  options,
  value: selectedValue,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <>
      <SectionLabel title={title} />
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map(({value, ...rowProps}) => (
            <OptionRow
              key={value}
              isSelected={value === selectedValue}
              onPress={() => onChange(value)}
              {...rowProps}
            />
          ))}
        </ListGroup>
      </View>
    </>
  );
}
