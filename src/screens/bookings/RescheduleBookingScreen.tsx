import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipRow} from '../../components/ChipRow';
import {BackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {getDatePart} from '../../formatters/calendarDates';
import {useFormatters} from '../../formatters/useFormatters';
import {useAvailabilityQuery} from '../../hooks/bookings/useAvailability';
import {useBookingQuery} from '../../hooks/bookings/useBookingQueries';
import type {RootScreenProps} from '../../navigation/types';
import type {Booking, Slot} from '../../services/bookings';
import {DayGrid} from './components/DayGrid';
import {DayStrip} from './components/DayStrip';
import {RescheduleSheet} from './components/RescheduleSheet';

function SlotPicker({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const [date, setDate] = useState(getDatePart(booking.start));
  const [resourceId, setResourceId] = useState(booking.resource_id);
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);
  const availability = useAvailabilityQuery(date);

  const resources = (availability.data ?? [])
    .map(item => item.resource)
    .filter(
      ({id, price_cents, blocked}) =>
        id === resourceId || (price_cents === booking.price_cents && !blocked),
    );
  const resource = resources.find(({id}) => id === resourceId);

  return (
    <>
      <DayStrip value={date} onChange={setDate} />
      {resources.length > 1 && (
        <ChipRow
          accessibilityLabel={t('bookings.details.resource')}
          options={resources.map(({id, name}) => ({value: id, label: name}))}
          value={resourceId}
          onChange={setResourceId}
        />
      )}
      <DayGrid
        availability={availability}
        resourceId={resourceId}
        onSelectFreeSlot={setSelectedSlot}>
        <Notice
          icon="calendarEdit"
          message={t('bookings.reschedule.hint', {
            resource: booking.resource_name,
            start: formatDateTime(booking.start),
          })}
        />
      </DayGrid>
      {resource && selectedSlot && (
        <RescheduleSheet
          booking={booking}
          resource={resource}
          slot={selectedSlot}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </>
  );
}

export function RescheduleBookingScreen({
  route,
}: RootScreenProps<'RescheduleBooking'>) {
  const {t} = useTranslation();
  const query = useBookingQuery(route.params.bookingId);

  return (
    <Screen header={<BackHeader title={t('bookings.reschedule.action')} />}>
      {query.data ? (
        <SlotPicker booking={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
