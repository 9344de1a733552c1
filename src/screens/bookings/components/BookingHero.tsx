import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {HeroCard} from '../../../components/Card';
import {CourtLines} from '../../../components/CourtLines';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import type {Booking} from '../../../services/bookings';
import {formatPlayerFullName} from '../useBookingText';
import {BookingStatusBadge} from './BookingStatusBadge';

export function BookingHero({booking}: {booking: Booking}) {
  const {formatDate, formatTimeRange} = useFormatters();
  const playerName = formatPlayerFullName(booking);

  return (
    <HeroCard className="gap-3.5">
      <CourtLines />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="subheading" className="shrink">
          {booking.resource_name}
        </Text>
        <BookingStatusBadge booking={booking} />
      </View>
      <View accessible>
        <Text variant="display">
          {formatTimeRange(booking.start, booking.end)}
        </Text>
        <Text variant="article">
          {formatDate(booking.start, 'weekdayLong')}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Avatar size="small" name={playerName} />
        <Text className="flex-1">{playerName}</Text>
      </View>
    </HeroCard>
  );
}
