import {useNewsFeed} from './useNews';

export function useUnreadCount(): number {
  return useNewsFeed(null).data?.filter(post => post.is_unread).length ?? 0;
}
