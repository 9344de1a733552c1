import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {DateTile} from '../../../components/DateTile';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../formatters/useFormatters';
import type {Booking} from '../../../services/bookings';
import type {Tone} from '../../../theme/tones';
import {type BookingPhase, getBookingPhase} from '../bookingState';
import {useBookingText} from '../useBookingText';
import {BookingStatusBadge} from './BookingStatusBadge';
import {HoldActions} from './HoldActions';

const dateTones: Record<BookingPhase, Tone> = {
  held: 'warning',
  confirmed: 'info',
  completed: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function BookingCard({booking}: {booking: Booking}) {
  const navigation = useNavigation();
  const {formatTimeRange} = useFormatters();
  const {formatPlayer} = useBookingText();
  const phase = getBookingPhase(booking);

  return (
    <Card padding="none">
      <Touchable
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId: booking.id})
        }
        className="flex-row items-center gap-3 p-4">
        <DateTile date={booking.start} tone={dateTones[phase]} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
          <View className="shrink">
            <Text variant="subheading">
              {formatTimeRange(booking.start, booking.end)}
            </Text>
            <Text tone="secondary">{`${booking.resource_name} · ${formatPlayer(booking)}`}</Text>
          </View>
          <BookingStatusBadge booking={booking} />
        </View>
      </Touchable>
      {phase === 'held' && (
        // The key drops an open release sheet when the list recycles this card.
        <View key={booking.id} className="-mt-1 px-4 pb-4">
          <HoldActions booking={booking} size="small" />
        </View>
      )}
    </Card>
  );
}
