import {useNavigationState} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ClubCrest} from '../../components/ClubCrest';
import {BackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/ListGroup';
import {ListRow, RowContent} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {ScrollContainer} from '../../components/ScrollContainer';
import {useClub} from '../../hooks/session/useClub';
import type {RootScreenProps} from '../../navigation/types';
import {AccountActions} from './components/AccountActions';
import {ApplicationForm} from './components/ApplicationForm';

export function ApplicationScreen({
  navigation,
}: RootScreenProps<'Application'>) {
  const {t} = useTranslation();
  const club = useClub();
  // A former member opens this screen from the tabs; a newcomer starts on it.
  const isFirstScreen = useNavigationState(
    state => state.routes[0].name === 'Application',
  );

  return (
    <Screen
      header={
        isFirstScreen ? (
          <View className="px-5">
            <RowContent
              title={club.name}
              subtitle={club.city}
              leading={<ClubCrest name={club.name} logoUrl={club.logo_url} />}>
              <IconButton
                icon="swap"
                label={t('onboarding.switchClub.title')}
                onPress={() => navigation.navigate('SwitchClub')}
              />
            </RowContent>
          </View>
        ) : (
          <BackHeader title={club.name} />
        )
      }>
      <ScrollContainer>
        <ScreenIntro
          title={t('onboarding.application.title')}
          message={t('onboarding.application.message')}
        />
        {club.plans.length === 0 ? (
          <Notice
            message={t('onboarding.application.noPlans', {
              email: club.contact_email,
            })}
          />
        ) : (
          <ApplicationForm
            onSent={isFirstScreen ? undefined : navigation.goBack}
          />
        )}
        {isFirstScreen && (
          <>
            <ListGroup>
              <ListRow
                icon="ticket"
                title={t('onboarding.application.invitation')}
                subtitle={t('onboarding.application.invitationHint')}
                onPress={() => navigation.navigate('AcceptInvitation')}
              />
            </ListGroup>
            <AccountActions />
          </>
        )}
      </ScrollContainer>
    </Screen>
  );
}
