import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../../components/Button';
import {useOpenLink} from '../../components/useOpenLink';
import {useClub} from '../../hooks/session/useClub';

/** A button that starts an e-mail to the club's contact address. */
export function useContactAction(): ButtonProps {
  const {t} = useTranslation();
  const {contact_email: email} = useClub();
  const openLink = useOpenLink();

  return {
    label: t('profile.membership.contact'),
    onPress: () => openLink(`mailto:${email}`),
  };
}
