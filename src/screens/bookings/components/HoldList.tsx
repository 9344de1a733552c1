import {View} from 'react-native';

import {useBookingListQuery} from '../../../hooks/bookings/useBookingQueries';
import {BookingCard} from './BookingCard';

/** The family's unpaid holds, so that a member who left the payment finds them again. */
export function HoldList() {
  const {data: bookings = []} = useBookingListQuery('upcoming');

  return bookings
    .filter(booking => booking.status === 'awaiting_payment')
    .map(booking => (
      <View key={booking.id} className="pb-3.5">
        <BookingCard booking={booking} />
      </View>
    ));
}
