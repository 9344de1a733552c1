import {execFileSync} from 'node:child_process';

import ICAL from 'ical.js';

import {addDays} from '../src/formatters/calendarDates';
import {sendRequest} from './support/devApi';
import {PROJECT_DIRECTORY} from './support/environment';
import {expect, test} from './support/fixtures';

// Longer than the 75 octets after which a line is folded.
const RESOURCE_NAME =
  'Süßwasserplatz, überdacht; Nähe Gaststätte \\ Übungsfläche Süd-Östlich';
const EVENT_TITLE = 'Grillen, Tänze & Getränke';
const RENDER_TITLE_SCRIPT = `
import sys
from pennant.calendar_feed.icalendar import CalendarEntry, render_calendar
from pennant.core.clock import get_current_time

now = get_current_time()
entry = CalendarEntry("1", sys.stdin.buffer.read().decode(), now, now, "")
sys.stdout.buffer.write(render_calendar("Club", [entry], now).encode())
`;

function parseEvents(calendar: string) {
  return ICAL.Component.fromString(calendar)
    .getAllSubcomponents('vevent')
    .map(component => {
      const event = new ICAL.Event(component);
      return {
        uid: event.uid,
        title: event.summary,
        location: event.location,
        start: event.startDate.toJSDate(),
        end: event.endDate.toJSDate(),
      };
    });
}

test('ical.js reads a booking and a registered event from the feed', async ({
  club,
  connectApi,
}) => {
  const path = {club_id: club.club_id};
  const adminApi = await connectApi(club.accounts.admin);
  const memberApi = await connectApi(club.accounts.member);
  await adminApi.patch('/clubs/{club_id}/admin/settings', {
    path,
    body: {name: 'TC Grün-Weiß', postal_address: 'Am Park 1\n48147 Münster'},
  });
  const resource = await adminApi.post('/clubs/{club_id}/admin/resources', {
    path,
    body: {
      name: RESOURCE_NAME,
      slot_minutes: 60,
      open_from: '08:00',
      open_to: '22:00',
      price_cents: 0,
      blocked: false,
    },
  });
  const today = await memberApi.get('/clubs/{club_id}/availability', {path});
  const tomorrow = await memberApi.get('/clubs/{club_id}/availability', {
    path,
    query: {date: addDays(today.date, 1)},
  });
  const {start, end} = tomorrow.items[0].slots[0];
  const {person_id} = await memberApi.get('/clubs/{club_id}/membership', {
    path,
  });
  const booking = await memberApi.post('/clubs/{club_id}/bookings', {
    path,
    body: {
      resource_id: resource.id,
      person_id,
      start,
      expected_price_cents: 0,
      request_id: crypto.randomUUID(),
    },
  });
  const event = await adminApi.post('/clubs/{club_id}/admin/events', {
    path,
    body: {
      kind: 'event',
      title: EVENT_TITLE,
      description: '',
      location: 'Terrasse',
      start,
      end,
    },
  });
  await memberApi.post('/clubs/{club_id}/events/{event_id}/registrations', {
    path: {...path, event_id: event.id},
    body: {person_id},
  });

  const feed = await memberApi.put('/clubs/{club_id}/calendar-feed', {path});
  const events = parseEvents(await sendRequest({url: `${feed.feed_url}`}));

  const period = {start: new Date(start), end: new Date(end)};
  expect(events).toContainEqual({
    uid: booking.id,
    title: RESOURCE_NAME,
    location: 'TC Grün-Weiß, Am Park 1\n48147 Münster',
    ...period,
  });
  expect(events).toContainEqual({
    uid: event.id,
    title: EVENT_TITLE,
    location: 'Terrasse',
    ...period,
  });
});

// The API accepts only single-line titles, so this calls the writer directly.
test('ical.js reads back a title with line breaks', () => {
  const title = `${RESOURCE_NAME}\nEND:VEVENT\n${EVENT_TITLE}`;

  const calendar = execFileSync(
    'scripts/server-python.sh',
    ['-c', RENDER_TITLE_SCRIPT],
    {cwd: PROJECT_DIRECTORY, input: title, encoding: 'utf8'},
  );

  expect(parseEvents(calendar).map(event => event.title)).toEqual([title]);
});
