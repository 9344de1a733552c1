import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {type QueryTopic, useClubScope} from './useClubScope';

/** The returned function resolves once the topics' visible queries have refetched. */
export function useInvalidateTopics(): (
  ...topics: QueryTopic[]
) => Promise<void> {
  const queryClient = useQueryClient();
  const {createQueryKey} = useClubScope();

  return useCallback(
    async (...topics) => {
      await Promise.all(
        topics.map(topic =>
          queryClient.invalidateQueries({queryKey: createQueryKey(topic)}),
        ),
      );
    },
    [queryClient, createQueryKey],
  );
}
