import {screen} from '@testing-library/react-native';

import {
  pressButton,
  pressSheetButton,
} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/renderApp';

const route = {name: 'Profile'};

test('a confirmed sign-out leads to the sign-in screen', async () => {
  await renderApp({route});

  await pressButton('Sign out');
  await pressSheetButton('Sign out?', 'Sign out');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('a cancelled sign-out keeps the session', async () => {
  const {server} = await renderApp({route});

  await pressButton('Sign out');
  await pressSheetButton('Sign out?', 'Cancel');

  expect(screen.getByRole('heading', {name: 'Profile'})).toBeVisible();
  expect(server.listRequests('post', '/auth/logout')).toEqual([]);
});
