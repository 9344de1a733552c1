import {parseWallClock} from '../../formatters/calendarDates';
import type {
  Resource,
  ResourceAvailability,
  Slot,
  SlotReference,
} from '../../services/bookings';

/** A slot's state, with the two reasons for which a time cannot be booked at all. */
export type SlotStatus = Slot['state'] | 'past' | 'notOpen';

export type DayPart = 'morning' | 'afternoon' | 'evening';

export interface ResourceSlot {
  resource: Resource;
  slot: Slot;
}

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getSlotStatus(slot: Slot, nowMs = Date.now()): SlotStatus {
  if (slot.is_bookable || slot.state === 'mine') {
    return slot.state;
  }
  if (slot.bookable_from) {
    return 'notOpen';
  }
  const hasStarted = slot.state === 'free' || Date.parse(slot.start) <= nowMs;
  return hasStarted ? 'past' : slot.state;
}

export function getDayPart(slot: Slot): DayPart {
  const hour = parseWallClock(slot.start).getUTCHours();
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** Why a resource has no bookable slot on a day. */
export function getUnavailableReason(
  slots: Slot[],
  nowMs = Date.now(),
): 'closed' | 'notOpen' | 'over' | 'full' {
  const statuses = slots
    .filter(slot => Date.parse(slot.start) > nowMs)
    .map(slot => getSlotStatus(slot, nowMs));
  if (statuses.length === 0) {
    return slots.every(slot => slot.state === 'blocked') ? 'closed' : 'over';
  }
  if (statuses.includes('notOpen')) {
    return 'notOpen';
  }
  return statuses.every(status => status === 'blocked') ? 'closed' : 'full';
}

function listSlotsStartingAt(
  items: ResourceAvailability[],
  start: string,
): ResourceSlot[] {
  return items.flatMap(({resource, slots}) =>
    slots
      .filter(slot => Date.parse(slot.start) === Date.parse(start))
      .map(slot => ({resource, slot})),
  );
}

export function findSlot(
  items: ResourceAvailability[],
  reference: SlotReference,
): ResourceSlot | undefined {
  return listSlotsStartingAt(items, reference.start).find(
    ({resource}) => resource.id === reference.resource_id,
  );
}

/** Bookable slots of the same section and start. */
export function listAlternativeSlots(
  items: ResourceAvailability[],
  {resource, slot}: ResourceSlot,
): ResourceSlot[] {
  if (resource.section_id === null) {
    return [];
  }
  return listSlotsStartingAt(items, slot.start).filter(
    candidate =>
      candidate.slot.is_bookable &&
      candidate.resource.section_id === resource.section_id,
  );
}

export function toSlotReference({resource, slot}: ResourceSlot): SlotReference {
  return {resource_id: resource.id, start: slot.start};
}
