import {
  createPushMessage,
  createReminder,
} from '../../../dev/api/notificationFixtures';
import {initializeServices} from '../../../dev/testing/initializeServices';
import {
  clearPushBanners,
  usePushBannerStore,
} from '../../store/pushBannerStore';
import {endSession} from '../http/session';
import {refreshInBackground} from './backgroundRefresh';
import {deliverMessages, syncReminders} from './pushDelivery';
import {storedPrefs} from './pushStorage';

const REMIND_AT = '2027-05-15T14:00:00+02:00';

let server;
let adapters;
let notifications;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-05-15T10:00:00+02:00')});
  ({server, adapters} = await initializeServices());
  notifications = adapters.localNotifications;
  clearPushBanners();
});

function listDisplayedIds() {
  return notifications.displayedMessages.map(message => message.id);
}

async function syncWithServer(items) {
  server.setResponse('get', '/me/reminders', {items});
  await syncReminders(notifications);
}

describe('deliverMessages', () => {
  test('displays and acknowledges a message', async () => {
    await deliverMessages(adapters, [createPushMessage({id: 'a'})]);

    expect(listDisplayedIds()).toEqual(['a']);
    expect(adapters.pushChannel.acknowledgedIds).toEqual(['a']);
  });

  test('displays a message once when it arrives twice at the same time', async () => {
    const message = createPushMessage({id: 'a'});

    await Promise.all([
      deliverMessages(adapters, [message]),
      deliverMessages(adapters, [message]),
    ]);

    expect(listDisplayedIds()).toEqual(['a']);
  });

  test('only acknowledges a message that is redelivered after a failed acknowledgement', async () => {
    const message = createPushMessage({id: 'a'});
    jest
      .spyOn(adapters.pushChannel, 'acknowledgeMessages')
      .mockRejectedValueOnce(new Error('timeout'));
    await expect(deliverMessages(adapters, [message])).rejects.toThrow(
      'timeout',
    );

    await deliverMessages(adapters, [message]);

    expect(listDisplayedIds()).toEqual(['a']);
    expect(adapters.pushChannel.acknowledgedIds).toEqual(['a']);
  });

  test('does not acknowledge a message that could not be displayed', async () => {
    jest
      .spyOn(notifications, 'displayMessage')
      .mockRejectedValueOnce(new Error('no channel'));

    await expect(
      deliverMessages(adapters, [createPushMessage()]),
    ).rejects.toThrow('no channel');

    expect(adapters.pushChannel.acknowledgedIds).toEqual([]);
  });

  test.each(['denied', 'undetermined'])(
    'queues a banner when the permission is %s',
    async permission => {
      notifications.permission = permission;

      await deliverMessages(adapters, [createPushMessage({id: 'a'})]);

      expect(listDisplayedIds()).toEqual([]);
      expect(usePushBannerStore.getState().messages).toMatchObject([{id: 'a'}]);
    },
  );

  test('displays nothing after sign-out', async () => {
    await endSession();

    await deliverMessages(adapters, [createPushMessage()]);

    expect(listDisplayedIds()).toEqual([]);
  });
});

describe('syncReminders', () => {
  test('schedules a reminder under the id of the server message', async () => {
    await syncWithServer([createReminder('reminder-1', REMIND_AT)]);

    expect(notifications.reminders.get('reminder-1').timestamp).toBe(
      Date.UTC(2027, 4, 15, 12),
    );
  });

  test('replaces the reminder of a rescheduled booking', async () => {
    await syncWithServer([createReminder('reminder-1', REMIND_AT)]);

    await syncWithServer([
      createReminder('reminder-2', '2027-05-16T09:00:00+02:00'),
    ]);

    expect(await notifications.listReminderIds()).toEqual(['reminder-2']);
  });

  test('skips a reminder whose time has passed', async () => {
    await syncWithServer([
      createReminder('reminder-1', '2027-05-15T09:59:00+02:00'),
    ]);

    expect(await notifications.listReminderIds()).toEqual([]);
  });

  test('cancels the reminders when the bookings preference is off', async () => {
    await syncWithServer([createReminder('reminder-1', REMIND_AT)]);
    await storedPrefs.save({bookings: false, events: true, news: true});

    await syncReminders(notifications);

    expect(await notifications.listReminderIds()).toEqual([]);
  });

  test('keeps the reminders when the server is unreachable', async () => {
    await syncWithServer([createReminder('reminder-1', REMIND_AT)]);
    server.isReachable = false;

    await expect(syncReminders(notifications)).rejects.toMatchObject({
      name: 'NetworkError',
    });

    expect(await notifications.listReminderIds()).toEqual(['reminder-1']);
  });

  test('schedules nothing when the user signs out during the request', async () => {
    server.setHandler('get', '/me/reminders', async () => {
      await endSession();
      return {items: [createReminder('reminder-1', REMIND_AT)]};
    });

    await expect(syncReminders(notifications)).rejects.toMatchObject({
      code: 'session_ended',
    });

    expect(await notifications.listReminderIds()).toEqual([]);
  });
});

describe('a reminder is displayed once', () => {
  const serverMessage = createPushMessage({id: 'reminder-1'});

  beforeEach(() => syncWithServer([createReminder('reminder-1', REMIND_AT)]));

  test('when the phone fires it before the server message arrives', async () => {
    jest.setSystemTime(new Date('2027-05-15T14:05:00+02:00'));
    notifications.fireReminder('reminder-1');
    await syncWithServer([]);

    await deliverMessages(adapters, [serverMessage]);

    expect(listDisplayedIds()).toEqual(['reminder-1']);
  });

  test('when the server message arrives before a delayed alarm', async () => {
    jest.setSystemTime(new Date('2027-05-15T14:05:00+02:00'));
    await syncWithServer([]);

    await deliverMessages(adapters, [serverMessage]);

    expect(listDisplayedIds()).toEqual(['reminder-1']);
    expect(await notifications.listReminderIds()).toEqual([]);
  });

  test('when the phone clock is behind and the reminder has left the server list', async () => {
    jest.setSystemTime(new Date('2027-05-15T13:58:00+02:00'));
    await syncWithServer([]);

    await deliverMessages(adapters, [serverMessage]);

    expect(listDisplayedIds()).toEqual(['reminder-1']);
  });
});

describe('refreshInBackground', () => {
  beforeEach(() =>
    adapters.pushChannel.queueMessage(createPushMessage({id: 'a'})),
  );

  test('displays a queued message once over two refreshes', async () => {
    await refreshInBackground(adapters);
    await refreshInBackground(adapters);

    expect(listDisplayedIds()).toEqual(['a']);
  });

  test('withdraws the reminder of a booking that was cancelled elsewhere', async () => {
    await syncWithServer([createReminder('reminder-1', REMIND_AT)]);
    server.setResponse('get', '/me/reminders', {items: []});

    await refreshInBackground(adapters);

    expect(await notifications.listReminderIds()).toEqual([]);
  });

  test('leaves messages queued when the permission is denied', async () => {
    notifications.permission = 'denied';

    await refreshInBackground(adapters);

    expect(adapters.pushChannel.acknowledgedIds).toEqual([]);
  });

  test('sends no request after sign-out', async () => {
    await endSession();

    await refreshInBackground(adapters);

    expect(adapters.pushChannel.acknowledgedIds).toEqual([]);
    expect(server.listRequests('get', '/me/reminders')).toEqual([]);
  });
});
