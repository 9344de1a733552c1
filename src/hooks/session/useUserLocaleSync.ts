import {useEffect} from 'react';

import {useLocale} from '../app/useLocale';
import {useIsOffline} from '../connection/useIsOffline';
import {useCurrentUserQuery, useUpdateCurrentUser} from './useCurrentUser';

/** Keeps `User.locale`, the language of e-mail and push, equal to the app's language. */
export function useUserLocaleSync(): void {
  const {language} = useLocale();
  const isOffline = useIsOffline();
  const userLocale = useCurrentUserQuery().data?.locale;
  const {mutate: updateUser} = useUpdateCurrentUser();

  useEffect(() => {
    if (!isOffline && userLocale !== undefined && userLocale !== language) {
      updateUser({locale: language});
    }
  }, [isOffline, language, updateUser, userLocale]);
}
