import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {HeroCard} from '../../../components/Card';
import {CourtLines} from '../../../components/CourtLines';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {
  countDaysBetween,
  getTodayAtOffset,
} from '../../../formatters/calendarDates';
import {useFormatters} from '../../../formatters/useFormatters';
import {useClockValue} from '../../../hooks/app/useClockValue';
import type {Booking} from '../../../services/bookings';
import {HoldCountdown} from '../../bookings/components/BookingStatusBadge';
import {HoldActions} from '../../bookings/components/HoldActions';
import {
  formatPlayerFullName,
  useBookingText,
} from '../../bookings/useBookingText';

export function NextBookingCard({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatTimeRange} = useFormatters();
  const {formatPlayer} = useBookingText();

  const openBooking = () =>
    navigation.navigate('BookingDetail', {bookingId: booking.id});

  return (
    <>
      <HeroCard onPress={openBooking} className="gap-3">
        <CourtLines />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text>{t('home.nextBooking.title')}</Text>
          {booking.hold_expires_at ? (
            <HoldCountdown expiresAt={booking.hold_expires_at} />
          ) : (
            <StartBadge start={booking.start} />
          )}
        </View>
        <View>
          <Text variant="display">
            {formatTimeRange(booking.start, booking.end)}
          </Text>
          <Text variant="article">
            {booking.resource_name} ·{' '}
            {formatDate(booking.start, 'weekdayDayMonth')}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Avatar
            size="small"
            variant="solid"
            name={formatPlayerFullName(booking)}
          />
          <Text className="flex-1">{formatPlayer(booking)}</Text>
          <Icon name="arrowRight" size={20} />
        </View>
      </HeroCard>
      {booking.hold_expires_at && (
        <HoldActions booking={booking} size="small" />
      )}
    </>
  );
}

function StartBadge({start}: {start: string}) {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormatters();

  const label = useClockValue(nowMs => {
    if (Date.parse(start) <= nowMs) {
      return t('home.nextBooking.now');
    }
    const dayCount = countDaysBetween(getTodayAtOffset(start, nowMs), start);
    return dayCount > 1
      ? t('home.nextBooking.inDays', {count: dayCount})
      : formatRelativeDay(start, nowMs);
  });

  return <Badge tone="solid" label={label} />;
}
