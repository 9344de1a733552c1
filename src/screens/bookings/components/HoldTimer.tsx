import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AttentionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useCountdown} from '../../../hooks/bookings/useCountdown';

export function HoldTimer({expiresAt}: {expiresAt: string}) {
  const {t} = useTranslation();
  const countdown = useCountdown(expiresAt);

  return (
    <AttentionCard>
      <View accessible role="timer" className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('bookings.hold.timeLeft')}
        </Text>
        <Text variant="title" tone="warning">
          {countdown}
        </Text>
      </View>
    </AttentionCard>
  );
}
