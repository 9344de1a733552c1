import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useCurrentUserQuery} from '../../../hooks/session/useCurrentUser';
import {ExportRow} from './ExportRow';
import {SignOutRow} from './SignOutRow';

export function SettingsMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: user} = useCurrentUserQuery();

  return (
    <>
      <ListGroup>
        <ListRow
          icon="bell"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="calendarTick"
          title={t('calendarSync.title')}
          onPress={() => navigation.navigate('CalendarSync')}
        />
        <ListRow
          icon="moon"
          title={t('profile.appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon="swap"
          title={t('onboarding.switchClub.title')}
          onPress={() => navigation.navigate('SwitchClub')}
        />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="lock"
          title={
            user?.has_password === false
              ? t('profile.password.set')
              : t('profile.password.change')
          }
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ExportRow />
        <ListRow
          icon="trash"
          tone="error"
          title={t('onboarding.account.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
