// A date is `YYYY-MM-DD`. A club timestamp is ISO 8601 with the club's UTC
// offset, so its own digits are the club's wall-clock time.
import {getDateTimeFormat} from './intl';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** The club's calendar date of a timestamp. A date is returned unchanged. */
export function getDatePart(value: string): string {
  return value.slice(0, 10);
}

/** A Date whose UTC fields are the wall-clock fields of a date or timestamp. */
export function parseWallClock(value: string): Date {
  const time = value.slice(11, 16) || '00:00';
  return new Date(`${getDatePart(value)}T${time}:00Z`);
}

function formatUtcDate(epochMs: number): string {
  return getDatePart(new Date(epochMs).toISOString());
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Calendar days from `start` to `end`; negative if `end` is earlier. */
export function countDaysBetween(start: string, end: string): number {
  return (
    (Date.parse(getDatePart(end)) - Date.parse(getDatePart(start))) / DAY_MS
  );
}

/** The device's wall-clock time at `epochMs`, as a timestamp without an offset. */
export function getDeviceTimestamp(epochMs: number): string {
  const offsetMs = new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 19);
}

export function getDeviceDate(nowMs = Date.now()): string {
  return getDatePart(getDeviceTimestamp(nowMs));
}

/** Today's date at the UTC offset of `timestamp`. */
export function getTodayAtOffset(
  timestamp: string,
  nowMs = Date.now(),
): string {
  const startOfMinuteMs =
    Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS;
  const offsetMs = parseWallClock(timestamp).getTime() - startOfMinuteMs;
  return formatUtcDate(nowMs + offsetMs);
}

/** Today's date in an IANA time zone, for when no club timestamp is at hand. */
export function getTodayInTimeZone(
  timeZone: string,
  nowMs = Date.now(),
): string {
  const [month, day, year] = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(nowMs)
    .split('/');
  return `${year}-${month}-${day}`;
}
