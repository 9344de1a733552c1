import {useEffect} from 'react';

import {useLocale} from '../hooks/app/useLocale';
import {useIsOffline} from '../hooks/connection/useIsOffline';
import {
  useCurrentUserQuery,
  useUpdateCurrentUser,
} from '../hooks/session/useCurrentUser';

/** Keeps `User.locale`, the language of e-mail and push, equal to the app's language. */
export function UserLocaleSync() {
  const {language} = useLocale();
  const isOffline = useIsOffline();
  const userLocale = useCurrentUserQuery().data?.locale;
  const {mutate: updateUser} = useUpdateCurrentUser();

  useEffect(() => {
    if (!isOffline && userLocale !== undefined && userLocale !== language) {
      updateUser({locale: language});
    }
  }, [isOffline, language, updateUser, userLocale]);

  return null;
}
