import {useSyncExternalStore} from 'react';

const TICK_INTERVAL_MS = 500;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** A value derived from the current time. The component renders when the value changes. */
export function useClockValue<Value extends string | number>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
