import {screen} from '@testing-library/react-native';

import {createBooking} from '../../../../dev/api/bookingFixtures';
import {createEvent} from '../../../../dev/api/contentFixtures';
import {createServer} from '../../../../dev/api/createServer';
import {setCurrentTime} from '../../../../dev/testing/clock';
import {pressButton} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/renderApp';

const MONTH_PATH = '/clubs/{club_id}/events/months/{month}';
const BOOKINGS_PATH = '/clubs/{club_id}/bookings/calendar';

// In UTC, the date is still 13 May.
beforeAll(() => setCurrentTime('2027-05-14T00:30:00+02:00'));

function openCalendar({events = [], bookings = []} = {}) {
  const server = createServer();
  server.setResponse('get', MONTH_PATH, {items: events});
  server.setResponse('get', BOOKINGS_PATH, {items: bookings});
  return renderApp({server, route: {name: 'Club', params: {view: 'calendar'}}});
}

test('the calendar opens on the club’s current date', async () => {
  await openCalendar();

  expect(await screen.findByLabelText(/14 May, Today$/)).toBeChecked();
});

test('the agenda lists events and bookings by start time', async () => {
  const event = createEvent({
    start: '2027-05-14T18:00:00+02:00',
    end: '2027-05-14T20:00:00+02:00',
  });
  const booking = createBooking({
    start: '2027-05-14T09:00:00+02:00',
    end: '2027-05-14T10:00:00+02:00',
  });
  await openCalendar({events: [event], bookings: [booking]});
  await screen.findByLabelText(/14 May, Today, 1 club event, 1 booking/);

  const rows = screen.getAllByText(/:00–/);

  expect(rows.map(row => row.props.children)).toEqual([
    '09:00–10:00 · You',
    '18:00–20:00 · Clubhouse',
  ]);
});

test.each([
  [/21 May/, 'From 15:00 · Clubhouse'],
  [/22 May/, 'All day · Clubhouse'],
  [/23 May/, 'Until 16:00 · Clubhouse'],
  [/24 May/, 'Nothing planned'],
])('on %s, a three-day event gives "%s"', async (dayLabel, expectedText) => {
  const event = createEvent({
    start: '2027-05-21T15:00:00+02:00',
    end: '2027-05-23T16:00:00+02:00',
  });
  const {user} = await openCalendar({events: [event]});

  await user.press(await screen.findByLabelText(dayLabel));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('Next month requests that month’s events and bookings', async () => {
  const {server} = await openCalendar();

  await pressButton('Next month');

  await screen.findByText('Nothing planned');
  expect(server.listRequests('get', MONTH_PATH).at(-1).path.month).toBe(
    '2027-06',
  );
  expect(server.listRequests('get', BOOKINGS_PATH).at(-1).query).toEqual({
    start_date: '2027-06-01',
    end_date: '2027-06-30',
  });
});

test('a month that fails to load is not shown as empty', async () => {
  const {server} = await openCalendar();
  server.setError('get', MONTH_PATH, 500, 'internal_error');

  await pressButton('Previous month');

  expect(await screen.findByText(/^This month didn’t load/)).toBeVisible();
  expect(screen.queryByText('Nothing planned')).toBeNull();
});

test('Go to today returns from another month', async () => {
  await openCalendar();
  await pressButton('Next month');

  await pressButton('Go to today');

  expect(await screen.findByText('May 2027')).toBeVisible();
});
