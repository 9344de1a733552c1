import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {HeroCard} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {BackHeader} from '../../components/Header';
import {ListGroup} from '../../components/ListGroup';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {Text} from '../../components/Text';
import {formatFullName} from '../../formatters/names';
import {useIsOffline} from '../../hooks/connection/useIsOffline';
import {usePlanPrice} from '../../hooks/membership/usePlanPrice';
import {useInvalidateTopics} from '../../hooks/session/useInvalidateTopics';
import {useMembership} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import type {Membership} from '../../services/memberships';
import {ContactCard} from './components/ContactCard';
import {MembershipLoader} from './components/MembershipLoader';
import {StatusBadge} from './components/StatusBadge';
import {StatusNotice} from './components/StatusNotice';
import {TerminationSheet} from './components/TerminationSheet';
import {UpcomingChanges} from './components/UpcomingChanges';
import {formatSectionNames} from './formatSectionNames';
import {useValidity} from './useValidity';

const MAX_DISPLAY_LENGTH = 12;

interface MembershipProps {
  membership: Membership;
}

function isApproved({status}: Membership): boolean {
  return status === 'active' || status === 'suspended';
}

function PlanCard({membership}: MembershipProps) {
  const {t} = useTranslation();
  const formatPlanPrice = usePlanPrice();
  const planName = membership.plan.name;
  const isCovered =
    useMembership().id !== membership.id && membership.plan.family;

  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {formatFullName(membership)}
        </Text>
        <StatusBadge status={membership.status} activeTone="solid" />
      </View>
      <View className="gap-1">
        <Text
          variant={
            planName.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'
          }>
          {planName}
        </Text>
        <Text variant="article">
          {isCovered
            ? t('profile.membership.covered')
            : formatPlanPrice(membership.plan)}
        </Text>
      </View>
    </HeroCard>
  );
}

function MembershipDetails({membership}: MembershipProps) {
  const {t} = useTranslation();
  const validity = useValidity(membership);

  return (
    <ListGroup>
      <DetailRow
        label={t('onboarding.application.sections')}
        value={formatSectionNames(membership.sections, t)}
      />
      {membership.number !== null && (
        <DetailRow label={t('profile.card.number')} value={membership.number} />
      )}
      {validity && <DetailRow {...validity} />}
    </ListGroup>
  );
}

function MembershipActions({
  membership,
  onRequestChange,
}: MembershipProps & {onRequestChange: () => void}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const canRequestChange =
    useMembership().status === 'active' && membership.status === 'active';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View className="gap-1 pt-2">
      {canRequestChange && (
        <Button
          label={t('profile.change.title')}
          disabled={isOffline}
          onPress={onRequestChange}
        />
      )}
      {membership.ends_on === null && (
        <Button
          variant="text"
          label={t('profile.termination.start')}
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <TerminationSheet
          membership={membership}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function MembershipScreen({
  navigation,
  route,
}: RootScreenProps<'Membership'>) {
  const {t} = useTranslation();
  const invalidateTopics = useInvalidateTopics();

  return (
    <Screen header={<BackHeader title={t('profile.membership.title')} />}>
      <MembershipLoader personId={route.params?.personId}>
        {membership => (
          <ScrollContainer onRefresh={() => invalidateTopics('membership')}>
            <PlanCard membership={membership} />
            <StatusNotice membership={membership} />
            {isApproved(membership) && (
              <UpcomingChanges membership={membership} />
            )}
            <MembershipDetails membership={membership} />
            <ContactCard />
            {isApproved(membership) && (
              <MembershipActions
                membership={membership}
                onRequestChange={() =>
                  navigation.navigate('ChangeRequest', route.params)
                }
              />
            )}
          </ScrollContainer>
        )}
      </MembershipLoader>
    </Screen>
  );
}
