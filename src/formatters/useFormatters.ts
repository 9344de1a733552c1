import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFormatters, type Formatters} from './formatters';

/** The BCP 47 tag that amounts and dates follow. */
export const LocaleContext = createContext('en-GB');

export function useFormatters(): Formatters {
  const locale = useContext(LocaleContext);
  const {t} = useTranslation();

  return useMemo(() => createFormatters(locale, t), [locale, t]);
}
