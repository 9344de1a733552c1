import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {showToast} from '../../components/Toast';
import {useFormatters} from '../../formatters/useFormatters';
import {useIsOffline} from '../../hooks/connection/useIsOffline';
import type {RootScreenProps} from '../../navigation/types';
import type {Dependant} from '../../services/family';
import {CompactCard} from '../membership/components/MembershipCards';
import {StatusNotice} from '../membership/components/StatusNotice';
import {DependantLoader} from './components/DependantLoader';
import {RemovalSheet} from './components/RemovalSheet';

function DependantOverview({dependant}: {dependant: Dependant}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const isOffline = useIsOffline();
  const [isRemoving, setIsRemoving] = useState(false);
  const {id: personId, membership, invitation} = dependant;

  const closeAfterRemoval = () => {
    showToast({title: t('profile.removal.done', {name: dependant.first_name})});
    navigation.goBack();
  };

  return (
    <>
      <CompactCard
        membership={membership}
        onPress={() => navigation.navigate('MembershipCard', {personId})}
      />
      <StatusNotice membership={membership} />
      <ListGroup>
        <ListRow
          icon="edit"
          title={t('profile.dependant.edit')}
          subtitle={t('profile.dependant.summary', {
            relation: t(`profile.relations.${dependant.relation}`),
            date: formatDate(dependant.date_of_birth, 'medium'),
          })}
          onPress={() => navigation.navigate('DependantForm', {personId})}
        />
        <ListRow
          icon="medal"
          title={t('profile.membership.title')}
          onPress={() => navigation.navigate('Membership', {personId})}
        />
        {dependant.can_be_invited && (
          <ListRow
            icon="key"
            title={t('profile.invitation.title')}
            subtitle={
              invitation
                ? t('profile.invitation.sentTo', {email: invitation.email})
                : undefined
            }
            onPress={() => navigation.navigate('InviteDependant', {personId})}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash"
          tone="error"
          title={t('profile.removal.start')}
          disabled={isOffline}
          onPress={() => setIsRemoving(true)}
        />
      </ListGroup>
      {isRemoving && (
        <RemovalSheet
          dependant={dependant}
          onRemoved={closeAfterRemoval}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function DependantScreen({route}: RootScreenProps<'Dependant'>) {
  const {t} = useTranslation();

  return (
    <Screen header={<BackHeader title={t('profile.dependant.title')} />}>
      <DependantLoader personId={route.params.personId}>
        {dependant => (
          <ScrollContainer>
            <DependantOverview dependant={dependant} />
          </ScrollContainer>
        )}
      </DependantLoader>
    </Screen>
  );
}
