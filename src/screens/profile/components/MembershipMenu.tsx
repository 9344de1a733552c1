import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useDependantsQuery} from '../../../hooks/family/useDependants';
import {useHomeQuery} from '../../../hooks/home/useHomeQuery';
import {useMembership} from '../../../hooks/session/useMembership';

export function MembershipMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const {data: dependants = []} = useDependantsQuery();
  const outstandingCount = useHomeQuery().data?.outstanding_dues?.count ?? 0;

  return (
    <ListGroup>
      <ListRow
        icon="wallet"
        title={t('payments.title')}
        trailing={
          outstandingCount > 0 && (
            <Badge
              tone="warning"
              label={t('profile.duesToPay', {count: outstandingCount})}
            />
          )
        }
        onPress={() => navigation.navigate('Fees')}
      />
      <ListRow
        icon="people"
        title={t('profile.family.title')}
        value={dependants.map(dependant => dependant.first_name).join(', ')}
        onPress={() => navigation.navigate('Family')}
      />
      <ListRow
        icon="user"
        title={t('profile.personalData.title')}
        onPress={() => navigation.navigate('PersonalData')}
      />
      <ListRow
        icon="medal"
        title={t('profile.membership.title')}
        onPress={() => navigation.navigate('Membership')}
      />
      {membership.number === null && (
        <ListRow
          icon="ticket"
          title={t('onboarding.application.invitation')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      )}
    </ListGroup>
  );
}
