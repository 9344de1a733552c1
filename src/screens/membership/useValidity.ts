import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../formatters/useFormatters';
import type {Membership} from '../../services/memberships';

/** The date on a membership's card, with its label. An application has none. */
export function useValidity(
  membership: Membership,
): {label: string; value: string} | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const hasEnded = membership.status === 'ended';
  const date = hasEnded ? membership.ends_on : membership.valid_until;

  if (membership.status === 'pending' || date === null) {
    return null;
  }
  return {
    label: hasEnded ? t('profile.card.endedOn') : t('profile.card.validUntil'),
    value: formatDate(date, 'medium'),
  };
}
