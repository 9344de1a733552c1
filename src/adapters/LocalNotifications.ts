import type {PushKind, PushMessage, PushTarget} from './PushChannel';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Reminder {
  message: PushMessage;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

/** The operating system's notifications. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** False where Android may delay reminders until the user allows exact alarms. */
  canScheduleExactly(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channel of each kind. */
  configureChannels(channelNames: Record<PushKind, string>): Promise<void>;
  displayMessage(message: PushMessage): Promise<void>;
  /** Replaces a scheduled reminder that has the same `message.id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  listReminderIds(): Promise<string[]>;
  cancelReminder(messageId: string): Promise<void>;
  /** Removes every displayed notification and scheduled reminder. */
  cancelAll(): Promise<void>;
  /** The target of the notification whose tap started the app, if any. */
  getInitialTarget(): Promise<PushTarget | null>;
  /** Returns the unsubscribe function. */
  onPress(listener: (target: PushTarget) => void): () => void;
}
