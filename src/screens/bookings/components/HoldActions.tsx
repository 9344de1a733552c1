import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, type ButtonProps} from '../../../components/Button';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {Booking} from '../../../services/bookings';
import {useBookingText} from '../useBookingText';
import {CancelBookingSheet} from './CancelBookingSheet';

interface HoldActionsProps {
  booking: Booking;
  size: ButtonProps['size'];
  isPaying?: boolean;
  /** Defaults to opening the result screen, which runs the payment. */
  onPay?: () => void;
}

export function HoldActions({
  booking,
  size,
  isPaying = false,
  onPay,
}: HoldActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatPrice} = useBookingText();
  const isOffline = useIsOffline();
  const [isReleaseSheetOpen, setIsReleaseSheetOpen] = useState(false);

  const openPayment = () =>
    navigation.navigate('BookingResult', {
      bookingId: booking.id,
      initialAction: 'pay',
    });

  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        variant="secondary"
        size={size}
        label={t('bookings.release.action')}
        disabled={isOffline || isPaying}
        onPress={() => setIsReleaseSheetOpen(true)}
        className="min-w-[40%] grow"
      />
      {booking.can_pay && (
        <Button
          variant="accent"
          size={size}
          label={t('bookings.hold.pay', {
            price: formatPrice(booking.price_cents),
          })}
          isLoading={isPaying}
          disabled={isOffline}
          onPress={onPay ?? openPayment}
          className="min-w-[40%] grow"
        />
      )}
      {isReleaseSheetOpen && (
        <CancelBookingSheet
          booking={booking}
          onClose={() => setIsReleaseSheetOpen(false)}
        />
      )}
    </View>
  );
}
