import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type SlotAlert = Schemas['SlotAlertResponse'];
export type SlotAlertRequest = Schemas['SlotAlertRequest'];
export type SlotAlertScope = Schemas['SlotAlertScope'];

export async function listSlotAlerts(clubId: string): Promise<SlotAlert[]> {
  const {items} = await api.get('/clubs/{club_id}/slot-alerts', {
    path: {club_id: clubId},
  });
  return items;
}

export function createSlotAlert(
  clubId: string,
  body: SlotAlertRequest,
): Promise<SlotAlert> {
  return api.post('/clubs/{club_id}/slot-alerts', {
    path: {club_id: clubId},
    body,
  });
}

export function deleteSlotAlert(
  clubId: string,
  alertId: string,
): Promise<void> {
  return api.delete('/clubs/{club_id}/slot-alerts/{alert_id}', {
    path: {club_id: clubId, alert_id: alertId},
  });
}
