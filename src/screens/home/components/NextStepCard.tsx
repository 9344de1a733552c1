import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {HeroCard} from '../../../components/Card';
import {CourtLines} from '../../../components/CourtLines';
import {Text} from '../../../components/Text';
import {useClub} from '../../../hooks/session/useClub';
import {useCurrentUserQuery} from '../../../hooks/session/useCurrentUser';
import {useMembership} from '../../../hooks/session/useMembership';

const stepActions = {
  active: StackActions.popTo('Tabs', {screen: 'Bookings'}),
  unverified: StackActions.push('ConfirmEmail'),
  pending: StackActions.push('Membership'),
  suspended: StackActions.push('Membership'),
  ended: StackActions.push('Application'),
};

/** The main action for the membership's status. */
export function NextStepCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contact_email: email} = useClub();
  const {status} = useMembership();
  const {data: user} = useCurrentUserQuery();

  const isApprovalBlocked =
    status === 'pending' && user?.is_email_verified === false;
  const step = isApprovalBlocked ? 'unverified' : status;

  return (
    <HeroCard className="gap-4">
      {step === 'active' && <CourtLines />}
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t(`home.steps.${step}.title`)}
        </Text>
        <Text>{t(`home.steps.${step}.message`, {email})}</Text>
      </View>
      <Button
        variant="accent"
        size="small"
        label={t(`home.steps.${step}.action`)}
        onPress={() => navigation.dispatch(stepActions[step])}
        className="self-start"
      />
    </HeroCard>
  );
}
