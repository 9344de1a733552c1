// Constructing a formatter calls into the platform on Hermes and is far slower
// than formatting, so each one is constructed once.
function memoizeFormat<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
) {
  const formats = new Map<string, Format>();

  return (locale: string, options: Options): Format => {
    const key = JSON.stringify([locale, options]);
    const format = formats.get(key) ?? createFormat(locale, options);
    formats.set(key, format);
    return format;
  };
}

export const getDateTimeFormat = memoizeFormat(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options),
);

export const getNumberFormat = memoizeFormat(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
);
