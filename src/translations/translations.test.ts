import {de} from './de';
import {en} from './en';

function extractPlaceholders(translation) {
  if (typeof translation === 'string') {
    return new Set(translation.match(/\{\{\w+\}\}/g));
  }
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [
      key,
      extractPlaceholders(value),
    ]),
  );
}

test('German has the keys and placeholders of English', () => {
  expect(extractPlaceholders(de)).toEqual(extractPlaceholders(en));
});

test('only one area translates each API error code', () => {
  const codes = Object.values(en).flatMap(area =>
    Object.keys(area.apiErrors ?? {}),
  );

  const repeatedCodes = codes.filter(
    (code, index) => codes.indexOf(code) !== index,
  );

  expect(repeatedCodes).toEqual([]);
});
