import {screen} from '@testing-library/react-native';

import {createEvent, createParticipant} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const EVENT_PATH = '/clubs/{club_id}/events/{event_id}';
const REGISTRATIONS_PATH = `${EVENT_PATH}/registrations`;
const REGISTRATION_PATH = `${REGISTRATIONS_PATH}/{person_id}`;
const WAITLIST_PATH = `${EVENT_PATH}/waitlist`;
const ROUTE = {name: 'EventDetail', params: {eventId: 'event-1'}};

const FULL_EVENT = createEvent({remaining_capacity: 0});
const REGISTERED_EVENT = createEvent({
  participants: [createParticipant({status: 'registered'})],
});
const WAITLISTED_EVENT = createEvent({
  remaining_capacity: 0,
  participants: [
    createParticipant({status: 'waitlisted', waitlist_position: 2}),
  ],
});

async function openEvent(event) {
  const server = createServer();
  server.setResponse('get', EVENT_PATH, event);
  await renderApp({server, route: ROUTE});
  await screen.findByText(event.title);
  return server;
}

function setResultingEvent(server, path, event) {
  server.setHandler('post', path, () => {
    server.setResponse('get', EVENT_PATH, event);
    return event;
  });
}

test('Register sends the chosen person and shows them as going', async () => {
  const server = await openEvent(createEvent());
  setResultingEvent(server, REGISTRATIONS_PATH, REGISTERED_EVENT);

  await pressButton('Register: Mia Keller');

  expect(await screen.findByText('Going')).toBeVisible();
  expect(server.listRequests('post', REGISTRATIONS_PATH)).toMatchObject([
    {body: {person_id: 'person-mia'}},
  ]);
});

test('losing the last place says "Event full" and offers the waitlist', async () => {
  const server = await openEvent(createEvent({remaining_capacity: 1}));
  server.setError('post', REGISTRATIONS_PATH, 409, 'event_full');
  server.setResponse('get', EVENT_PATH, FULL_EVENT);

  await pressButton('Register: Mia Keller');

  expect(await screen.findByText(/^Event full\. You can/)).toBeOnTheScreen();
  expect(await screen.findByText('Join waiting list')).toBeVisible();
});

test('joining the waitlist shows the position', async () => {
  const server = await openEvent(FULL_EVENT);
  setResultingEvent(server, WAITLIST_PATH, WAITLISTED_EVENT);

  await pressButton('Join waiting list: Mia Keller');

  expect(await screen.findByText('No. 2 on the waiting list')).toBeVisible();
});

test('joining the waitlist confirms a registration if a place has come free', async () => {
  const server = await openEvent(FULL_EVENT);
  setResultingEvent(server, WAITLIST_PATH, REGISTERED_EVENT);

  await pressButton('Join waiting list: Mia Keller');

  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'Cancel registration', REGISTERED_EVENT],
  ['Leave', 'Leave waiting list', WAITLISTED_EVENT],
])('%s takes effect after "%s"', async (label, confirmLabel, event) => {
  const server = await openEvent(event);
  server.setHandler('delete', REGISTRATION_PATH, () =>
    server.setResponse('get', EVENT_PATH, FULL_EVENT),
  );

  await pressButton(`${label}: Mia Keller`);
  await pressButton(confirmLabel);

  expect(await screen.findByText('Join waiting list')).toBeVisible();
});

test('keeping the place sends nothing', async () => {
  const server = await openEvent(REGISTERED_EVENT);

  await pressButton('Cancel: Mia Keller');
  await pressButton('Keep the place');

  expect(server.listRequests('delete', REGISTRATION_PATH)).toEqual([]);
});

test('a started event offers no cancellation', async () => {
  await openEvent({...REGISTERED_EVENT, is_registration_open: false});

  expect(screen.getByText('Going')).toBeVisible();
  expect(screen.queryByText('Cancel')).toBeNull();
});

test('an appointment has no registration', async () => {
  await openEvent(createEvent({kind: 'appointment', participants: []}));

  expect(screen.getByText('Appointment')).toBeVisible();
  expect(screen.queryByText('Who’s going?')).toBeNull();
});

test('a cancelled event is unavailable', async () => {
  const server = createServer();
  server.setError('get', EVENT_PATH, 404, 'event_not_found');

  await renderApp({server, route: ROUTE});

  expect(await screen.findByText('No longer available')).toBeVisible();
});
