import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {useClub, useClubQuery} from '../../hooks/session/useClub';
import type {RootScreenProps} from '../../navigation/types';
import {ContactCard} from '../membership/components/ContactCard';
import {AccountActions} from './components/AccountActions';

export function ClubDeactivatedScreen({
  navigation,
}: RootScreenProps<'ClubDeactivated'>) {
  const {t} = useTranslation();
  const club = useClub();
  const {refetch} = useClubQuery();

  return (
    <Screen>
      <ScrollContainer onRefresh={refetch}>
        <EmptyState
          icon="pauseCircle"
          tone="warning"
          title={t('onboarding.clubDeactivated.title')}
          message={t('onboarding.clubDeactivated.message', {club: club.name})}
          action={{
            label: t('onboarding.switchClub.title'),
            onPress: () => navigation.navigate('SwitchClub'),
          }}
        />
        <ContactCard />
        <AccountActions />
      </ScrollContainer>
    </Screen>
  );
}
