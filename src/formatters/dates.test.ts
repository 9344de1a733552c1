import {createDateFormatters} from './dates';

const british = createDateFormatters('en-GB');
const american = createDateFormatters('en-US');
const german = createDateFormatters('de-DE');

test.each(['+02:00', '+13:00', '-08:00', 'Z'])(
  'formatTime shows the wall-clock time at offset %s',
  offset => {
    expect(british.formatTime(`2027-05-15T08:00:00${offset}`)).toBe('08:00');
  },
);

test('formatDate keeps the club date of a timestamp after midnight', () => {
  expect(british.formatDate('2027-05-15T00:15:00+02:00')).toBe('15 May 2027');
});

test('formatDate follows the locale', () => {
  expect(german.formatDate('2008-02-29', 'long')).toBe('29. Februar 2008');
});

test('formatTimeRange writes a shared day period once', () => {
  expect(
    american.formatTimeRange(
      '2027-05-15T16:00:00+02:00',
      '2027-05-15T17:00:00+02:00',
    ),
  ).toMatch(/^4:00–5:00\sPM$/);
});

test('formatTimeRange keeps different day periods', () => {
  expect(
    american.formatTimeRange(
      '2027-05-15T11:00:00+02:00',
      '2027-05-15T12:00:00+02:00',
    ),
  ).toMatch(/^11:00\sAM–12:00\sPM$/);
});

test('formatDateTimeRange stays on one day when it ends at midnight', () => {
  expect(
    german.formatDateTimeRange(
      '2027-05-15T23:00:00+02:00',
      '2027-05-16T00:00:00+02:00',
    ),
  ).toBe('Sa., 15. Mai, 23:00–00:00');
});

test('formatDateTimeRange names both dates when it spans days', () => {
  expect(
    german.formatDateTimeRange(
      '2027-05-15T09:00:00+02:00',
      '2027-05-16T17:00:00+02:00',
    ),
  ).toBe('Sa., 15. Mai, 09:00 – So., 16. Mai, 17:00');
});

test.each([
  ['2027-04-01', '2027-04-30', 'April 2027'],
  ['2027-04-01', '2027-06-30', 'Apr–Jun 2027'],
  ['2027-04-01', '2028-03-31', 'Apr 2027 – Mar 2028'],
])('formatMonthRange(%s, %s) is %s', (startDate, endDate, expected) => {
  expect(british.formatMonthRange(startDate, endDate)).toBe(expected);
});
