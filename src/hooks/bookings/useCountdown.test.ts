import {act, renderHook} from '@testing-library/react-native';

import {useCountdown} from './useCountdown';

afterEach(() => jest.useRealTimers());

test('counts down as time passes', () => {
  jest.useFakeTimers({now: new Date('2027-05-15T09:30:00+02:00')});
  const {result} = renderHook(() => useCountdown('2027-05-15T09:40:00+02:00'));

  act(() => jest.advanceTimersByTime(78_000));

  expect(result.current).toBe('8:42');
});
