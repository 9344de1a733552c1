import type {QueryKey} from '@tanstack/react-query';
import {useMemo} from 'react';

import {useClubStore} from '../../store/clubStore';
import {useSessionStore} from '../../store/sessionStore';
import {useRequiredValue} from './useRequiredValue';

/** A live update invalidates every query of its topic. */
export type QueryTopic =
  | 'availability'
  | 'bookings'
  | 'documents'
  | 'dues'
  | 'events'
  | 'home'
  | 'membership'
  | 'news';

export interface ClubScope {
  userId: string;
  clubId: string;
  createQueryKey: (topic: QueryTopic, ...rest: unknown[]) => QueryKey;
}

export function createClubScope(userId: string, clubId: string): ClubScope {
  return {
    userId,
    clubId,
    createQueryKey: (topic, ...rest) => [userId, clubId, topic, ...rest],
  };
}

export function useUserId(): string {
  const userId = useSessionStore(state => state.session?.userId);
  return useRequiredValue(userId, 'userId');
}

export function useClubId(): string {
  const clubId = useClubStore(state => state.clubId);
  return useRequiredValue(clubId, 'clubId');
}

export function useClubScope(): ClubScope {
  const userId = useUserId();
  const clubId = useClubId();
  return useMemo(() => createClubScope(userId, clubId), [userId, clubId]);
}
