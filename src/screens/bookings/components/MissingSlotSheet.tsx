import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';

/** Replaces the confirm sheet when the board has removed the selected slot or its resource. */
export function MissingSlotSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();

  return (
    <Sheet title={t('bookings.unavailable.missing.title')} onClose={onClose}>
      <Text variant="article" tone="secondary">
        {t('bookings.unavailable.missing.message')}
      </Text>
      <Button label={t('bookings.chooseAnotherTime')} onPress={onClose} />
    </Sheet>
  );
}
