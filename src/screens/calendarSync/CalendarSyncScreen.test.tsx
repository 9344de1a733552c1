import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createServer} from '../../../dev/api/createServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const FEED_PATH = '/clubs/{club_id}/calendar-feed';

async function renderCalendarSync(feedUrl: string | null) {
  const server = createServer();
  const feed = {feed_url: feedUrl};
  server.setResponse('get', FEED_PATH, feed);
  server.setHandler('put', FEED_PATH, () => {
    feed.feed_url ??= '/feeds/new.ics';
    return feed;
  });
  server.setHandler('delete', FEED_PATH, () => {
    feed.feed_url = null;
  });
  const app = await renderApp({server, route: {name: 'CalendarSync'}});
  await screen.findByRole('button', {name: 'Add to my calendar'});
  return app;
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset();
});

test('one tap creates the link and opens it in the calendar app', async () => {
  await renderCalendarSync(null);

  await pressButton('Add to my calendar');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      'webcal://api.example.org/feeds/new.ics',
    ),
  );
});

test('Android opens Google Calendar when no app handles webcal links', async () => {
  const {adapters} = await renderCalendarSync(null);
  adapters.deviceInfo.platform = 'android';
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('No Activity found'));

  await pressButton('Add to my calendar');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://calendar.google.com/calendar/render?cid=webcal%3A%2F%2Fapi.example.org%2Ffeeds%2Fnew.ics',
    ),
  );
});

test('shares the existing link', async () => {
  const {adapters} = await renderCalendarSync('/feeds/old.ics');

  await pressButton('Copy or share the link');

  await waitFor(() =>
    expect(adapters.sharing.sharedTexts).toEqual([
      'https://api.example.org/feeds/old.ics',
    ]),
  );
});

test('replaces the link after a confirmation', async () => {
  await renderCalendarSync('/feeds/old.ics');

  await pressButton('Get a new link');
  await pressButton('Replace link');

  expect(
    await screen.findByText('https://api.example.org/feeds/new.ics'),
  ).toBeOnTheScreen();
});

test('removes the link after a confirmation', async () => {
  await renderCalendarSync('/feeds/old.ics');

  await pressButton('Turn off calendar sync');
  await pressButton('Turn off');

  await waitFor(() =>
    expect(screen.queryByText('Your private link')).not.toBeOnTheScreen(),
  );
});

test('a failed revocation shows an error and keeps the link', async () => {
  const {server} = await renderCalendarSync('/feeds/old.ics');
  server.setError('delete', FEED_PATH, 500, 'unknown');

  await pressButton('Turn off calendar sync');
  await pressButton('Turn off');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Something went wrong/,
  );
  expect(
    screen.getByText('https://api.example.org/feeds/old.ics'),
  ).toBeOnTheScreen();
});

test('subscribing is disabled offline', async () => {
  const {adapters} = await renderCalendarSync(null);

  await act(async () => adapters.connectivity.disconnect());

  expect(
    screen.getByRole('button', {name: 'Add to my calendar'}),
  ).toBeDisabled();
});
