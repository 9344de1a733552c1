import {
  addDays,
  countDaysBetween,
  getDeviceDate,
  getTodayAtOffset,
  getTodayInTimeZone,
} from './calendarDates';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween counts calendar days, not elapsed hours', () => {
  expect(
    countDaysBetween('2027-05-14T23:30:00+02:00', '2027-05-15T00:30:00+02:00'),
  ).toBe(1);
});

test('getDeviceDate is the local date shortly after midnight', () => {
  expect(getDeviceDate(new Date(2027, 4, 15, 0, 15).getTime())).toBe(
    '2027-05-15',
  );
});

test.each([
  ['2027-05-20T16:00:00+02:00', '2027-05-15'],
  ['2027-05-20T16:00:59.123456+02:00', '2027-05-15'],
  ['2027-05-20T16:00:00Z', '2027-05-14'],
  ['2027-05-20T16:00:00-04:00', '2027-05-14'],
])('getTodayAtOffset(%s) at 22:00 UTC is %s', (timestamp, expected) => {
  expect(getTodayAtOffset(timestamp, Date.parse('2027-05-14T22:00:00Z'))).toBe(
    expected,
  );
});

test.each([
  ['Europe/Berlin', '2027-05-15'],
  ['Europe/Lisbon', '2027-05-14'],
])('getTodayInTimeZone(%s) at 22:00 UTC is %s', (timeZone, expected) => {
  expect(getTodayInTimeZone(timeZone, Date.parse('2027-05-14T22:00:00Z'))).toBe(
    expected,
  );
});
