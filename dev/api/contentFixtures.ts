import type {ClubDocument} from '../../src/services/documents';
import type {ClubEvent, EventParticipant} from '../../src/services/events';
import type {Post} from '../../src/services/news';

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    section_id: null,
    section_name: null,
    title: 'New nets',
    body: 'Every court has one.\n\nThank you to all helpers.',
    image_urls: [],
    published_at: '2025-05-14T10:00:00+02:00',
    is_unread: false,
    ...overrides,
  };
}

export function createParticipant(
  overrides: Partial<EventParticipant> = {},
): EventParticipant {
  return {
    person_id: 'person-mia',
    first_name: 'Mia',
    last_name: 'Keller',
    is_self: false,
    can_register: true,
    status: null,
    waitlist_position: null,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<ClubEvent> = {}): ClubEvent {
  return {
    id: 'event-1',
    section_id: null,
    section_name: null,
    kind: 'event',
    title: 'Open day',
    description: 'Bring your friends.',
    location: 'Clubhouse',
    start: '2027-05-22T11:00:00+02:00',
    end: '2027-05-22T17:00:00+02:00',
    capacity: 40,
    remaining_capacity: 8,
    registration_count: 32,
    waitlist_count: 0,
    is_registration_open: true,
    participants: [createParticipant()],
    ...overrides,
  };
}

export function createDocument(
  overrides: Partial<ClubDocument> = {},
): ClubDocument {
  return {
    id: 'document-1',
    section_id: null,
    title: 'House rules',
    is_public: false,
    file_url: '/clubs/club-1/documents/document-1/file',
    file_name: 'House rules.pdf',
    mime: 'application/pdf',
    size_bytes: 1_240_000,
    updated_at: '2027-05-01T10:00:00+02:00',
    ...overrides,
  };
}
