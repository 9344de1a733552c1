import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/Toast';
import {useFormatters} from '../../../formatters/useFormatters';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useDependantsQuery} from '../../../hooks/family/useDependants';
import {useRequestTermination} from '../../../hooks/membership/useMembershipChanges';
import {useMembership} from '../../../hooks/session/useMembership';
import type {Membership} from '../../../services/memberships';

interface TerminationSheetProps {
  membership: Membership;
  onClose: () => void;
}

export function TerminationSheet({membership, onClose}: TerminationSheetProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isOffline = useIsOffline();
  const isManager = useMembership().id === membership.id;
  const {data: dependants = []} = useDependantsQuery();
  const {mutate, isPending, error} = useRequestTermination(membership.id);

  const requestTermination = () =>
    mutate(undefined, {
      onSuccess: () => {
        showToast({title: t('profile.termination.sent')});
        onClose();
      },
    });

  return (
    <ConfirmationSheet
      title={
        isManager
          ? t('profile.termination.title')
          : t('profile.termination.dependantTitle', {
              name: membership.first_name,
            })
      }
      message={t('profile.termination.message', {
        date: formatDate(membership.earliest_end_date, 'long'),
      })}
      confirmLabel={t('profile.termination.confirm')}
      cancelLabel={t('profile.termination.keep')}
      isLoading={isPending}
      disabled={isOffline}
      error={error}
      onConfirm={requestTermination}
      onClose={onClose}>
      {isManager && dependants.length > 0 && (
        <Notice
          tone="warning"
          icon="people"
          message={t('profile.termination.family', {
            names: dependants.map(dependant => dependant.first_name).join(', '),
          })}
        />
      )}
    </ConfirmationSheet>
  );
}
