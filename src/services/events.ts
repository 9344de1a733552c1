import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type ClubEvent = Schemas['EventResponse'];
export type EventParticipant = ClubEvent['participants'][number];

export function listUpcomingEvents(clubId: string, cursor: string | null) {
  return api.get('/clubs/{club_id}/events', {
    path: {club_id: clubId},
    query: {kind: 'event', cursor},
  });
}

/** Events and appointments that overlap `month`, which is `YYYY-MM`. */
export async function listMonthEvents(
  clubId: string,
  month: string,
): Promise<ClubEvent[]> {
  const {items} = await api.get('/clubs/{club_id}/events/months/{month}', {
    path: {club_id: clubId, month},
  });
  return items;
}

export function getEvent(clubId: string, eventId: string): Promise<ClubEvent> {
  return api.get('/clubs/{club_id}/events/{event_id}', {
    path: {club_id: clubId, event_id: eventId},
  });
}

export function registerPerson(
  clubId: string,
  eventId: string,
  personId: string,
): Promise<ClubEvent> {
  return api.post('/clubs/{club_id}/events/{event_id}/registrations', {
    path: {club_id: clubId, event_id: eventId},
    body: {person_id: personId},
  });
}

export function joinWaitlist(
  clubId: string,
  eventId: string,
  personId: string,
): Promise<ClubEvent> {
  return api.post('/clubs/{club_id}/events/{event_id}/waitlist', {
    path: {club_id: clubId, event_id: eventId},
    body: {person_id: personId},
  });
}

/** Also removes a waitlist entry. */
export function unregisterPerson(
  clubId: string,
  eventId: string,
  personId: string,
): Promise<void> {
  return api.delete(
    '/clubs/{club_id}/events/{event_id}/registrations/{person_id}',
    {path: {club_id: clubId, event_id: eventId, person_id: personId}},
  );
}
