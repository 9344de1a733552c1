import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useClub} from '../../../hooks/session/useClub';
import {useMembership} from '../../../hooks/session/useMembership';
import type {Membership} from '../../../services/memberships';
import {statusStyles} from '../statusStyles';
import {useContactAction} from '../useContactAction';

/** Explains why a membership is not active. Renders nothing for an active one. */
export function StatusNotice({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contact_email: email} = useClub();
  const contactAction = useContactAction();
  const holder = useMembership().id === membership.id ? 'own' : 'dependant';
  const {status, first_name: name} = membership;

  if (status === 'active') {
    return null;
  }
  if (status === 'ended') {
    return (
      <Notice
        {...statusStyles.ended}
        message={
          membership.number === null
            ? t('profile.statusNotice.declined', {email})
            : t('profile.statusNotice.ended')
        }
        action={{
          label: t('components.restriction.ended.action'),
          onPress: () => navigation.navigate('Application'),
        }}
      />
    );
  }
  return (
    <Notice
      {...statusStyles[status]}
      message={t(`profile.statusNotice.${holder}.${status}`, {name, email})}
      action={status === 'suspended' ? contactAction : undefined}
    />
  );
}
