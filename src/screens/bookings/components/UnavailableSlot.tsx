import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import type {Slot, SlotReference} from '../../../services/bookings';
import {getSlotStatus, type ResourceSlot, toSlotReference} from '../slots';
import {useBookingText} from '../useBookingText';

interface UnavailableSlotProps {
  slot: Slot;
  alternatives: ResourceSlot[];
  onSelect: (slot: SlotReference | null) => void;
}

/** Says why the selected slot cannot be booked, and offers the same time elsewhere. */
export function UnavailableSlot({
  slot,
  alternatives,
  onSelect,
}: UnavailableSlotProps) {
  const {t} = useTranslation();
  const {formatPrice} = useBookingText();
  const navigation = useNavigation();
  const bookingId = slot.booking_id;
  const status = getSlotStatus(slot);

  if (status === 'free') {
    return null;
  }
  return (
    <>
      <Notice
        tone={status === 'mine' ? 'success' : 'error'}
        title={t(`bookings.unavailable.${status}.title`)}
        message={t(`bookings.unavailable.${status}.message`)}
      />
      {status !== 'mine' && alternatives.length > 0 && (
        <>
          <Text variant="label">{t('bookings.unavailable.alternatives')}</Text>
          <ListGroup>
            {alternatives.map(alternative => (
              <ListRow
                key={alternative.resource.id}
                title={alternative.resource.name}
                value={formatPrice(alternative.resource.price_cents)}
                onPress={() => onSelect(toSlotReference(alternative))}
              />
            ))}
          </ListGroup>
        </>
      )}
      {bookingId ? (
        <Button
          label={t('bookings.unavailable.viewBooking')}
          onPress={() => {
            onSelect(null);
            navigation.navigate('BookingDetail', {bookingId});
          }}
        />
      ) : (
        <Button
          label={t('bookings.chooseAnotherTime')}
          onPress={() => onSelect(null)}
        />
      )}
    </>
  );
}
