import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useScrollToSelection} from '../../../components/useScrollToSelection';
import {useFormatters} from '../../../formatters/useFormatters';
import {useBookingDates} from '../../../hooks/bookings/useAvailability';
import {joinClasses} from '../../../theme/joinClasses';

interface DayStripProps {
  value: string;
  onChange: (date: string) => void;
}

export function DayStrip({value, onChange}: DayStripProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dates = useBookingDates();
  const {scrollViewRef, scrollToSelection} = useScrollToSelection();

  return (
    <View role="radiogroup" aria-label={t('bookings.day')} className="mb-3.5">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5">
        {dates.map((date, index) => {
          const isSelected = date === value;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'weekdayLong')}
              aria-checked={isSelected}
              onPress={() => onChange(date)}
              onLayout={isSelected ? scrollToSelection : undefined}
              className={joinClasses(
                'min-h-[62px] min-w-[54px] items-center justify-center rounded-[20px] p-2',
                isSelected ? 'bg-inverse' : 'bg-surface',
              )}>
              <Text
                variant="caption"
                tone={isSelected ? 'onInverse' : 'secondary'}>
                {index === 0 ? t('formats.today') : formatDate(date, 'weekday')}
              </Text>
              <Text
                variant="heading"
                tone={isSelected ? 'onInverse' : 'primary'}>
                {formatDate(date, 'day')}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
