import {useCallback, useSyncExternalStore} from 'react';

const DEFAULT_INTERVAL_MS = 10_000;

/** A value derived from the current time. The component renders when the value changes. */
export function useClockValue<Value extends string | number>(
  selectValue: (nowMs: number) => Value,
  intervalMs = DEFAULT_INTERVAL_MS,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(onTick, intervalMs);
      return () => clearInterval(interval);
    },
    [intervalMs],
  );

  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
}
