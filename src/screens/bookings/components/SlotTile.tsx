import type {TFunction} from 'i18next';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {Formatters} from '../../../formatters/formatters';
import {useFormatters} from '../../../formatters/useFormatters';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {Slot} from '../../../services/bookings';
import {joinClasses} from '../../../theme/joinClasses';
import type {TextTone} from '../../../theme/tones';
import {getSlotStatus, type SlotStatus} from '../slots';
import {Hatching} from './Hatching';

const tileStyles: Record<SlotStatus, {fillClass: string; tone: TextTone}> = {
  free: {fillClass: 'border-accent bg-accent-soft', tone: 'accent'},
  booked: {fillClass: 'border-muted bg-muted', tone: 'secondary'},
  mine: {fillClass: 'border-own bg-own', tone: 'onOwn'},
  blocked: {fillClass: 'border-divider', tone: 'secondary'},
  past: {fillClass: 'border-divider opacity-50', tone: 'secondary'},
  notOpen: {fillClass: 'border-dashed border-outline', tone: 'secondary'},
};

function formatSlotCaption(
  slot: Slot,
  t: TFunction,
  {formatTime}: Formatters,
): string {
  if (slot.bookable_from) {
    return t('bookings.opensAt', {time: formatTime(slot.bookable_from)});
  }
  if (slot.alert_id) {
    return t('bookings.alerts.active');
  }
  return slot.block_reason ?? t(`bookings.slotStatuses.${getSlotStatus(slot)}`);
}

interface SlotTileProps {
  slot: Slot;
  /** The family member who has booked the slot. */
  playerName?: string;
  onPress: (slot: Slot) => void;
}

function SlotTileContent({slot, playerName, onPress}: SlotTileProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const isOffline = useIsOffline();
  const status = getSlotStatus(slot);
  const {fillClass, tone} = tileStyles[status];
  const time = formatters.formatTime(slot.start);
  const caption = playerName ?? formatSlotCaption(slot, t, formatters);
  const isBookingDisabled = status === 'free' && isOffline;

  return (
    <Touchable
      aria-label={`${time}, ${caption}`}
      disabled={isBookingDisabled || status === 'past' || status === 'notOpen'}
      onPress={() => onPress(slot)}
      className={joinClasses(
        'min-h-15 grow items-center justify-center overflow-hidden rounded-2xl border p-1',
        fillClass,
        isBookingDisabled && 'opacity-50',
      )}>
      {status === 'blocked' && <Hatching color="muted" />}
      <Text
        variant="subheading"
        weight={tone === 'secondary' ? 'regular' : 'semibold'}
        tone={status === 'free' ? 'primary' : tone}>
        {time}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={2}
        className="max-w-full text-center">
        {caption}
      </Text>
    </Touchable>
  );
}

// A refetch keeps the identity of an unchanged slot, whose tile then skips rendering.
export const SlotTile = memo(SlotTileContent);
