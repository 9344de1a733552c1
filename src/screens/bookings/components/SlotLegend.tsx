import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import type {SlotStatus} from '../slots';
import {SlotMark} from './SlotMark';

const LEGEND_STATUSES: SlotStatus[] = ['free', 'booked', 'mine', 'blocked'];

export function SlotLegend() {
  const {t} = useTranslation();

  return (
    <View
      aria-hidden
      className="mt-auto flex-row flex-wrap justify-around gap-x-3 gap-y-1 pt-2">
      {LEGEND_STATUSES.map(status => (
        <View key={status} className="flex-row items-center gap-1.5">
          <View className="w-4 flex-row">
            <SlotMark status={status} />
          </View>
          <Text variant="caption" tone="secondary">
            {t(`bookings.slotStatuses.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
