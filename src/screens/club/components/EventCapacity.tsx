import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import type {ClubEvent} from '../../../services/events';
import type {TextTone} from '../../../theme/tones';

interface EventCapacityProps {
  event: ClubEvent;
  tone: TextTone;
}

export function EventCapacity({event, tone}: EventCapacityProps) {
  const {t} = useTranslation();
  const {capacity, registration_count: count} = event;

  function formatRemainingCapacity(): string {
    if (event.remaining_capacity === null) {
      return t('club.events.unlimited', {count});
    }
    return t('club.events.remaining', {count: event.remaining_capacity});
  }

  return (
    <View className="min-w-24 grow gap-1.5">
      <Text variant="caption" weight="medium" tone={tone}>
        {event.is_registration_open
          ? formatRemainingCapacity()
          : t('club.events.closed')}
      </Text>
      {capacity !== null && (
        <ProgressBar
          progress={count / capacity}
          label={t('club.events.occupancy', {count, capacity})}
        />
      )}
    </View>
  );
}
