import type {Adapters} from '../../adapters/Adapters';
import type {
  LocalNotifications,
  Reminder,
} from '../../adapters/LocalNotifications';
import type {PushMessage} from '../../adapters/PushChannel';
import {showPushBanner} from '../../store/pushBannerStore';
import {getSession} from '../http/session';
import {listReminders} from '../notifications';
import {
  loadDeviceToken,
  storedPrefs,
  storedReminderTimes,
  storedShownIds,
} from './pushStorage';

type PushAdapters = Pick<Adapters, 'localNotifications' | 'pushChannel'>;

const MAX_SHOWN_ID_COUNT = 500;
// Longer than the server keeps its own copy of a reminder.
const REMINDER_RETENTION_MS = 24 * 60 * 60 * 1000;

let lastTask: Promise<unknown> = Promise.resolve();

// The socket, a fetch and a reminder sync can handle one message at the same moment.
function runExclusively(task: () => Promise<void>): Promise<void> {
  const result = lastTask.then(task, task);
  lastTask = result;
  return result;
}

async function hasReminderFired(
  localNotifications: LocalNotifications,
  messageId: string,
): Promise<boolean> {
  const wasScheduled = messageId in (await storedReminderTimes.load());
  return (
    wasScheduled &&
    !(await localNotifications.listReminderIds()).includes(messageId)
  );
}

async function showMessageOnce(
  localNotifications: LocalNotifications,
  message: PushMessage,
): Promise<void> {
  const shownIds = await storedShownIds.load();
  if (shownIds.includes(message.id) || getSession() === null) {
    return;
  }

  if ((await localNotifications.getPermission()) !== 'granted') {
    showPushBanner(message);
  } else if (!(await hasReminderFired(localNotifications, message.id))) {
    await localNotifications.cancelReminder(message.id);
    await localNotifications.displayMessage(message);
  }
  await storedShownIds.save(
    [...shownIds, message.id].slice(-MAX_SHOWN_ID_COUNT),
  );
}

/** Shows each message that this device has not shown yet, then acknowledges all of them. */
export async function deliverMessages(
  {localNotifications, pushChannel}: PushAdapters,
  messages: PushMessage[],
): Promise<void> {
  for (const message of messages) {
    await runExclusively(() => showMessageOnce(localNotifications, message));
  }
  await pushChannel.acknowledgeMessages(
    await loadDeviceToken(),
    messages.map(message => message.id),
  );
}

export async function deliverPendingMessages(
  adapters: PushAdapters,
): Promise<void> {
  const messages = await adapters.pushChannel.listPendingMessages(
    await loadDeviceToken(),
  );
  if (messages.length > 0) {
    await deliverMessages(adapters, messages);
  }
}

async function listExpectedReminders(
  localNotifications: LocalNotifications,
): Promise<Reminder[]> {
  const prefs = await storedPrefs.load();
  const permission = await localNotifications.getPermission();
  if (!prefs.bookings || permission !== 'granted') {
    return [];
  }
  const reminders = await listReminders();
  return reminders.filter(({timestamp}) => timestamp > Date.now());
}

/** Makes the phone's scheduled notifications match the server's list of reminders. */
export function syncReminders(
  localNotifications: LocalNotifications,
): Promise<void> {
  return runExclusively(async () => {
    const reminders = await listExpectedReminders(localNotifications);

    // A reminder that is due has left the server's list, but the system may show
    // it late, and the server's message with the same id may still arrive.
    const now = Date.now();
    const reminderTimes = Object.fromEntries(
      Object.entries(await storedReminderTimes.load()).filter(
        ([, timestamp]) =>
          timestamp <= now && timestamp > now - REMINDER_RETENTION_MS,
      ),
    );

    for (const reminder of reminders) {
      await localNotifications.scheduleReminder(reminder);
      reminderTimes[reminder.message.id] = reminder.timestamp;
    }
    for (const messageId of await localNotifications.listReminderIds()) {
      if (!(messageId in reminderTimes)) {
        await localNotifications.cancelReminder(messageId);
      }
    }
    await storedReminderTimes.save(reminderTimes);
  });
}
