import {timeoutManager} from '@tanstack/react-query';

type TimerId = ReturnType<typeof setTimeout>;

const timerIds = new Set<TimerId>();

/** Call before TanStack Query starts its first timer. */
export function trackQueryTimeouts(): void {
  timeoutManager.setTimeoutProvider<TimerId>({
    setTimeout: (callback, delayMs) => {
      const timerId = setTimeout(callback, delayMs);
      timerIds.add(timerId);
      return timerId;
    },
    clearTimeout: timerId => clearTimeout(timerId),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: timerId => clearInterval(timerId),
  });
}

/**
 * The cache persister delays a write by up to 1000 ms and cannot cancel that timer,
 * while Jest gives a worker 500 ms to exit. The persister writes nothing after this call.
 */
export function clearQueryTimeouts(): void {
  timerIds.forEach(timerId => clearTimeout(timerId));
  timerIds.clear();
}
