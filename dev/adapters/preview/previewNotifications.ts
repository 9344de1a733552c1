import type {
  LocalNotifications,
  NotificationPermission,
} from '../../../src/adapters/LocalNotifications';
import {showPushBanner} from '../../../src/store/pushBannerStore';
import {PERMISSION_STORAGE_KEY} from './storageKeys';

// A longer delay overflows setTimeout, which then fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const timerByMessageId = new Map<string, number>();

async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined';
}

async function grantPermission(): Promise<void> {
  localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
}

async function cancelReminder(messageId: string): Promise<void> {
  window.clearTimeout(timerByMessageId.get(messageId));
  timerByMessageId.delete(messageId);
}

/** Shows notifications as in-app banners. The permission dialog and system settings always grant. */
export const previewNotifications: LocalNotifications = {
  getPermission,
  requestPermission: () => grantPermission().then(getPermission),
  openSystemSettings: grantPermission,
  canScheduleExactly: async () => true,
  openAlarmSettings: async () => {},
  configureChannels: async () => {},
  displayMessage: async message => showPushBanner(message),

  async scheduleReminder({message, timestamp}) {
    await cancelReminder(message.id);
    const timer = window.setTimeout(
      () => {
        timerByMessageId.delete(message.id);
        showPushBanner(message);
      },
      Math.min(timestamp - Date.now(), MAX_TIMEOUT_MS),
    );
    timerByMessageId.set(message.id, timer);
  },

  listReminderIds: async () => [...timerByMessageId.keys()],
  cancelReminder,

  async cancelAll() {
    await Promise.all([...timerByMessageId.keys()].map(cancelReminder));
  },

  getInitialTarget: async () => null,
  onPress: () => () => {},
};
