import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import type {Slot} from '../../../services/bookings';
import {joinClasses} from '../../../theme/joinClasses';
import {getSlotStatus} from '../slots';
import {SlotMark} from './SlotMark';

const DENSE_SLOT_COUNT = 24;

/** A resource's whole day at a glance, above its first, middle and last time. */
export function AvailabilityBar({slots}: {slots: Slot[]}) {
  const {formatTime} = useFormatters();
  const axisTimes = new Set([
    slots[0]?.start,
    slots[Math.floor(slots.length / 2)]?.start,
    slots.at(-1)?.end,
  ]);

  return (
    <View aria-hidden className="gap-1">
      <View
        className={joinClasses(
          'h-4 flex-row items-center',
          slots.length > DENSE_SLOT_COUNT ? 'gap-px' : 'gap-[3px]',
        )}>
        {slots.map(slot => (
          <SlotMark key={slot.start} status={getSlotStatus(slot)} />
        ))}
      </View>
      <View className="flex-row justify-between">
        {[...axisTimes]
          .filter(time => time !== undefined)
          .map(time => (
            <Text
              key={time}
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={1.4}>
              {formatTime(time)}
            </Text>
          ))}
      </View>
    </View>
  );
}
