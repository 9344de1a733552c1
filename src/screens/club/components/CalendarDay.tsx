import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../formatters/useFormatters';
import {joinClasses} from '../../../theme/joinClasses';

// The marks differ in shape as well as in colour.
const markClasses = {
  event: 'w-1.5 bg-highlight',
  booking: 'w-3 bg-success',
};

const dayStyles = {
  selected: {fillClass: 'bg-inverse', tone: 'onInverse', weight: 'semibold'},
  today: {fillClass: 'bg-accent-soft', tone: 'accent', weight: 'semibold'},
  other: {fillClass: 'bg-transparent', tone: 'primary', weight: 'regular'},
} as const;

export function CalendarMark({kind}: {kind: keyof typeof markClasses}) {
  return (
    <View className={joinClasses('h-1.5 rounded-full', markClasses[kind])} />
  );
}

interface CalendarDayProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  eventCount: number;
  bookingCount: number;
  onSelect: (date: string) => void;
}

export function CalendarDay({
  date,
  isToday,
  isSelected,
  eventCount,
  bookingCount,
  onSelect,
}: CalendarDayProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const unselectedStyle = isToday ? dayStyles.today : dayStyles.other;
  const {fillClass, tone, weight} = isSelected
    ? dayStyles.selected
    : unselectedStyle;
  const label = [
    formatDate(date, 'weekdayLong'),
    isToday && t('formats.today'),
    eventCount > 0 && t('club.calendar.eventCount', {count: eventCount}),
    bookingCount > 0 && t('club.calendar.bookingCount', {count: bookingCount}),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      className={joinClasses(
        'min-h-11 flex-1 items-center justify-center rounded-2xl',
        fillClass,
      )}>
      <Text tone={tone} weight={weight} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
      <View className="absolute bottom-1 flex-row gap-0.5">
        {eventCount > 0 && <CalendarMark kind="event" />}
        {bookingCount > 0 && <CalendarMark kind="booking" />}
      </View>
    </Touchable>
  );
}
