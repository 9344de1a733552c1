import AsyncStorage from '@react-native-async-storage/async-storage';
import {v4 as createUuid} from 'uuid';

import type {PushPrefs} from '../../adapters/PushChannel';

const TOKEN_KEY = 'pennant.deviceToken';

function createStoredValue<Value>(key: string, defaultValue: Value) {
  return {
    async load(): Promise<Value> {
      const json = await AsyncStorage.getItem(key);
      return json === null ? defaultValue : JSON.parse(json);
    },
    save: (value: Value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}

export const storedPrefs = createStoredValue<PushPrefs>('pennant.pushPrefs', {
  bookings: true,
  events: true,
  news: true,
});

/** Oldest first. */
export const storedShownIds = createStoredValue<string[]>(
  'pennant.shownMessageIds',
  [],
);

/** The timestamp of each reminder that was handed to the system, by message id. */
export const storedReminderTimes = createStoredValue<Record<string, number>>(
  'pennant.reminderTimes',
  {},
);

/** Keeps only the device token. */
export async function clearPushStorage(): Promise<void> {
  await Promise.all([
    storedPrefs.clear(),
    storedShownIds.clear(),
    storedReminderTimes.clear(),
  ]);
}

export function findDeviceToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

/** Identifies this installation. The server reassigns it to whoever signs in next. */
export async function loadDeviceToken(): Promise<string> {
  let token = await findDeviceToken();
  if (token === null) {
    token = createUuid();
    await AsyncStorage.setItem(TOKEN_KEY, token);
  }
  return token;
}
