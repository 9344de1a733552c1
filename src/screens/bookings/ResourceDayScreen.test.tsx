import {screen} from '@testing-library/react-native';

import {CLUB_ID} from '../../../dev/api/accountFixtures';
import {
  createAvailability,
  createBookedSlot,
  createBooking,
  createBookingServer,
  createFreeSlot,
  createSlotAlert,
  createTimestamp,
  NOW,
  setAvailability,
  setBooking,
  TODAY,
} from '../../../dev/api/bookingFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigation/navigationRef';

const ALERTS_PATH = '/clubs/{club_id}/slot-alerts';
const ALERT_PATH = '/clubs/{club_id}/slot-alerts/{alert_id}';
const params = {resourceId: 'court-1', date: TODAY};

beforeAll(() => setCurrentTime(NOW));

function renderDayGrid(slots) {
  return renderApp({
    server: createBookingServer([createAvailability(slots)]),
    route: {name: 'ResourceDay', params},
  });
}

test('labels each slot with its state', async () => {
  await renderDayGrid([
    createBookedSlot(9),
    createFreeSlot(10),
    createBookedSlot(11),
    createBookedSlot(12, {alert_id: 'alert-1'}),
    createBookedSlot(13, {state: 'blocked', block_reason: 'Junior training'}),
    createBookedSlot(14, {state: 'mine', person_id: 'person-mia'}),
    createFreeSlot(20, {
      is_bookable: false,
      bookable_from: createTimestamp(10),
    }),
  ]);
  await screen.findByText('Mia');

  expect(
    screen
      .getAllByRole('button', {name: /^\d\d:00,/})
      .map(tile => tile.props.accessibilityLabel),
  ).toEqual([
    '09:00, Past',
    '10:00, Free',
    '11:00, Booked',
    '12:00, Alert on',
    '13:00, Junior training',
    '14:00, Mia',
    '20:00, Opens 10:00',
  ]);
});

test('leaves out a part of the day that has passed', async () => {
  await renderDayGrid([createBookedSlot(8), createFreeSlot(16)]);

  await screen.findByText('Afternoon');

  expect(screen.queryByText('Morning')).not.toBeOnTheScreen();
});

test('explains a day on which every slot has passed', async () => {
  await renderDayGrid([createBookedSlot(8)]);

  expect(await screen.findByText('No times left')).toBeOnTheScreen();
});

test('explains a resource that no longer exists', async () => {
  await renderApp({
    server: createBookingServer([]),
    route: {name: 'ResourceDay', params},
  });

  expect(await screen.findByText('No longer bookable')).toBeOnTheScreen();
});

test('opens the booking of an own slot', async () => {
  const {server} = await renderDayGrid([
    createBookedSlot(16, {
      state: 'mine',
      booking_id: 'booking-1',
      person_id: 'person-anna',
    }),
  ]);
  setBooking(server, createBooking());

  await pressButton('16:00, You');

  expect(
    await screen.findByRole('button', {name: 'Cancel booking'}),
  ).toBeOnTheScreen();
});

test('opens the confirm sheet for `start` although the cache has the slot as booked', async () => {
  const server = createBookingServer([
    createAvailability([createBookedSlot(16)]),
  ]);
  await renderApp({server, route: {name: 'Bookings'}});
  await screen.findByText('Fully booked');
  setAvailability(server, [createAvailability([createFreeSlot(16)])]);

  navigationRef.navigate('ResourceDay', {
    ...params,
    start: '2027-05-15T14:00:00Z',
  });

  expect(await screen.findByRole('button', {name: 'Confirm'})).toBeEnabled();
});

async function renderLiveGrid() {
  const {server, adapters} = await renderDayGrid([
    createFreeSlot(15),
    createFreeSlot(16),
  ]);
  await screen.findByText('Afternoon');
  const socket = adapters.socketFactory.sockets.at(-1);
  socket.emitOpen();
  socket.emitMessage({type: 'ready'});
  await screen.findByText('Live');
  return {server, socket};
}

test('renders only the slot that a live update has changed', async () => {
  const {server, socket} = await renderLiveGrid();
  const propsBeforeUpdate = screen.getByText('15:00').props;
  setAvailability(server, [
    createAvailability([createFreeSlot(15), createBookedSlot(16)]),
  ]);

  socket.emitMessage({
    type: 'update',
    topic: 'availability',
    club_id: CLUB_ID,
    date: TODAY,
  });

  await screen.findByRole('button', {name: '16:00, Booked'});
  // A render creates a new props object.
  expect(screen.getByText('15:00').props).toBe(propsBeforeUpdate);
});

test('creates an alert for the whole section', async () => {
  const {server, user} = await renderDayGrid([createBookedSlot(17)]);
  server.setResponse('post', ALERTS_PATH, createSlotAlert());
  await pressButton('17:00, Booked');

  await user.press(
    await screen.findByRole('radio', {name: 'Anywhere in Tennis'}),
  );
  await pressButton('Tell me if it frees up');

  await screen.findByText('Alert set');
  expect(server.listRequests('post', ALERTS_PATH)[0].body).toEqual({
    resource_id: 'court-1',
    start: '2027-05-15T17:00:00+02:00',
    scope: 'section',
  });
});

test('shows why an alert was refused', async () => {
  const {server} = await renderDayGrid([createBookedSlot(17)]);
  server.setError('post', ALERTS_PATH, 409, 'alert_limit_reached');
  await pressButton('17:00, Booked');

  await pressButton('Tell me if it frees up');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /maximum number of alerts/,
  );
});

test('deletes the alert of a slot', async () => {
  const {server} = await renderDayGrid([
    createBookedSlot(17, {alert_id: 'alert-7'}),
  ]);
  server.setResponse('delete', ALERT_PATH, undefined);
  await pressButton('17:00, Alert on');

  await pressButton('Remove alert');

  await screen.findByText('Alert removed');
  expect(server.listRequests('delete', ALERT_PATH)[0].path.alert_id).toBe(
    'alert-7',
  );
});
