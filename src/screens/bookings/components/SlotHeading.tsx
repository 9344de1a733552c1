import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DateTile} from '../../../components/DateTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import type {ResourceSlot} from '../slots';

/** The header of a sheet about one slot. */
export function SlotHeading({resource, slot}: ResourceSlot) {
  const {t} = useTranslation();
  const {formatTimeRange} = useFormatters();
  const duration = t('bookings.duration', {minutes: resource.slot_minutes});

  return (
    <View accessible className="flex-row items-center gap-3">
      <DateTile
        date={slot.start}
        caption="weekday"
        tone={slot.is_bookable ? 'accent' : 'neutral'}
      />
      <View className="flex-1">
        <Text variant="title">{formatTimeRange(slot.start, slot.end)}</Text>
        <Text tone="secondary">{`${resource.name} · ${duration}`}</Text>
      </View>
    </View>
  );
}
