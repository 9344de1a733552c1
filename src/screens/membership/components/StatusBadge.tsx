import {useTranslation} from 'react-i18next';

import {Badge, type BadgeTone} from '../../../components/Badge';
import type {Membership} from '../../../services/memberships';
import {statusStyles} from '../statusStyles';

interface StatusBadgeProps {
  status: Membership['status'];
  activeTone?: BadgeTone;
}

export function StatusBadge({
  status,
  activeTone = statusStyles.active.tone,
}: StatusBadgeProps) {
  const {t} = useTranslation();

  return (
    <Badge
      label={t(`profile.status.${status}`)}
      tone={status === 'active' ? activeTone : statusStyles[status].tone}
    />
  );
}
