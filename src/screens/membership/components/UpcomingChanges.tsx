import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useFormatters} from '../../../formatters/useFormatters';
import {
  useWithdrawChangeRequest,
  useWithdrawTermination,
} from '../../../hooks/membership/useMembershipChanges';
import {usePlanPrice} from '../../../hooks/membership/usePlanPrice';
import type {Membership} from '../../../services/memberships';
import {formatSectionNames} from '../formatSectionNames';
import {WithdrawableNotice} from './WithdrawableNotice';

export function UpcomingChanges({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const formatPlanPrice = usePlanPrice();
  const withdrawTermination = useWithdrawTermination(membership.id);
  const withdrawChangeRequest = useWithdrawChangeRequest(membership.id);
  const {
    ends_on: endsOn,
    scheduled_change: scheduledChange,
    change_request: changeRequest,
  } = membership;

  return (
    <>
      {endsOn !== null && (
        <WithdrawableNotice
          tone="warning"
          icon="calendarRemove"
          title={t('profile.termination.given')}
          message={t('profile.termination.endsOn', {
            date: formatDate(endsOn, 'long'),
          })}
          withdrawal={withdrawTermination}
          withdrawLabel={t('profile.termination.withdraw')}
          withdrawnMessage={t('profile.termination.withdrawn')}
        />
      )}
      {scheduledChange !== null && endsOn === null && (
        <Notice
          tone="success"
          title={t('profile.change.scheduled', {
            date: formatDate(scheduledChange.starts_on, 'long'),
          })}
          message={`${scheduledChange.plan.name} · ${formatPlanPrice(scheduledChange.plan)}`}
        />
      )}
      {changeRequest !== null && (
        <WithdrawableNotice
          icon="timer"
          title={t('profile.change.pending')}
          message={`${changeRequest.plan.name} · ${formatSectionNames(changeRequest.sections, t)}`}
          withdrawal={withdrawChangeRequest}
          withdrawLabel={t('profile.change.withdraw')}
          withdrawnMessage={t('profile.change.withdrawn')}
        />
      )}
    </>
  );
}
