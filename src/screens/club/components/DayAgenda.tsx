import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconCircle} from '../../../components/IconCircle';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {getDatePart} from '../../../formatters/calendarDates';
import {isMultiDay} from '../../../formatters/calendarLayout';
import {useFormatters} from '../../../formatters/useFormatters';
import type {Booking} from '../../../services/bookings';
import type {ClubEvent} from '../../../services/events';
import {useBookingText} from '../../bookings/useBookingText';

function EventRow({event, date}: {event: ClubEvent; date: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime, formatTimeRange} = useFormatters();

  function formatTimeOnDate(): string {
    if (!isMultiDay(event)) {
      return formatTimeRange(event.start, event.end);
    }
    if (date === getDatePart(event.start)) {
      return t('club.calendar.from', {time: formatTime(event.start)});
    }
    return date === getDatePart(event.end)
      ? t('club.calendar.until', {time: formatTime(event.end)})
      : t('club.calendar.allDay');
  }

  return (
    <ListRow
      leading={
        <IconCircle icon={event.kind === 'event' ? 'people' : 'clock'} />
      }
      title={event.title}
      subtitle={`${formatTimeOnDate()} · ${event.location}`}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
    />
  );
}

function BookingRow({booking}: {booking: Booking}) {
  const navigation = useNavigation();
  const {formatTimeRange} = useFormatters();
  const {formatPlayer} = useBookingText();

  return (
    <ListRow
      leading={<IconCircle icon="ticket" tone="success" />}
      title={booking.resource_name}
      subtitle={`${formatTimeRange(booking.start, booking.end)} · ${formatPlayer(booking)}`}
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }
    />
  );
}

interface DayAgendaProps {
  date: string;
  events: ClubEvent[];
  bookings: Booking[];
}

export function DayAgenda({date, events, bookings}: DayAgendaProps) {
  const {t} = useTranslation();
  const entries = [...events, ...bookings].sort(
    (left, right) => Date.parse(left.start) - Date.parse(right.start),
  );

  return (
    <ListGroup>
      {entries.length === 0 && (
        <ListRow
          leading={<IconCircle icon="calendar" tone="neutral" />}
          title={t('club.calendar.empty.title')}
          subtitle={t('club.calendar.empty.message')}
        />
      )}
      {entries.map(entry =>
        'kind' in entry ? (
          <EventRow key={entry.id} event={entry} date={date} />
        ) : (
          <BookingRow key={entry.id} booking={entry} />
        ),
      )}
    </ListGroup>
  );
}
