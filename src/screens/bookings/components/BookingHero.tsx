import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {HeroCard} from '../../../components/Card';
import {CourtLines} from '../../../components/CourtLines';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import type {Booking} from '../../../services/bookings';
import {getBookingPhase} from '../bookingState';
import {formatPlayerFullName} from '../useBookingText';
import {phaseTones} from './BookingStatusBadge';

export function BookingHero({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {formatDate, formatTimeRange} = useFormatters();
  const phase = getBookingPhase(booking);
  const playerName = formatPlayerFullName(booking);

  return (
    <HeroCard className="gap-3.5">
      <CourtLines />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="subheading" className="shrink">
          {booking.resource_name}
        </Text>
        <Badge
          tone={phase === 'confirmed' ? 'solid' : phaseTones[phase]}
          label={t(`bookings.phases.${phase}`)}
        />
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
        <Avatar size="small" variant="solid" name={playerName} />
        <Text className="flex-1">{playerName}</Text>
      </View>
    </HeroCard>
  );
}
