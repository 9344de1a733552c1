import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Chevron} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../formatters/useFormatters';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {
  ResourceAvailability,
  SlotReference,
} from '../../../services/bookings';
import {joinClasses} from '../../../theme/joinClasses';
import {
  getUnavailableReason,
  type ResourceSlot,
  toSlotReference,
} from '../slots';
import {useBookingText} from '../useBookingText';
import {AvailabilityBar} from './AvailabilityBar';

// "12:00 PM" is too wide for four buttons in a row.
const timeButtonLayouts = {
  hour24: {count: 4, widthClass: 'min-w-[24.9%]'},
  hour12: {count: 3, widthClass: 'min-w-[33.3%]'},
};

interface ResourceCardProps {
  availability: ResourceAvailability;
  onOpen: (resourceId: string) => void;
  onSelectSlot: (slot: SlotReference) => void;
}

function TimeButton({
  resource,
  slot,
  onPress,
}: ResourceSlot & {onPress: () => void}) {
  const {t} = useTranslation();
  const time = useFormatters().formatTime(slot.start);
  const isOffline = useIsOffline();

  return (
    <Touchable
      aria-label={t('bookings.bookAt', {resource: resource.name, time})}
      disabled={isOffline}
      onPress={onPress}
      className="min-h-11 p-[3px]">
      <View
        className={joinClasses(
          'items-center rounded-full px-1.5 py-[9px]',
          isOffline ? 'bg-muted opacity-60' : 'bg-accent-soft',
        )}>
        <Text weight="semibold" tone={isOffline ? 'secondary' : 'accent'}>
          {time}
        </Text>
      </View>
    </Touchable>
  );
}

function ResourceCardContent({
  availability: {resource, slots},
  onOpen,
  onSelectSlot,
}: ResourceCardProps) {
  const {t} = useTranslation();
  const {formatPrice} = useBookingText();
  const {uses24HourClock} = useFormatters();
  const layout = timeButtonLayouts[uses24HourClock ? 'hour24' : 'hour12'];
  const freeSlots = slots.filter(slot => slot.is_bookable);
  const hasFreeSlots = freeSlots.length > 0;
  const subtitle = [resource.section_name, formatPrice(resource.price_cents)]
    .filter(Boolean)
    .join(' · ');
  const summary = hasFreeSlots
    ? t('bookings.freeCount', {count: freeSlots.length})
    : t(`bookings.unavailableReasons.${getUnavailableReason(slots)}`);

  return (
    <Card className="gap-2">
      <Touchable
        aria-label={`${resource.name}, ${subtitle}, ${summary}`}
        onPress={() => onOpen(resource.id)}
        className="gap-2.5">
        <View className="flex-row items-center gap-2.5">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
            <View className="shrink">
              <Text variant="subheading">{resource.name}</Text>
              <Text tone="secondary">{subtitle}</Text>
            </View>
            <Badge label={summary} tone={hasFreeSlots ? 'accent' : 'neutral'} />
          </View>
          <Chevron />
        </View>
        <AvailabilityBar slots={slots} />
      </Touchable>
      {hasFreeSlots && (
        <View className="-mx-[3px] -mb-[3px] flex-row flex-wrap">
          {freeSlots.slice(0, layout.count).map(slot => (
            <View key={slot.start} className={layout.widthClass}>
              <TimeButton
                resource={resource}
                slot={slot}
                onPress={() => onSelectSlot(toSlotReference({resource, slot}))}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

// A refetch keeps the identity of an unchanged resource, whose card then skips rendering.
export const ResourceCard = memo(ResourceCardContent);
