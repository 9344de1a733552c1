import {BookingDetailScreen} from '../screens/bookings/BookingDetailScreen';
import {BookingResultScreen} from '../screens/bookings/BookingResultScreen';
import {MyBookingsScreen} from '../screens/bookings/MyBookingsScreen';
import {RescheduleBookingScreen} from '../screens/bookings/RescheduleBookingScreen';
import {ResourceDayScreen} from '../screens/bookings/ResourceDayScreen';
import {Stack} from './Stack';

export type BookingParamList = {
  /** `start` opens the confirm sheet for that slot. */
  ResourceDay: {resourceId: string; date: string; start?: string};
  BookingResult: {bookingId: string; initialAction?: 'pay'};
  MyBookings: undefined;
  BookingDetail: {bookingId: string};
  RescheduleBooking: {bookingId: string};
};

export const bookingRoutes = (
  <>
    <Stack.Screen name="ResourceDay" component={ResourceDayScreen} />
    <Stack.Screen
      name="BookingResult"
      component={BookingResultScreen}
      options={{animation: 'fade'}}
    />
    <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen
      name="RescheduleBooking"
      component={RescheduleBookingScreen}
    />
  </>
);
