import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {SectionLabel} from '../../../components/Header';
import {QueryFallback} from '../../../components/QueryFallback';
import {VirtualList} from '../../../components/VirtualList';
import {useFormatters} from '../../../formatters/useFormatters';
import {getPaginationProps} from '../../../hooks/app/pagination';
import {useBookingListQuery} from '../../../hooks/bookings/useBookingQueries';
import type {Booking, BookingPeriod} from '../../../services/bookings';
import {BookingCard} from './BookingCard';

interface BookingListProps {
  period: BookingPeriod;
  emptyAction: ButtonProps;
}

/** Upcoming bookings by day, or past ones by month. */
export function BookingList({period, emptyAction}: BookingListProps) {
  const {t} = useTranslation();
  const {formatDate, formatRelativeDay} = useFormatters();
  const query = useBookingListQuery(period);

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const groupTitles = query.data.map(({start}) =>
    period === 'upcoming'
      ? formatRelativeDay(start)
      : formatDate(start, 'monthYear'),
  );

  const renderBooking = ({item, index}: {item: Booking; index: number}) => {
    const title = groupTitles[index];
    return (
      <View className="gap-3">
        {title !== undefined && title !== groupTitles[index - 1] && (
          <SectionLabel title={title} />
        )}
        <BookingCard booking={item} />
      </View>
    );
  };

  return (
    <VirtualList
      data={query.data}
      keyExtractor={booking => booking.id}
      renderItem={renderBooking}
      onRefresh={query.refetch}
      {...getPaginationProps(query)}
      ListEmptyComponent={
        <EmptyState
          icon={period === 'upcoming' ? 'calendarAdd' : 'calendarTick'}
          title={t(`bookings.mine.${period}.emptyTitle`)}
          message={t(`bookings.mine.${period}.emptyMessage`)}
          action={emptyAction}
        />
      }
    />
  );
}
