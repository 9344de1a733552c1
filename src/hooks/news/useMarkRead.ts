import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {markAllPostsRead, markPostRead, type Post} from '../../services/news';
import {useIsOffline} from '../connection/useIsOffline';
import {useClubId} from '../session/useClubScope';
import {useInvalidateTopics} from '../session/useInvalidateTopics';

/** Marks the displayed `post` as read, as soon as there is a connection. */
export function useMarkPostRead({id, is_unread: isUnread}: Post): void {
  const clubId = useClubId();
  const isOffline = useIsOffline();
  const invalidateTopics = useInvalidateTopics();
  const {mutate} = useMutation({
    mutationFn: (postId: string) => markPostRead(clubId, postId),
    onSuccess: () => invalidateTopics('news', 'home'),
  });

  useEffect(() => {
    if (isUnread && !isOffline) {
      mutate(id);
    }
  }, [id, isUnread, isOffline, mutate]);
}

export function useMarkAllPostsRead() {
  const clubId = useClubId();
  const invalidateTopics = useInvalidateTopics();

  return useMutation({
    mutationFn: () => markAllPostsRead(clubId),
    onSuccess: () => invalidateTopics('news', 'home'),
  });
}
