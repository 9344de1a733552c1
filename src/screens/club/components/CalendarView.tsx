import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '../../../components/Notice';
import {ScrollContainer} from '../../../components/ScrollContainer';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {TextLink} from '../../../components/TextLink';
import {getTodayInTimeZone} from '../../../formatters/calendarDates';
import {getMonth, includesDate} from '../../../formatters/calendarLayout';
import {useFormatters} from '../../../formatters/useFormatters';
import {useCalendarMonth} from '../../../hooks/events/useCalendarMonth';
import {useClub} from '../../../hooks/session/useClub';
import {RestrictionNotice} from '../../membership/components/RestrictionNotice';
import {CalendarDay} from './CalendarDay';
import {DayAgenda} from './DayAgenda';
import {MonthGrid} from './MonthGrid';

export function CalendarView() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = getTodayInTimeZone(useClub().time_zone);
  const [selectedDate, setSelectedDate] = useState(today);
  const calendar = useCalendarMonth(getMonth(selectedDate));

  const listEvents = (date: string) =>
    calendar.events.filter(event => includesDate(event, date));
  const listBookings = (date: string) =>
    calendar.bookings.filter(booking => includesDate(booking, date));
  const selectMonth = (month: string) =>
    setSelectedDate(month === getMonth(today) ? today : `${month}-01`);

  const events = listEvents(selectedDate);
  const bookings = listBookings(selectedDate);
  const hasEntries = events.length + bookings.length > 0;

  return (
    <ScrollContainer onRefresh={calendar.refetch}>
      <RestrictionNotice area="events" />
      <MonthGrid
        month={getMonth(selectedDate)}
        onMonthChange={selectMonth}
        renderDay={date => (
          <CalendarDay
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            eventCount={listEvents(date).length}
            bookingCount={listBookings(date).length}
            onSelect={setSelectedDate}
          />
        )}
      />
      <View className="-my-2.5 min-h-11 flex-row flex-wrap items-center content-center justify-between gap-x-3">
        <Text role="heading" weight="semibold">
          {formatDate(selectedDate, 'weekdayLong')}
        </Text>
        {selectedDate !== today && (
          <TextLink
            label={t('club.calendar.goToToday')}
            onPress={() => setSelectedDate(today)}
          />
        )}
      </View>
      {calendar.status === 'error' && (
        <Notice
          tone="error"
          message={t('club.calendar.loadFailed')}
          action={{label: t('components.retry'), onPress: calendar.refetch}}
        />
      )}
      {calendar.status === 'pending' && !hasEntries && (
        <SkeletonList count={1} />
      )}
      {(calendar.status === 'success' || hasEntries) && (
        <DayAgenda date={selectedDate} events={events} bookings={bookings} />
      )}
    </ScrollContainer>
  );
}
