import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {createInMemoryAdapters} from '../../dev/adapters/memory/createInMemoryAdapters';
import {createPushMessage} from '../../dev/api/notificationFixtures';
import {AdaptersProvider} from '../adapters/AdaptersContext';
import {showToast} from '../components/Toast';
import {usePushBannerStore} from '../store/pushBannerStore';
import {PushBanner} from './PushBanner';
import {UiProviders} from './UiProviders';

jest.useFakeTimers();

async function renderBanners(...titles: string[]) {
  const adapters = createInMemoryAdapters();
  adapters.localNotifications.permission = 'denied';
  const onOpen = jest.fn();
  usePushBannerStore.setState({
    messages: titles.map(title => createPushMessage({id: title, title})),
  });
  render(
    <AdaptersProvider adapters={adapters}>
      <QueryClientProvider client={new QueryClient()}>
        <UiProviders>
          <PushBanner onOpen={onOpen} />
        </UiProviders>
      </QueryClientProvider>
    </AdaptersProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {adapters, onOpen};
}

test('a tap opens the item and hides the banner', async () => {
  const {onOpen} = await renderBanners('Court closed');

  fireEvent.press(screen.getByText('Court closed'));

  expect(onOpen.mock.calls).toMatchObject([[{id: 'Court closed'}]]);
  expect(screen.queryByText('Court closed')).not.toBeOnTheScreen();
});

test('links to the system settings when the permission is denied', async () => {
  const {adapters} = await renderBanners('Court closed');

  fireEvent.press(screen.getByText('Turn on notifications in settings'));

  expect(adapters.localNotifications.openedSettings).toEqual(['notifications']);
});

test('shows the next banner when the first is dismissed', async () => {
  await renderBanners('Court closed', 'Summer party');
  expect(screen.queryByText('Summer party')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Dismiss notification'}));

  expect(screen.getByText('Summer party')).toBeOnTheScreen();
});

test('hides a banner after six seconds', async () => {
  await renderBanners('Court closed');

  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(screen.queryByText('Court closed')).not.toBeOnTheScreen();
});

test('waits while a toast is visible', async () => {
  await renderBanners('Court closed');

  act(() => showToast({title: 'Saved'}));
  expect(screen.queryByText('Court closed')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByText('Saved'));
  expect(screen.getByText('Court closed')).toBeOnTheScreen();
});
