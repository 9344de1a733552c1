import {useInvalidateTopics} from '../session/useInvalidateTopics';

/** Refetches all that depends on who is a member. Resolves once the memberships have loaded. */
export function useRefreshMemberships(): () => Promise<void> {
  const invalidateTopics = useInvalidateTopics();

  return () => {
    void invalidateTopics(
      'availability',
      'bookings',
      'documents',
      'dues',
      'events',
      'home',
      'news',
    );
    return invalidateTopics('membership');
  };
}
