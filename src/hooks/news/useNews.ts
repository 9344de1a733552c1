import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  getPost,
  listPosts,
  type PostPage,
  type SectionFilter,
} from '../../services/news';
import {createPaginatedQuery, flattenPages} from '../app/pagination';
import {useClubScope} from '../session/useClubScope';

export function useNewsFeedQuery(section: SectionFilter) {
  const {clubId, createQueryKey} = useClubScope();

  return useInfiniteQuery({
    ...createPaginatedQuery(createQueryKey('news', 'feed', section), cursor =>
      listPosts(clubId, section, cursor),
    ),
    select: flattenPages,
  });
}

/** Starts from the stored feed, so a post seen there opens offline. */
export function usePostQuery(postId: string) {
  const {clubId, createQueryKey} = useClubScope();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: createQueryKey('news', 'post', postId),
    queryFn: () => getPost(clubId, postId),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<PostPage>>({
          queryKey: createQueryKey('news', 'feed'),
        })
        .flatMap(([, feed]) => flattenPages(feed))
        .find(post => post.id === postId),
    initialDataUpdatedAt: 0,
    gcTime: 0,
    meta: {isPersisted: false},
  });
}
