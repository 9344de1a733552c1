const getRealTime = Date.now;

/** Moves `Date.now()` for the rest of the test file. It keeps running, and timers stay real. */
export function setCurrentTime(timestamp: string): void {
  // If time moved backwards, the cache persister's timer would outlive the test run.
  if (Date.now !== getRealTime) {
    throw new Error('setCurrentTime was called twice in one test file');
  }
  const offsetMs = Date.parse(timestamp) - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}
