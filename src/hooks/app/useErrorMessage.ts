import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError, NetworkError} from '../../services/ApiError';
import {en} from '../../translations/en';

function isTranslatedCode(code: string): code is keyof typeof en.apiErrors {
  return Object.keys(en.apiErrors).includes(code);
}

/** Returns a function that turns any error into text for the member. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();

  return useCallback(
    error => {
      if (error instanceof NetworkError) {
        return t('common.errors.network');
      }
      if (error instanceof ApiError && isTranslatedCode(error.code)) {
        return t(`apiErrors.${error.code}`);
      }
      return t('common.errors.unknown');
    },
    [t],
  );
}
