import {getInitials} from './names';

test.each([
  ['Anna Keller', 'AK'],
  [' özlem  van der Berg ', 'ÖB'],
  ['Mia', 'M'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
