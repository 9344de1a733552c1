export type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** The part of the day on the device's clock. */
export function getDayPeriod(nowMs: number): DayPeriod {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}
