import {getNumberFormat} from './intl';

export function formatFileSize(byteCount: number, locale: string): string {
  const numberFormat = getNumberFormat(locale, {maximumFractionDigits: 1});
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? `${numberFormat.format(kilobytes)}\u00a0KB`
    : `${numberFormat.format(kilobytes / 1000)}\u00a0MB`;
}
