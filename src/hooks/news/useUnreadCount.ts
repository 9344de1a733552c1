import {useQuery} from '@tanstack/react-query';

import {createHomeQuery} from '../home/useHomeQuery';
import {useClubScope} from '../session/useClubScope';

/** Reads Home's response, so the tab badge needs no request of its own. */
export function useUnreadCount(): number {
  const {data: unreadCount = 0} = useQuery({
    ...createHomeQuery(useClubScope()),
    select: home => home.unread_count,
  });
  return unreadCount;
}
