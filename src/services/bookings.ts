import {addDays} from '../formatters/calendarDates';
import {addMonths} from '../formatters/calendarLayout';
import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type Booking = Schemas['BookingResponse'];
export type BookingPeriod = Schemas['BookingPeriod'];
export type BookingRequest = Schemas['BookingRequest'];
export type BookablePerson = Schemas['BookablePerson'];
export type Resource = Schemas['ResourceResponse'];
export type ResourceAvailability = Schemas['ResourceAvailability'];
export type Slot = Schemas['SlotResponse'];
export type SlotReference = Schemas['SlotRequest'];

export async function listAvailability(
  clubId: string,
  date: string,
): Promise<ResourceAvailability[]> {
  const {items} = await api.get('/clubs/{club_id}/availability', {
    path: {club_id: clubId},
    query: {date},
  });
  return items;
}

export function listBookablePersons(clubId: string) {
  return api.get('/clubs/{club_id}/bookable-persons', {
    path: {club_id: clubId},
  });
}

export function listBookings(
  clubId: string,
  period: BookingPeriod,
  cursor: string | null,
) {
  return api.get('/clubs/{club_id}/bookings', {
    path: {club_id: clubId},
    query: {period, cursor},
  });
}

/** The family's confirmed bookings in `month`. */
export async function listMonthBookings(
  clubId: string,
  month: string,
): Promise<Booking[]> {
  const {items} = await api.get('/clubs/{club_id}/bookings/calendar', {
    path: {club_id: clubId},
    query: {
      start_date: `${month}-01`,
      end_date: addDays(`${addMonths(month, 1)}-01`, -1),
    },
  });
  return items;
}

export function getBooking(
  clubId: string,
  bookingId: string,
): Promise<Booking> {
  return api.get('/clubs/{club_id}/bookings/{booking_id}', {
    path: {club_id: clubId, booking_id: bookingId},
  });
}

export function getRebookingSuggestion(clubId: string, bookingId: string) {
  return api.get(
    '/clubs/{club_id}/bookings/{booking_id}/rebooking-suggestion',
    {path: {club_id: clubId, booking_id: bookingId}},
  );
}

export function createBooking(
  clubId: string,
  body: BookingRequest,
): Promise<Booking> {
  return api.post('/clubs/{club_id}/bookings', {path: {club_id: clubId}, body});
}

export function rescheduleBooking(
  clubId: string,
  bookingId: string,
  body: SlotReference,
): Promise<Booking> {
  return api.patch('/clubs/{club_id}/bookings/{booking_id}', {
    path: {club_id: clubId, booking_id: bookingId},
    body,
  });
}

/** Also releases a hold. */
export function cancelBooking(
  clubId: string,
  bookingId: string,
): Promise<Booking> {
  return api.post('/clubs/{club_id}/bookings/{booking_id}/cancel', {
    path: {club_id: clubId, booking_id: bookingId},
  });
}

export function startBookingPayment(clubId: string, bookingId: string) {
  return api.post('/clubs/{club_id}/bookings/{booking_id}/payment', {
    path: {club_id: clubId, booking_id: bookingId},
  });
}
