import type {ReactNode} from 'react';

import {useMembership} from '../../../hooks/session/useMembership';
import type {Membership} from '../../../services/memberships';
import {DependantLoader} from '../../family/components/DependantLoader';

interface MembershipLoaderProps {
  /** A dependant. Defaults to the account holder. */
  personId?: string;
  children: (membership: Membership) => ReactNode;
}

export function MembershipLoader({personId, children}: MembershipLoaderProps) {
  const ownMembership = useMembership();

  if (personId === undefined) {
    return children(ownMembership);
  }
  return (
    <DependantLoader personId={personId}>
      {dependant => children(dependant.membership)}
    </DependantLoader>
  );
}
