import type {PushMessage} from '../../src/adapters/PushChannel';
import type {ResponseBody, Schemas} from '../../src/services/http/apiTypes';
import {convertPushMessage} from '../../src/services/notifications';
import {CLUB_ID} from './accountFixtures';

type ReminderResponse = ResponseBody<'get', '/me/reminders'>['items'][number];

export function createServerMessage(
  overrides: Partial<Schemas['PushMessage']> = {},
): Schemas['PushMessage'] {
  return {
    id: 'message-1',
    club_id: CLUB_ID,
    kind: 'booking',
    ref_id: 'booking-1',
    slot_start: null,
    title: 'Booking confirmed',
    body: 'Court 1, Sat 15 May, 16:00',
    ...overrides,
  };
}

export function createPushMessage(
  overrides: Partial<PushMessage> = {},
): PushMessage {
  return {...convertPushMessage(createServerMessage()), ...overrides};
}

export function createReminder(
  messageId: string,
  remindAt: string,
): ReminderResponse {
  return {message: createServerMessage({id: messageId}), remind_at: remindAt};
}
