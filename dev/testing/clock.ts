/**
 * Moves `Date.now()` to `timestamp` for the rest of the test file; it keeps running
 * and timers stay real. Call it once: the cache persister stalls if time moves backwards.
 */
export function setCurrentTime(timestamp: string): void {
  const getRealTime = Date.now;
  const offsetMs = Date.parse(timestamp) - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}
