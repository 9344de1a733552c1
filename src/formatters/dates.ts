import {parseWallClock} from './calendarDates';
import {isMultiDay} from './calendarLayout';
import {getDateTimeFormat} from './intl';

const dateStyles = {
  /** 15 */
  day: {day: 'numeric'},
  /** Sat */
  weekday: {weekday: 'short'},
  /** S */
  weekdayNarrow: {weekday: 'narrow'},
  /** Sep */
  month: {month: 'short'},
  /** September 2027 */
  monthYear: {month: 'long', year: 'numeric'},
  /** Sep 2027 */
  shortMonthYear: {month: 'short', year: 'numeric'},
  /** 15 Sep */
  dayMonth: {day: 'numeric', month: 'short'},
  /** Sat 15 Sep */
  weekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'short'},
  /** Saturday 15 September */
  weekdayLong: {weekday: 'long', day: 'numeric', month: 'long'},
  /** 15 Sep 2027 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** 15 September 2027 */
  long: {day: 'numeric', month: 'long', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

/** Formatters for dates and club timestamps. They ignore the device's time zone. */
export function createDateFormatters(locale: string) {
  function formatWallClock(
    value: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return getDateTimeFormat(locale, {...options, timeZone: 'UTC'}).format(
      parseWallClock(value),
    );
  }

  const uses24HourClock = formatWallClock('2000-01-01T13:00', {
    hour: 'numeric',
  }).includes('13');

  function formatDate(value: string, style: DateStyle = 'medium'): string {
    return formatWallClock(value, dateStyles[style]);
  }

  function formatTime(timestamp: string): string {
    return formatWallClock(timestamp, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
    });
  }

  /** "16:00–17:00", or "4:00–5:00 PM" with a shared suffix written once. */
  function formatTimeRange(start: string, end: string): string {
    const endTime = formatTime(end);
    const suffix = /\s\D+$/.exec(endTime)?.[0] ?? '';
    return `${formatTime(start).replace(suffix, '')}–${endTime}`;
  }

  /** "Sat 15 May, 14:00" */
  function formatDateTime(timestamp: string): string {
    return `${formatDate(timestamp, 'weekdayDayMonth')}, ${formatTime(timestamp)}`;
  }

  /** "Sat 14:00" */
  function formatWeekdayTime(timestamp: string): string {
    return `${formatDate(timestamp, 'weekday')} ${formatTime(timestamp)}`;
  }

  /** "Sat 15 May, 16:00–17:00". The end's date appears if the range spans days. */
  function formatDateTimeRange(start: string, end: string): string {
    if (isMultiDay({start, end})) {
      return `${formatDateTime(start)} – ${formatDateTime(end)}`;
    }
    return `${formatDate(start, 'weekdayDayMonth')}, ${formatTimeRange(start, end)}`;
  }

  /** "Apr–Jun 2027". Both dates are inclusive. */
  function formatMonthRange(startDate: string, endDate: string): string {
    const endMonth = formatDate(endDate, 'shortMonthYear');
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      return formatDate(endDate, 'monthYear');
    }
    if (startDate.slice(0, 4) === endDate.slice(0, 4)) {
      return `${formatDate(startDate, 'month')}–${endMonth}`;
    }
    return `${formatDate(startDate, 'shortMonthYear')} – ${endMonth}`;
  }

  return {
    uses24HourClock,
    formatDate,
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatWeekdayTime,
    formatDateTimeRange,
    formatMonthRange,
  };
}
