import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createPost} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const FEED_PATH = '/clubs/{club_id}/news';
const POST_PATH = '/clubs/{club_id}/news/{post_id}';

function setPost(server, post) {
  server.setResponse('get', FEED_PATH, {items: [post], next_cursor: null});
  server.setResponse('get', POST_PATH, post);
}

async function openFeed(post) {
  const server = createServer();
  setPost(server, post);
  const app = await renderApp({server, route: {name: 'News'}});
  await screen.findByText(post.title);
  return app;
}

test('a post shows its date and every paragraph', async () => {
  const publishedAt = '2025-05-14T00:30:00+02:00';
  await openFeed(createPost({body: 'One\n\nTwo', published_at: publishedAt}));

  await pressButton(/^New nets/);

  expect(await screen.findByText('Two')).toBeVisible();
  expect(screen.getByText('14 May 2025')).toBeVisible();
});

test('a link opens outside the app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const {user} = await openFeed(createPost({body: 'See www.example.org.'}));
  await pressButton(/^New nets/);

  await user.press(await screen.findByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://www.example.org');
});

test('an opened post is no longer new in the feed', async () => {
  const {server} = await openFeed(createPost({is_unread: true}));
  server.setHandler('post', `${POST_PATH}/read`, () =>
    setPost(server, createPost({is_unread: false})),
  );

  await pressButton('New nets, Club, 14 May 2025, New');
  await pressButton('Back');

  expect(
    await screen.findByLabelText('New nets, Club, 14 May 2025'),
  ).toBeVisible();
});

test('a post seen in the feed opens with its images after an offline cold start', async () => {
  const {server, adapters, restartApp} = await openFeed(
    createPost({body: 'One\n\nTwo', image_urls: ['/a.jpg', '/b.jpg']}),
  );
  await waitFor(() => expect(adapters.fileStore.downloads.size).toBe(2));
  server.isReachable = false;
  await restartApp();

  await pressButton(/^New nets/);

  expect(await screen.findByText('Two')).toBeVisible();
  await waitFor(() =>
    expect(screen.getAllByTestId('post-image')).toHaveLength(2),
  );
  expect(adapters.fileStore.downloadRequests).toHaveLength(2);
});

test('a deleted post is unavailable although the feed has stored it', async () => {
  const {server} = await openFeed(createPost());
  server.setError('get', POST_PATH, 404, 'post_not_found');

  await pressButton(/^New nets/);

  expect(await screen.findByText('No longer available')).toBeVisible();
});
