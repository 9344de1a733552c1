import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import type {ResourceSlot} from '../slots';

export function CancellationTerms({resource, slot}: ResourceSlot) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const pricing = resource.price_cents > 0 ? 'paid' : 'free';

  if (!slot.cancel_deadline) {
    return (
      <Notice
        tone="warning"
        message={t(`bookings.terms.${pricing}.afterCutoff`)}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="shield" size={18} tone="secondary" />
      <Text tone="secondary" className="flex-1">
        {t(`bookings.terms.${pricing}.untilDeadline`, {
          deadline: formatDateTime(slot.cancel_deadline),
        })}
      </Text>
    </View>
  );
}
