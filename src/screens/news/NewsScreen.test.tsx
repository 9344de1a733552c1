import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {createMembership} from '../../../dev/api/accountFixtures';
import {createPost} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {createHome} from '../../../dev/api/homeFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const FEED_PATH = '/clubs/{club_id}/news';
const HOME_PATH = '/clubs/{club_id}/home';

function openFeed(posts, server = createServer()) {
  server.setResponse('get', FEED_PATH, {items: posts, next_cursor: null});
  return renderApp({server, route: {name: 'News'}});
}

function createServerWithStatus(status) {
  const server = createServer();
  const membership = createMembership({status});
  server.setResponse('get', '/clubs/{club_id}/membership', membership);
  return server;
}

function createServerWithUnreadCount(unreadCount) {
  const server = createServer();
  server.setResponse('get', HOME_PATH, createHome({unread_count: unreadCount}));
  return server;
}

test('only an unread post is marked as new', async () => {
  await openFeed([
    createPost({id: 'post-1', title: 'Fresh clay', is_unread: true}),
    createPost({id: 'post-2', title: 'New nets', is_unread: false}),
  ]);

  const unreadCard = await screen.findByRole('button', {name: /, New$/});

  expect(unreadCard).toHaveTextContent(/Fresh clay/);
});

test('the tab announces the unread count without loading the feed', async () => {
  const {server} = await renderApp({server: createServerWithUnreadCount(3)});

  expect(await screen.findByLabelText('News, 3 unread')).toBeVisible();
  expect(server.listRequests('get', FEED_PATH)).toEqual([]);
});

test.each([
  ['Tennis', 'section-tennis'],
  ['Club', 'club'],
])('the %s filter requests section=%s', async (label, section) => {
  const {server, user} = await openFeed([createPost()]);
  server.setHandler('get', FEED_PATH, ({query}) => ({
    items: [createPost({title: `Post for ${query.section}`})],
    next_cursor: null,
  }));

  await user.press(await screen.findByRole('radio', {name: label}));

  expect(await screen.findByText(`Post for ${section}`)).toBeVisible();
});

test('the end of the list loads the next page', async () => {
  const server = createServer();
  server.setHandler('get', FEED_PATH, ({query}) =>
    query.cursor === 'page-2'
      ? {items: [createPost({id: 'post-2', title: 'Older'})], next_cursor: null}
      : {items: [createPost({title: 'Newer'})], next_cursor: 'page-2'},
  );
  await renderApp({server, route: {name: 'News'}});

  fireEvent(await screen.findByText('Newer'), 'endReached');

  expect(await screen.findByText('Older')).toBeVisible();
});

test('pulling down reloads the feed', async () => {
  const {server} = await openFeed([]);
  await screen.findByText('No news yet');
  const items = [createPost({title: 'Fresh clay'})];
  server.setResponse('get', FEED_PATH, {items, next_cursor: null});

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Fresh clay')).toBeVisible();
});

test('Mark all read clears the marks and the badge', async () => {
  const server = createServerWithUnreadCount(1);
  server.setHandler('post', '/clubs/{club_id}/news/read', () => {
    const items = [createPost({is_unread: false})];
    server.setResponse('get', FEED_PATH, {items, next_cursor: null});
    server.setResponse('get', HOME_PATH, createHome({unread_count: 0}));
  });
  await openFeed([createPost({is_unread: true})], server);
  await screen.findByText('New');

  await pressButton('Mark all read');

  await screen.findByText('You’re all caught up');
  expect(await screen.findByLabelText('News')).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();
});

test('Mark all read is disabled offline', async () => {
  const {adapters} = await openFeed([], createServerWithUnreadCount(1));
  const button = await screen.findByRole('button', {name: 'Mark all read'});

  await act(async () => adapters.connectivity.disconnect());

  expect(button).toBeDisabled();
});

test('a failed feed loads after Retry', async () => {
  const server = createServer();
  server.setError('get', FEED_PATH, 500, 'internal_error');
  await renderApp({server, route: {name: 'News'}});
  await screen.findByText('This didn’t load');
  const items = [createPost({title: 'Fresh clay'})];
  server.setResponse('get', FEED_PATH, {items, next_cursor: null});

  await pressButton('Retry');

  expect(await screen.findByText('Fresh clay')).toBeVisible();
});

test('a pending member gets an explanation instead of section filters', async () => {
  await openFeed([createPost()], createServerWithStatus('pending'));

  expect(await screen.findByText(/^Section news needs/)).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('an ended member gets an explanation instead of the feed', async () => {
  const {server} = await openFeed([], createServerWithStatus('ended'));

  expect(await screen.findByText(/^Club news is for members/)).toBeVisible();
  expect(server.listRequests('get', FEED_PATH)).toEqual([]);
});
