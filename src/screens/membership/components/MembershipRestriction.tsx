import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {useClub} from '../../../hooks/session/useClub';
import {useMembership} from '../../../hooks/session/useMembership';
import {statusStyles} from '../statusStyles';

const nextSteps = {
  pending: StackActions.popTo('Tabs', {screen: 'News'}),
  suspended: StackActions.push('Membership'),
  ended: StackActions.push('Application'),
};

interface MembershipRestrictionProps {
  /** A sentence that says what needs an active membership. */
  requirement: string;
}

/** The not-allowed state of a screen. Renders nothing for an active member. */
export function MembershipRestriction({
  requirement,
}: MembershipRestrictionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contact_email: email} = useClub();
  const {status} = useMembership();

  if (status === 'active') {
    return null;
  }
  const explanation = t(`components.restriction.${status}.message`, {email});

  return (
    <EmptyState
      {...statusStyles[status]}
      title={t(`components.restriction.${status}.title`)}
      message={`${requirement} ${explanation}`}
      action={{
        label: t(`components.restriction.${status}.action`),
        variant: 'secondary',
        onPress: () => navigation.dispatch(nextSteps[status]),
      }}
    />
  );
}
