import {addDays, getDatePart, parseWallClock} from './calendarDates';

const DAYS_PER_WEEK = 7;

/** Club timestamps; `end` is exclusive. */
export interface TimeRange {
  start: string;
  end: string;
}

/** A month is `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const date = parseWallClock(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** The whole weeks, Monday to Sunday, that cover `month`. */
export function listWeeks(month: string): string[][] {
  const firstDate = `${month}-01`;
  const daysSinceMonday =
    (parseWallClock(firstDate).getUTCDay() + 6) % DAYS_PER_WEEK;
  const weeks: string[][] = [];
  for (
    let monday = addDays(firstDate, -daysSinceMonday);
    getMonth(monday) <= month;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    weeks.push(
      Array.from({length: DAYS_PER_WEEK}, (_, index) => addDays(monday, index)),
    );
  }
  return weeks;
}

export function getLastDate({end}: TimeRange): string {
  const endsAtMidnight = end.slice(11, 19) === '00:00:00';
  return addDays(getDatePart(end), endsAtMidnight ? -1 : 0);
}

export function isMultiDay(range: TimeRange): boolean {
  return getLastDate(range) > getDatePart(range.start);
}

export function includesDate(range: TimeRange, date: string): boolean {
  return getDatePart(range.start) <= date && date <= getLastDate(range);
}
