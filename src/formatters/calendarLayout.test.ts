import {addMonths, includesDate, listWeeks} from './calendarLayout';

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('addMonths(%s, %d) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2027-05', 6, '2027-04-26', '2027-06-06'],
  ['2027-08', 6, '2027-07-26', '2027-09-05'],
])('listWeeks covers %s with %d weeks', (month, weekCount, first, last) => {
  const dates = listWeeks(month).flat();

  expect([dates.length / 7, dates[0], dates.at(-1)]).toEqual([
    weekCount,
    first,
    last,
  ]);
});

test.each([
  ['2027-05-13', false],
  ['2027-05-14', true],
  ['2027-05-15', true],
  ['2027-05-16', false],
])('a range that ends at midnight includes %s: %s', (date, isIncluded) => {
  const range = {
    start: '2027-05-14T00:30:00+02:00',
    end: '2027-05-16T00:00:00+02:00',
  };

  expect(includesDate(range, date)).toBe(isIncluded);
});
