import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {ScrollContainer} from '../../../components/ScrollContainer';
import {Text} from '../../../components/Text';
import {useIsLive} from '../../../hooks/live/useIsLive';
import type {
  Resource,
  ResourceAvailability,
  Slot,
} from '../../../services/bookings';
import {getSlotStatus} from '../slots';
import {useBookingText} from '../useBookingText';
import {DayGridSkeleton} from './AvailabilitySkeletons';
import {CreateAlertSheet} from './CreateAlertSheet';
import {DeleteAlertSheet} from './DeleteAlertSheet';
import {SlotGroups} from './SlotGroups';
import {SlotLegend} from './SlotLegend';

function ResourceTerms({resource}: {resource: Resource}) {
  const {t} = useTranslation();
  const price = useBookingText().formatPrice(resource.price_cents);
  const isLive = useIsLive();
  const duration = t('bookings.duration', {minutes: resource.slot_minutes});
  const priceText =
    resource.price_cents > 0 ? t('bookings.pricePerSlot', {price}) : price;

  return (
    <View className="min-h-6 flex-row items-center gap-3">
      <Text tone="secondary" className="flex-1">
        {`${duration} · ${priceText}`}
      </Text>
      {isLive && <Badge tone="success" label={t('bookings.live')} />}
    </View>
  );
}

interface DayGridProps {
  availability: UseQueryResult<ResourceAvailability[]>;
  resourceId: string;
  /** Must keep its identity between renders, or every tile renders again. */
  onSelectFreeSlot: (slot: Slot) => void;
  /** Shown above the slots. */
  children?: ReactNode;
}

/** One resource's day. An own slot opens its booking; an occupied one offers an alert. */
export function DayGrid({
  availability,
  resourceId,
  onSelectFreeSlot,
  children,
}: DayGridProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [alertSlot, setAlertSlot] = useState<Slot | null>(null);
  const closeAlertSheet = () => setAlertSlot(null);

  const handleSlotPress = useCallback(
    (slot: Slot) => {
      if (slot.is_bookable) {
        onSelectFreeSlot(slot);
      } else if (slot.booking_id) {
        navigation.navigate('BookingDetail', {bookingId: slot.booking_id});
      } else {
        setAlertSlot(slot);
      }
    },
    [navigation, onSelectFreeSlot],
  );

  if (!availability.data) {
    return (
      <QueryFallback query={availability} skeleton={<DayGridSkeleton />} />
    );
  }
  const day = availability.data.find(item => item.resource.id === resourceId);
  if (!day || day.slots.every(slot => getSlotStatus(slot) === 'past')) {
    const reason = day ? 'noSlots' : 'resourceRemoved';
    return (
      <ScrollContainer onRefresh={availability.refetch}>
        <EmptyState
          icon={day ? 'moon' : 'calendarRemove'}
          tone="info"
          title={t(`bookings.${reason}.title`)}
          message={t(`bookings.${reason}.message`)}
        />
      </ScrollContainer>
    );
  }

  return (
    <>
      <ScrollContainer onRefresh={availability.refetch}>
        {children}
        <ResourceTerms resource={day.resource} />
        <SlotGroups slots={day.slots} onPress={handleSlotPress} />
        <SlotLegend />
      </ScrollContainer>
      {alertSlot?.alert_id ? (
        <DeleteAlertSheet
          alertId={alertSlot.alert_id}
          start={alertSlot.start}
          onClose={closeAlertSheet}
        />
      ) : null}
      {alertSlot && !alertSlot.alert_id && (
        <CreateAlertSheet
          resource={day.resource}
          slot={alertSlot}
          onClose={closeAlertSheet}
        />
      )}
    </>
  );
}
