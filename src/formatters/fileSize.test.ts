import {formatFileSize} from './fileSize';

test.each([
  [120, 'en-GB', '1\u00a0KB'],
  [999_500, 'en-GB', '1\u00a0MB'],
  [1_240_000, 'de-DE', '1,2\u00a0MB'],
])('formatFileSize(%d, %s) is %s', (byteCount, locale, expectedText) => {
  expect(formatFileSize(byteCount, locale)).toBe(expectedText);
});
