import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useCurrentUserQuery} from '../../../hooks/session/useCurrentUser';

/** Renders nothing once the address is confirmed. */
export function ConfirmEmailNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {data: user} = useCurrentUserQuery();

  if (user === undefined || user.is_email_verified) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="mail"
      message={t('profile.confirmEmail.message', {email: user.email})}
      action={{
        label: t('profile.confirmEmail.action'),
        disabled: isOffline,
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}
