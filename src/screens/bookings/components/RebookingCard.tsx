import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconCircle} from '../../../components/IconCircle';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SkeletonList} from '../../../components/Skeleton';
import {
  getDatePart,
  getTodayInTimeZone,
} from '../../../formatters/calendarDates';
import {useFormatters} from '../../../formatters/useFormatters';
import {useRebookingSuggestionQuery} from '../../../hooks/bookings/useBookingQueries';
import {useClub} from '../../../hooks/session/useClub';
import type {Booking} from '../../../services/bookings';

/** Offers the next free slot with the booking's weekday and time, or else the resource's grid. */
export function RebookingCard({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormatters();
  const club = useClub();
  const {data: suggestion, isPending} = useRebookingSuggestionQuery(booking.id);

  if (isPending) {
    return <SkeletonList count={1} />;
  }

  const openResource = () =>
    navigation.navigate('ResourceDay', {
      resourceId: booking.resource_id,
      date: suggestion
        ? getDatePart(suggestion.start)
        : getTodayInTimeZone(club.time_zone),
      start: suggestion?.start,
    });

  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon="repeat" tone="accent" variant="Linear" />}
        title={t('bookings.bookAgain')}
        subtitle={
          suggestion
            ? formatDateTime(suggestion.start)
            : t('bookings.chooseAnotherTime')
        }
        onPress={openResource}
      />
    </ListGroup>
  );
}
