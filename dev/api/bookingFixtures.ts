import type {
  BookablePerson,
  Booking,
  Resource,
  ResourceAvailability,
  Slot,
} from '../../src/services/bookings';
import type {SlotAlert} from '../../src/services/slotAlerts';
import {CLUB_ID} from './accountFixtures';
import {createServer} from './createServer';
import type {InMemoryServer} from './InMemoryServer';

/** Every fixture here is on this Saturday. A test sets the clock to NOW. */
export const TODAY = '2027-05-15';
export const NOW = `${TODAY}T09:30:00+02:00`;

export function createTimestamp(hour: number): string {
  return `${TODAY}T${String(hour).padStart(2, '0')}:00:00+02:00`;
}

export function createFreeSlot(
  hour: number,
  overrides: Partial<Slot> = {},
): Slot {
  return {
    start: createTimestamp(hour),
    end: createTimestamp(hour + 1),
    state: 'free',
    is_bookable: true,
    cancel_deadline: createTimestamp(hour - 2),
    ...overrides,
  };
}

export function createBookedSlot(
  hour: number,
  overrides: Partial<Slot> = {},
): Slot {
  return createFreeSlot(hour, {
    state: 'booked',
    is_bookable: false,
    cancel_deadline: undefined,
    ...overrides,
  });
}

export const PADEL_COURT: Partial<Resource> = {
  id: 'padel-1',
  name: 'Padel 1',
  section_id: 'section-padel',
  section_name: 'Padel',
  price_cents: 1200,
};

export function createAvailability(
  slots: Slot[],
  resourceOverrides: Partial<Resource> = {},
): ResourceAvailability {
  return {
    resource: {
      id: 'court-1',
      name: 'Court 1',
      section_id: 'section-tennis',
      section_name: 'Tennis',
      slot_minutes: 60,
      open_from: '08:00:00',
      open_to: '22:00:00',
      price_cents: 0,
      blocked: false,
      ...resourceOverrides,
    },
    slots,
  };
}

/** A confirmed booking without a price. */
export function createBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    club_id: CLUB_ID,
    resource_id: 'court-1',
    resource_name: 'Court 1',
    person_id: 'person-anna',
    person_first_name: 'Anna',
    person_last_name: 'Keller',
    is_self: true,
    start: createTimestamp(16),
    end: createTimestamp(17),
    status: 'confirmed',
    cancellation_reason: null,
    price_cents: 0,
    hold_expires_at: null,
    cancel_deadline: createTimestamp(14),
    remind_at: createTimestamp(14),
    can_cancel: true,
    can_pay: false,
    can_reschedule: true,
    payment: null,
    ...overrides,
  };
}

export function createHold(overrides: Partial<Booking> = {}): Booking {
  return createBooking({
    status: 'awaiting_payment',
    price_cents: 1200,
    hold_expires_at: `${TODAY}T09:40:00+02:00`,
    can_pay: true,
    can_reschedule: false,
    ...overrides,
  });
}

export function createCancelledBooking(
  overrides: Partial<Booking> = {},
): Booking {
  return createBooking({
    status: 'cancelled',
    cancellation_reason: 'member_request',
    can_cancel: false,
    can_reschedule: false,
    ...overrides,
  });
}

export function createSlotAlert(overrides: Partial<SlotAlert> = {}): SlotAlert {
  return {
    id: 'alert-1',
    scope: 'resource',
    resource_id: 'court-1',
    resource_name: 'Court 1',
    section_name: null,
    start: createTimestamp(17),
    end: createTimestamp(18),
    ...overrides,
  };
}

/** Answers every date with `items`. */
export function setAvailability(
  server: InMemoryServer,
  items: ResourceAvailability[],
): void {
  server.setResponse('get', '/clubs/{club_id}/availability', {
    date: TODAY,
    first_date: TODAY,
    last_date: '2027-05-22',
    items,
  });
}

/** Anna and her daughter Mia, with a limit of two bookings each. */
export function setBookablePersons(
  server: InMemoryServer,
  annaOverrides: Partial<BookablePerson> = {},
): void {
  const anna: BookablePerson = {
    person_id: 'person-anna',
    first_name: 'Anna',
    last_name: 'Keller',
    is_self: true,
    active_booking_count: 0,
    can_book: true,
  };
  server.setResponse('get', '/clubs/{club_id}/bookable-persons', {
    max_active_bookings: 2,
    items: [
      {...anna, ...annaOverrides},
      {...anna, person_id: 'person-mia', first_name: 'Mia', is_self: false},
    ],
  });
}

/** Makes `booking` the family's only one, and returns it for use in a handler. */
export function setBooking(server: InMemoryServer, booking: Booking): Booking {
  const period = booking.can_cancel ? 'upcoming' : 'past';
  server.setResponse('get', '/clubs/{club_id}/bookings/{booking_id}', booking);
  server.setHandler('get', '/clubs/{club_id}/bookings', ({query}) => ({
    items: query?.period === period ? [booking] : [],
    next_cursor: null,
  }));
  return booking;
}

/** A server with a family that has no bookings or alerts. By default, Court 1 is free at 16:00. */
export function createBookingServer(
  items = [createAvailability([createFreeSlot(16)])],
): InMemoryServer {
  const server = createServer();
  setAvailability(server, items);
  setBookablePersons(server);
  server.setResponse('get', '/clubs/{club_id}/bookings', {
    items: [],
    next_cursor: null,
  });
  server.setResponse('get', '/clubs/{club_id}/slot-alerts', {items: []});
  server.setResponse(
    'get',
    '/clubs/{club_id}/bookings/{booking_id}/rebooking-suggestion',
    null,
  );
  return server;
}
