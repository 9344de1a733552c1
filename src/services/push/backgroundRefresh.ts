import type {Adapters} from '../../adapters/Adapters';
import {getSession, restoreSession} from '../http/session';
import {deliverPendingMessages, syncReminders} from './pushDelivery';

/** Never rejects: the next refresh or start repeats whatever failed. */
export async function refreshInBackground(adapters: Adapters): Promise<void> {
  // Waits while the iOS keychain is locked, where rotated tokens could not be saved.
  await restoreSession();
  const permission = await adapters.localNotifications.getPermission();

  // Without the permission, messages stay queued until the app can show banners.
  if (getSession() !== null && permission === 'granted') {
    await Promise.allSettled([
      deliverPendingMessages(adapters),
      syncReminders(adapters.localNotifications),
    ]);
  }
}
