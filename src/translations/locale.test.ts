import {resolveFormattingLocale, resolveLanguage} from './locale';

test.each([
  ['system', 'de-AT', 'de'],
  ['system', 'fr-FR', 'en'],
  ['en', 'de-DE', 'en'],
])(
  'setting=%s on a %s device gives language=%s',
  (setting, deviceLocale, expected) => {
    expect(resolveLanguage(setting, deviceLocale)).toBe(expected);
  },
);

test.each([
  ['system', 'fr-FR', 'fr-FR'],
  ['de', 'fr-CH', 'de-CH'],
  ['en', 'zh-Hans-SG', 'en-SG'],
  ['de', 'en', 'de'],
])(
  'setting=%s on a %s device formats as %s',
  (setting, deviceLocale, expected) => {
    expect(resolveFormattingLocale(setting, deviceLocale)).toBe(expected);
  },
);
