import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {createInMemoryAdapters} from '../../dev/adapters/memory/createInMemoryAdapters';
import {createPushMessage} from '../../dev/api/notificationFixtures';
import {AdaptersProvider} from '../adapters/AdaptersContext';
import {Sheet} from '../components/Sheet';
import {showToast} from '../components/Toast';
import {usePendingLinkStore} from '../navigation/incomingLinks';
import {usePushBannerStore} from '../store/pushBannerStore';
import {PushBanner} from './PushBanner';
import {UiProviders} from './UiProviders';
import {usePushBannerQueue} from './usePushBanner';

jest.useFakeTimers();

function setKeyboardVisible(isVisible: boolean) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select => select({isVisible}));
}

beforeEach(() => setKeyboardVisible(false));

function QueuedBanner() {
  usePushBannerQueue();
  return <PushBanner />;
}

async function renderBanners(...titles: string[]) {
  const adapters = createInMemoryAdapters();
  adapters.localNotifications.permission = 'denied';
  const queryClient = new QueryClient();
  usePushBannerStore.setState({
    messages: titles.map(title => createPushMessage({id: title, title})),
  });
  const wrapper = ({children}) => (
    <AdaptersProvider adapters={adapters}>
      <QueryClientProvider client={queryClient}>
        <UiProviders>
          <QueuedBanner />
          {children}
        </UiProviders>
      </QueryClientProvider>
    </AdaptersProvider>
  );
  render(<></>, {wrapper});
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {adapters};
}

test('a tap opens the item and hides the banner', async () => {
  await renderBanners('Court closed');

  fireEvent.press(screen.getByText('Court closed'));

  expect(usePendingLinkStore.getState().action).toMatchObject({
    payload: {name: 'BookingDetail', params: {bookingId: 'booking-1'}},
  });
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

  await act(() => jest.advanceTimersByTimeAsync(4500));
  expect(screen.getByText('Court closed')).toBeOnTheScreen();
});

test('waits while a sheet is open', async () => {
  await renderBanners('Court closed');

  screen.rerender(<Sheet title="Confirm" onClose={jest.fn()} />);
  expect(screen.queryByText('Court closed')).not.toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(6000));

  screen.rerender(<></>);
  expect(screen.getByText('Court closed')).toBeOnTheScreen();
});

test('waits while the keyboard is open', async () => {
  setKeyboardVisible(true);
  await renderBanners('Court closed');
  expect(screen.queryByText('Court closed')).not.toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(6000));

  setKeyboardVisible(false);
  screen.rerender(<></>);

  expect(screen.getByText('Court closed')).toBeOnTheScreen();
});
