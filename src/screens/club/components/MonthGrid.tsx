import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {
  addMonths,
  getMonth,
  listWeeks,
} from '../../../formatters/calendarLayout';
import {useFormatters} from '../../../formatters/useFormatters';
import {CalendarMark} from './CalendarDay';

const SWIPE_THRESHOLD = 24;
const MARK_KINDS = ['event', 'booking'] as const;

function Legend() {
  const {t} = useTranslation();

  return (
    <View
      aria-hidden
      className="flex-row flex-wrap justify-center gap-x-5 py-2">
      {MARK_KINDS.map(kind => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <CalendarMark kind={kind} />
          <Text variant="caption" tone="secondary">
            {t(`club.calendar.legend.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: string;
  onMonthChange: (month: string) => void;
  renderDay: (date: string) => ReactNode;
}

export function MonthGrid({month, onMonthChange, renderDay}: MonthGridProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const weeks = listWeeks(month);

  const moveMonth = (offset: number) => onMonthChange(addMonths(month, offset));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onEnd(({translationX}) => moveMonth(translationX < 0 ? 1 : -1));

  return (
    <Card padding="none">
      <GestureDetector gesture={swipe}>
        <View collapsable={false} className="p-2">
          <View className="flex-row items-center">
            <IconButton
              icon="chevronLeft"
              variant="plain"
              label={t('club.calendar.previousMonth')}
              onPress={() => moveMonth(-1)}
            />
            <Text
              role="heading"
              aria-live="polite"
              variant="subheading"
              className="flex-1 text-center">
              {formatDate(`${month}-01`, 'monthYear')}
            </Text>
            <IconButton
              icon="chevronRight"
              variant="plain"
              label={t('club.calendar.nextMonth')}
              onPress={() => moveMonth(1)}
            />
          </View>
          <View aria-hidden className="flex-row py-1.5">
            {weeks[0]?.map(date => (
              <Text
                key={date}
                variant="caption"
                tone="secondary"
                className="flex-1 text-center">
                {formatDate(date, 'weekdayNarrow')}
              </Text>
            ))}
          </View>
          {weeks.map(week => (
            <View key={week[0]} className="flex-row">
              {week.map(date =>
                getMonth(date) === month ? (
                  renderDay(date)
                ) : (
                  <View key={date} className="flex-1" />
                ),
              )}
            </View>
          ))}
          <Legend />
        </View>
      </GestureDetector>
    </Card>
  );
}
