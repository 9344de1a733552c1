import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {Booking} from '../../../services/bookings';
import {CancelBookingSheet} from './CancelBookingSheet';
import {HoldActions} from './HoldActions';

export function BookingActions({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isHeld = booking.status === 'awaiting_payment';

  return (
    <View className="grow justify-end gap-2.5">
      {isHeld && <HoldActions booking={booking} size="large" />}
      {booking.can_reschedule && (
        <Button
          icon="calendarEdit"
          label={t('bookings.reschedule.action')}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('RescheduleBooking', {bookingId: booking.id})
          }
        />
      )}
      {booking.can_cancel && !isHeld && (
        <Button
          variant="destructive"
          label={t('bookings.cancel.action')}
          disabled={isOffline}
          onPress={() => setIsCancelSheetOpen(true)}
        />
      )}
      {isCancelSheetOpen && (
        <CancelBookingSheet
          booking={booking}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </View>
  );
}
