import {i18n} from '../translations/i18n';
import {createFormatters, formatCountdown} from './formatters';

const british = createFormatters('en-GB', i18n.getFixedT('en'));
const german = createFormatters('de-DE', i18n.getFixedT('de'));

test('formatAmount divides cents by 100', () => {
  expect(british.formatAmount(12005, 'EUR')).toBe('€120.05');
});

test('formatAmount follows the locale', () => {
  expect(german.formatAmount(123450, 'EUR')).toBe('1.234,50\u00a0€');
});

test.each([
  ['2027-05-14T23:00:00+02:00', 'Gestern'],
  ['2027-05-15T20:00:00+02:00', 'Heute'],
  ['2027-05-16T08:00:00+02:00', 'Morgen'],
  ['2027-05-17T08:00:00+02:00', 'Mo., 17. Mai'],
  ['2026-05-17T08:00:00+02:00', '17. Mai 2026'],
])('formatRelativeDay(%s) at 00:30 club time is %s', (timestamp, expected) => {
  const nowMs = Date.parse('2027-05-15T00:30:00+02:00');

  expect(german.formatRelativeDay(timestamp, nowMs)).toBe(expected);
});

test.each([
  ['2027-05-15T12:00:20+02:00', 'Just now'],
  ['2027-05-15T11:59:00+02:00', '1 minute ago'],
  ['2027-05-15T09:30:00+02:00', '2 hours ago'],
  ['2027-05-14T18:00:00+02:00', 'Yesterday'],
])('formatTimeAgo(%s) at 12:00 club time is %s', (timestamp, expected) => {
  const nowMs = Date.parse('2027-05-15T12:00:00+02:00');

  expect(british.formatTimeAgo(timestamp, nowMs)).toBe(expected);
});

test.each([
  [15, '09:12'],
  [14, 'Fr., 14. Mai, 09:12'],
])('formatDeviceTime of day %i on 15 May is %s', (day, expected) => {
  const nowMs = new Date(2027, 4, 15, 12).getTime();

  expect(
    german.formatDeviceTime(new Date(2027, 4, day, 9, 12).getTime(), nowMs),
  ).toBe(expected);
});

test.each([
  [522_000, '8:42'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formatCountdown(%i) is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
