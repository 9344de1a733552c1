import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type ClubEvent,
  getEvent,
  listUpcomingEvents,
} from '../../services/events';
import {createPaginatedQuery, flattenPages} from '../app/pagination';
import {createHomeQuery} from '../home/useHomeQuery';
import {useClubScope} from '../session/useClubScope';

export function useUpcomingEventsQuery() {
  const {clubId, createQueryKey} = useClubScope();

  return useInfiniteQuery({
    ...createPaginatedQuery(createQueryKey('events', 'upcoming'), cursor =>
      listUpcomingEvents(clubId, cursor),
    ),
    select: flattenPages,
  });
}

/** Starts from the stored list, calendar or Home, so an event seen there opens offline. */
export function useEventQuery(eventId: string) {
  const scope = useClubScope();
  const {clubId, createQueryKey} = scope;
  const queryClient = useQueryClient();

  function findCachedEvent(): ClubEvent | undefined {
    const upcomingEvents = flattenPages(
      queryClient.getQueryData<InfiniteData<{items: ClubEvent[]}>>(
        createQueryKey('events', 'upcoming'),
      ),
    );
    const monthEvents = queryClient
      .getQueriesData<ClubEvent[]>({
        queryKey: createQueryKey('events', 'month'),
      })
      .flatMap(([, events]) => events ?? []);
    const nextEvent = queryClient.getQueryData(
      createHomeQuery(scope).queryKey,
    )?.next_event;
    const homeEvents = nextEvent ? [{...nextEvent, participants: []}] : [];
    return [...upcomingEvents, ...monthEvents, ...homeEvents].find(
      event => event.id === eventId,
    );
  }

  return useQuery({
    queryKey: createQueryKey('events', 'detail', eventId),
    queryFn: () => getEvent(clubId, eventId),
    initialData: findCachedEvent,
    initialDataUpdatedAt: 0,
    gcTime: 0,
    meta: {isPersisted: false},
  });
}
