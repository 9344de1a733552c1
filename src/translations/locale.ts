export type Language = 'de' | 'en';
export type LanguageSetting = Language | 'system';

export function resolveLanguage(
  setting: LanguageSetting,
  deviceLocale: string,
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceLocale.split('-')[0] === 'de' ? 'de' : 'en';
}

/** The BCP 47 tag for amounts and dates. A chosen language keeps the device's region. */
export function resolveFormattingLocale(
  setting: LanguageSetting,
  deviceLocale: string,
): string {
  if (setting === 'system') {
    return deviceLocale;
  }
  const region = deviceLocale
    .split('-')
    .find(subtag => /^[A-Z]{2}$/.test(subtag));
  return region === undefined ? setting : `${setting}-${region}`;
}
