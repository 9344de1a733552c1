import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import {z} from 'zod';

import {createEmitter} from '../createEmitter';
import type {
  LocalNotifications,
  NotificationPermission,
} from '../LocalNotifications';
import type {PushMessage, PushTarget} from '../PushChannel';

const PERMISSION_REQUESTED_KEY = 'pennant.notificationPermissionRequested';

const pushTargetSchema = z.object({
  kind: z.enum(['booking', 'event', 'news']),
  refId: z.string(),
  clubId: z.string(),
  slotStart: z.string().optional(),
});

// notifee renders a notification's text as HTML on Android, and verbatim on iOS.
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

function buildNotification(message: PushMessage): Notification {
  const {id, title, body, ...target} = message;
  const text = escapeText(body);
  return {
    id,
    title: escapeText(title),
    body: text,
    data: target,
    android: {
      channelId: message.kind,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: {id: 'default'},
      ...(text !== '' && {style: {type: AndroidStyle.BIGTEXT, text}}),
    },
    ios: {sound: 'default', threadId: message.kind},
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  const wasRequested =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return wasRequested ? 'denied' : 'undetermined';
}

async function canScheduleExactly(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Call once, while the bundle loads: notifee needs its background handler by then. */
export function createNotifeeNotifications(): LocalNotifications {
  const pressEmitter = createEmitter<Notification | undefined>();
  let lastPressedNotification: Notification | undefined;
  let lastConsumedId: string | undefined;

  // The tap that starts the app may be reported twice: as an event and as the initial notification.
  function consumeTarget(notification?: Notification): PushTarget | null {
    if (notification === undefined || notification.id === lastConsumedId) {
      return null;
    }
    lastConsumedId = notification.id;
    return pushTargetSchema.safeParse(notification.data).data ?? null;
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      lastPressedNotification = detail.notification;
      pressEmitter.emit(detail.notification);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    canScheduleExactly,

    async requestPermission() {
      await notifee.requestPermission();
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    // notifee's function does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    configureChannels: channelNames =>
      notifee.createChannels(
        Object.entries(channelNames).map(([kind, name]) => ({
          id: kind,
          name,
          sound: 'default',
          importance:
            kind === 'booking'
              ? AndroidImportance.HIGH
              : AndroidImportance.DEFAULT,
        })),
      ),

    async displayMessage(message) {
      await notifee.displayNotification(buildNotification(message));
    },

    async scheduleReminder({message, timestamp}) {
      // Without the permission, notifee drops an exact alarm and reports no error.
      const alarmType = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(buildNotification(message), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {type: alarmType},
      });
    },

    listReminderIds: () => notifee.getTriggerNotificationIds(),
    cancelReminder: messageId => notifee.cancelTriggerNotification(messageId),
    cancelAll: () => notifee.cancelAllNotifications(),

    async getInitialTarget() {
      const initialNotification = await notifee.getInitialNotification();
      // An iOS app with scenes gets only the event, possibly before onPress has a listener.
      return consumeTarget(
        initialNotification?.notification ?? lastPressedNotification,
      );
    },

    onPress: listener =>
      pressEmitter.subscribe(notification => {
        const target = consumeTarget(notification);
        if (target) {
          listener(target);
        }
      }),
  };
}
