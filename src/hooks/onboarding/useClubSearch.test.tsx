import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';

import {initializeServices} from '../../../dev/testing/initializeServices';
import {useClubSearch} from './useClubSearch';

jest.useFakeTimers();

test.each([
  ['T ', 0],
  ['TC', 1],
])('the text "%s" sends %d requests', async (text, expectedCount) => {
  const {server} = await initializeServices();
  const queryClient = new QueryClient();
  renderHook(() => useClubSearch(text), {
    wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
  });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(server.listRequests('get', '/clubs')).toHaveLength(expectedCount);
});
