import type {DevicePlatform} from '../adapters/DeviceInfo';
import type {Reminder} from '../adapters/LocalNotifications';
import type {PushMessage, PushPrefs} from '../adapters/PushChannel';
import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export function convertPushMessage({
  ref_id: refId,
  club_id: clubId,
  slot_start: slotStart,
  ...fields
}: Schemas['PushMessage']): PushMessage {
  return {...fields, refId, clubId, ...(slotStart && {slotStart})};
}

export async function saveDevice(
  token: string,
  platform: DevicePlatform,
  prefs: PushPrefs,
): Promise<void> {
  await api.put('/me/devices/{token}', {
    path: {token},
    body: {platform, prefs},
  });
}

export function deleteDevice(token: string): Promise<void> {
  return api.delete('/me/devices/{token}', {path: {token}});
}

export async function listPendingMessages(
  token: string,
): Promise<PushMessage[]> {
  const {items} = await api.get('/me/devices/{token}/messages', {
    path: {token},
  });
  return items.map(convertPushMessage);
}

export function acknowledgeMessages(
  token: string,
  messageIds: string[],
): Promise<void> {
  return api.post('/me/devices/{token}/messages/acknowledge', {
    path: {token},
    body: {message_ids: messageIds},
  });
}

/** The upcoming booking reminders of all the user's clubs. */
export async function listReminders(): Promise<Reminder[]> {
  const {items} = await api.get('/me/reminders');
  return items.map(item => ({
    message: convertPushMessage(item.message),
    timestamp: Date.parse(item.remind_at),
  }));
}
