import {act, screen, waitFor} from '@testing-library/react-native';

import {createInMemoryAdapters} from '../../../dev/adapters/memory/createInMemoryAdapters';
import {createServer} from '../../../dev/api/createServer';
import {createReminder} from '../../../dev/api/notificationFixtures';
import {renderApp} from '../../../dev/testing/renderApp';
import {NetworkError} from '../../services/ApiError';

async function renderSettings(systemState = {}) {
  const server = createServer();
  server.setResponse('get', '/me/reminders', {
    items: [createReminder('reminder-1', '2099-05-15T14:00:00+02:00')],
  });
  const adapters = createInMemoryAdapters();
  Object.assign(adapters.localNotifications, systemState);
  const app = await renderApp({
    server,
    adapters,
    route: {name: 'NotificationSettings'},
  });
  await screen.findByRole('switch', {name: 'News'});
  return {...app, notifications: adapters.localNotifications};
}

test('turning a switch off sends the preferences to the server', async () => {
  const {adapters, user} = await renderSettings();

  await user.press(screen.getByRole('switch', {name: 'News'}));

  await waitFor(() =>
    expect(adapters.pushChannel.registration.prefs).toEqual({
      bookings: true,
      events: true,
      news: false,
    }),
  );
});

test('a switch stays off after a restart', async () => {
  const {user, restartApp} = await renderSettings();
  await user.press(screen.getByRole('switch', {name: 'News'}));

  await restartApp();

  expect(await screen.findByRole('switch', {name: 'News'})).not.toBeChecked();
});

test('a failed save shows an error and restores the switch', async () => {
  const {adapters, user} = await renderSettings();
  jest
    .spyOn(adapters.pushChannel, 'updatePrefs')
    .mockRejectedValue(new NetworkError('timeout'));

  await user.press(screen.getByRole('switch', {name: 'News'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Check your connection/,
  );
  expect(screen.getByRole('switch', {name: 'News'})).toBeChecked();
});

test('the switches are disabled offline', async () => {
  const {adapters} = await renderSettings();

  await act(async () => adapters.connectivity.disconnect());

  expect(screen.getAllByRole('switch', {disabled: true})).toHaveLength(3);
});

test('turning Bookings off cancels the scheduled reminders', async () => {
  const {notifications, user} = await renderSettings();
  await waitFor(() => expect(notifications.reminders.size).toBe(1));

  await user.press(screen.getByRole('switch', {name: 'Bookings'}));

  await waitFor(() => expect(notifications.reminders.size).toBe(0));
});

test('granting the permission schedules the reminders', async () => {
  const {notifications, user} = await renderSettings({
    permission: 'undetermined',
  });
  expect(notifications.reminders.size).toBe(0);

  await user.press(screen.getByRole('button', {name: 'Allow notifications'}));

  await waitFor(() => expect(notifications.reminders.size).toBe(1));
});

test('refusing the permission leads to a link to the system settings', async () => {
  const {notifications, user} = await renderSettings({
    permission: 'undetermined',
    requestResult: 'denied',
  });

  await user.press(screen.getByRole('button', {name: 'Allow notifications'}));
  await user.press(await screen.findByRole('button', {name: 'Open settings'}));

  expect(notifications.openedSettings).toEqual(['notifications']);
});

test('links to the alarm settings when exact alarms are not allowed', async () => {
  const {notifications, user} = await renderSettings({
    allowsExactAlarms: false,
  });

  await user.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(notifications.openedSettings).toEqual(['alarms']);
});
