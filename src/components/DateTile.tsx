import {View} from 'react-native';

import {useFormatters} from '../formatters/useFormatters';
import {joinClasses} from '../theme/joinClasses';
import {toneFillClasses, type Tone} from '../theme/tones';
import {Text} from './Text';

interface DateTileProps {
  /** An ISO date or a club timestamp. */
  date: string;
  /** What stands above the day of the month. */
  caption?: 'month' | 'weekday';
  tone?: Tone;
}

export function DateTile({
  date,
  caption = 'month',
  tone = 'info',
}: DateTileProps) {
  const {formatDate} = useFormatters();

  return (
    <View
      className={joinClasses(
        'min-h-14 min-w-13 items-center justify-center rounded-2xl p-1.5',
        toneFillClasses[tone],
      )}>
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={1.4}>
        {formatDate(date, caption)}
      </Text>
      <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}
