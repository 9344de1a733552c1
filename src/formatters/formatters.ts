import type {TFunction} from 'i18next';

import {
  countDaysBetween,
  getDeviceDate,
  getDeviceTimestamp,
  getTodayAtOffset,
  MINUTE_MS,
} from './calendarDates';
import {createDateFormatters} from './dates';
import {getNumberFormat} from './intl';

/** "8:42". Rounds up, so that it reads 0:00 only when the time is over. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function createFormatters(locale: string, t: TFunction) {
  const dateFormatters = createDateFormatters(locale);
  const {formatDate, formatDateTime, formatTime} = dateFormatters;

  function formatAmount(amountCents: number, currency: string): string {
    return getNumberFormat(locale, {style: 'currency', currency}).format(
      amountCents / 100,
    );
  }

  /** "Today", "Tomorrow", "Yesterday" or the date, by the club's calendar. */
  function formatRelativeDay(timestamp: string, nowMs = Date.now()): string {
    const today = getTodayAtOffset(timestamp, nowMs);
    switch (countDaysBetween(today, timestamp)) {
      case -1:
        return t('formats.yesterday');
      case 0:
        return t('formats.today');
      case 1:
        return t('formats.tomorrow');
      default: {
        const isCurrentYear = timestamp.slice(0, 4) === today.slice(0, 4);
        return formatDate(
          timestamp,
          isCurrentYear ? 'weekdayDayMonth' : 'medium',
        );
      }
    }
  }

  /** "2 hours ago" on the same club day, otherwise the relative day. */
  function formatTimeAgo(timestamp: string, nowMs = Date.now()): string {
    const minuteCount = Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS);
    if (minuteCount < 1) {
      return t('formats.justNow');
    }
    if (minuteCount < 60) {
      return t('formats.minutesAgo', {count: minuteCount});
    }
    if (timestamp.startsWith(getTodayAtOffset(timestamp, nowMs))) {
      return t('formats.hoursAgo', {count: Math.floor(minuteCount / 60)});
    }
    return formatRelativeDay(timestamp, nowMs);
  }

  /** A moment on the device's own clock, with its date unless it is today. */
  function formatDeviceTime(epochMs: number, nowMs = Date.now()): string {
    const timestamp = getDeviceTimestamp(epochMs);
    return timestamp.startsWith(getDeviceDate(nowMs))
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
  }

  return {
    ...dateFormatters,
    formatAmount,
    formatRelativeDay,
    formatTimeAgo,
    formatDeviceTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
