import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {useInvalidateTopics} from '../../hooks/session/useInvalidateTopics';
import {useMembership} from '../../hooks/session/useMembership';
import {CompactCard} from '../membership/components/MembershipCards';
import {StatusNotice} from '../membership/components/StatusNotice';
import {LegalLinks} from '../onboarding/components/LegalLinks';
import {ConfirmEmailNotice} from './components/ConfirmEmailNotice';
import {MembershipMenu} from './components/MembershipMenu';
import {SettingsMenu} from './components/SettingsMenu';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const invalidateTopics = useInvalidateTopics();

  return (
    <Screen header={<TabHeader title={t('common.tabs.profile')} />}>
      <ScrollContainer onRefresh={() => invalidateTopics('membership', 'dues')}>
        <CompactCard
          membership={membership}
          onPress={() => navigation.navigate('MembershipCard')}
        />
        <ConfirmEmailNotice />
        <StatusNotice membership={membership} />
        <MembershipMenu />
        <SettingsMenu />
        <LegalLinks />
      </ScrollContainer>
    </Screen>
  );
}
