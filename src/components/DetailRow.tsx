import {View} from 'react-native';

import type {TextTone} from '../theme/tones';
import {Text} from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: TextTone;
}

/** A label and its value, which moves to its own line when both do not fit. */
export function DetailRow({label, value, tone}: DetailRowProps) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-4 py-3">
      <Text tone="secondary">{label}</Text>
      <Text variant="label" tone={tone} className="shrink">
        {value}
      </Text>
    </View>
  );
}
