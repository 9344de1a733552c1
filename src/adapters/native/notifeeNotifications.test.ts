import notifee, {EventType} from '@notifee/react-native';

import {createNotifeeNotifications} from './notifeeNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = {kind: 'news', refId: 'post-1', clubId: 'club-1'};
const NOTIFICATION = {id: 'message-1', data: TARGET};

async function emitPress() {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: {notification: NOTIFICATION},
  });
}

test('returns a press that precedes every listener as the initial target', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const notifications = createNotifeeNotifications();

  await emitPress();

  expect(await notifications.getInitialTarget()).toEqual(TARGET);
});

test('returns no initial target for a press that a listener has received', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  const notifications = createNotifeeNotifications();
  const listener = jest.fn();
  notifications.onPress(listener);

  await emitPress();

  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(await notifications.getInitialTarget()).toBeNull();
});
