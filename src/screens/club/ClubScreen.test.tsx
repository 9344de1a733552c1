import {screen} from '@testing-library/react-native';

import {createMembership} from '../../../dev/api/accountFixtures';
import {createEvent, createParticipant} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

function openEvents(events, status = 'active') {
  const server = createServer();
  const membership = createMembership({status});
  server.setResponse('get', '/clubs/{club_id}/membership', membership);
  server.setResponse('get', '/clubs/{club_id}/events', {
    items: events,
    next_cursor: null,
  });
  return renderApp({server, route: {name: 'Club'}});
}

test.each([
  ['1 place left', {remaining_capacity: 1}],
  ['Event full', {remaining_capacity: 0}],
  ['32 going · no limit', {capacity: null, remaining_capacity: null}],
  ['Registration has closed', {is_registration_open: false}],
  ['Sat 11:00, until 23 May · Clubhouse', {end: '2027-05-23T16:00:00+02:00'}],
])('an event card shows "%s"', async (expectedText, overrides) => {
  await openEvents([createEvent(overrides)]);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  ['Mia is going', [{status: 'registered'}]],
  ['You’re going', [{status: 'registered', is_self: true}]],
  ['2 of you are going', [{status: 'registered'}, {status: 'registered'}]],
  ['Mia is waiting', [{status: 'waitlisted'}]],
])('an event card shows the badge "%s"', async (expectedText, participants) => {
  await openEvents([
    createEvent({participants: participants.map(createParticipant)}),
  ]);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a listed event opens offline with registration disabled', async () => {
  const {server} = await openEvents([createEvent({title: 'Open day'})]);
  await screen.findByText('Open day');
  server.isReachable = false;

  await pressButton('Open day');

  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Register: Mia Keller')).toBeDisabled();
});

test('an empty event list leads to the calendar', async () => {
  await openEvents([]);

  await pressButton('Open the calendar');

  expect(await screen.findByLabelText('Next month')).toBeVisible();
});

test.each(['pending', 'suspended', 'ended'])(
  'a member with status=%s gets an explanation',
  async status => {
    await openEvents([], status);

    expect(await screen.findByText(/^Events and the calendar/)).toBeVisible();
  },
);
