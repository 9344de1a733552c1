import {createEmitter} from '../../../src/adapters/createEmitter';
import type {
  LocalNotifications,
  NotificationPermission,
  Reminder,
} from '../../../src/adapters/LocalNotifications';
import type {
  PushKind,
  PushMessage,
  PushTarget,
} from '../../../src/adapters/PushChannel';

export class InMemoryNotifications implements LocalNotifications {
  permission: NotificationPermission = 'granted';
  /** What the user chooses in the permission dialog. */
  requestResult: NotificationPermission = 'granted';
  allowsExactAlarms = true;
  initialTarget: PushTarget | null = null;
  channelNames: Partial<Record<PushKind, string>> = {};
  displayedMessages: PushMessage[] = [];
  readonly reminders = new Map<string, Reminder>();
  readonly openedSettings: Array<'notifications' | 'alarms'> = [];
  private readonly pressEmitter = createEmitter<PushTarget>();

  pressNotification(target: PushTarget): void {
    this.pressEmitter.emit(target);
  }

  fireReminder(messageId: string): void {
    const reminder = this.reminders.get(messageId);
    if (reminder === undefined) {
      throw new Error(`No reminder is scheduled with messageId=${messageId}`);
    }
    this.reminders.delete(messageId);
    this.displayedMessages.push(reminder.message);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.requestResult;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async canScheduleExactly(): Promise<boolean> {
    return this.allowsExactAlarms;
  }

  async openAlarmSettings(): Promise<void> {
    this.openedSettings.push('alarms');
  }

  async configureChannels(
    channelNames: Record<PushKind, string>,
  ): Promise<void> {
    this.channelNames = channelNames;
  }

  async displayMessage(message: PushMessage): Promise<void> {
    this.displayedMessages.push(message);
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.reminders.set(reminder.message.id, reminder);
  }

  async listReminderIds(): Promise<string[]> {
    return [...this.reminders.keys()];
  }

  async cancelReminder(messageId: string): Promise<void> {
    this.reminders.delete(messageId);
  }

  async cancelAll(): Promise<void> {
    this.reminders.clear();
    this.displayedMessages = [];
  }

  async getInitialTarget(): Promise<PushTarget | null> {
    const target = this.initialTarget;
    this.initialTarget = null;
    return target;
  }

  onPress(listener: (target: PushTarget) => void): () => void {
    return this.pressEmitter.subscribe(listener);
  }
}
