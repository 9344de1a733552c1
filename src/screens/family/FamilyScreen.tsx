import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Avatar} from '../../components/Avatar';
import {Button, type ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {BackHeader} from '../../components/Header';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {formatFullName} from '../../formatters/names';
import {useIsOffline} from '../../hooks/connection/useIsOffline';
import {useDependantsQuery} from '../../hooks/family/useDependants';
import {useCurrentUserQuery} from '../../hooks/session/useCurrentUser';
import {useMembership} from '../../hooks/session/useMembership';
import type {Dependant} from '../../services/family';
import {MembershipRestriction} from '../membership/components/MembershipRestriction';
import {StatusBadge} from '../membership/components/StatusBadge';
import {formatSectionNames} from '../membership/formatSectionNames';
import {ConfirmEmailNotice} from '../profile/components/ConfirmEmailNotice';
import {FamilyCard} from './components/FamilyCard';

function DependantRow({dependant}: {dependant: Dependant}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sections, status} = dependant.membership;
  const name = formatFullName(dependant);
  const relation = t(`profile.relations.${dependant.relation}`);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${relation} · ${formatSectionNames(sections, t)}`}
      trailing={status !== 'active' && <StatusBadge status={status} />}
      onPress={() => navigation.navigate('Dependant', {personId: dependant.id})}
    />
  );
}

function DependantList({dependants}: {dependants: Dependant[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isActive = useMembership().status === 'active';
  const {data: user} = useCurrentUserQuery();
  const addAction: ButtonProps = {
    label: t('profile.family.add'),
    icon: 'userAdd',
    disabled: isOffline || user?.is_email_verified === false,
    onPress: () => navigation.navigate('DependantForm'),
  };

  if (dependants.length === 0) {
    return isActive ? (
      <EmptyState
        icon="people"
        title={t('profile.family.emptyTitle')}
        message={t('profile.family.emptyMessage')}
        action={addAction}
      />
    ) : (
      <MembershipRestriction
        requirement={t('profile.family.needsMembership')}
      />
    );
  }
  return (
    <>
      <FamilyCard dependants={dependants} />
      <ListGroup>
        {dependants.map(dependant => (
          <DependantRow key={dependant.id} dependant={dependant} />
        ))}
      </ListGroup>
      {isActive ? (
        <Button {...addAction} />
      ) : (
        <Notice message={t('profile.family.needsMembership')} />
      )}
    </>
  );
}

export function FamilyScreen() {
  const {t} = useTranslation();
  const dependantsQuery = useDependantsQuery();

  return (
    <Screen header={<BackHeader title={t('profile.family.title')} />}>
      {dependantsQuery.data ? (
        <ScrollContainer onRefresh={dependantsQuery.refetch}>
          <ConfirmEmailNotice />
          <DependantList dependants={dependantsQuery.data} />
        </ScrollContainer>
      ) : (
        <QueryFallback query={dependantsQuery} />
      )}
    </Screen>
  );
}
