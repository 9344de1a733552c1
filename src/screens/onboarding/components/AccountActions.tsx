import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useCurrentUserQuery} from '../../../hooks/session/useCurrentUser';
import {useSignOut} from '../../../hooks/session/useSignOut';

/** What the Profile tab offers, for a user who cannot reach the tabs. */
export function AccountActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: user} = useCurrentUserQuery();
  const signOut = useSignOut();

  return (
    <ListGroup>
      <ListRow
        icon="logout"
        title={t('onboarding.account.signOut')}
        subtitle={user?.email}
        isSubtitleSingleLine
        disabled={signOut.isPending}
        onPress={signOut.mutate}
      />
      <ListRow
        icon="trash"
        tone="error"
        title={t('onboarding.account.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
