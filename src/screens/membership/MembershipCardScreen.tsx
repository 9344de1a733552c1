import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {Text} from '../../components/Text';
import {useDependantsQuery} from '../../hooks/family/useDependants';
import {useMembership} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import {CardPager} from './components/CardPager';
import {StatusNotice} from './components/StatusNotice';

export function MembershipCardScreen({
  route,
}: RootScreenProps<'MembershipCard'>) {
  const {t} = useTranslation();
  const ownMembership = useMembership();
  const {data: dependants = []} = useDependantsQuery();

  return (
    <Screen header={<BackHeader title={t('profile.card.title')} />}>
      <ScrollContainer>
        <CardPager
          memberships={[
            ownMembership,
            ...dependants.map(dependant => dependant.membership),
          ]}
          initialPersonId={route.params?.personId ?? ownMembership.person_id}
        />
        {ownMembership.status === 'active' ? (
          <Text tone="secondary" className="text-center">
            {t('profile.card.hint')}
          </Text>
        ) : (
          <StatusNotice membership={ownMembership} />
        )}
      </ScrollContainer>
    </Screen>
  );
}
