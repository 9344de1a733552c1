import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {addDays, getTodayInTimeZone} from '../../formatters/calendarDates';
import {
  listAvailability,
  type ResourceAvailability,
} from '../../services/bookings';
import {useClockValue} from '../app/useClockValue';
import {useClub} from '../session/useClub';
import {type ClubScope, useClubScope} from '../session/useClubScope';
import {getAvailabilityRefetchDelay} from './refetchDelay';

function createAvailabilityQuery(
  {clubId, createQueryKey}: ClubScope,
  date: string,
) {
  return queryOptions({
    queryKey: createQueryKey('availability', date),
    queryFn: () => listAvailability(clubId, date),
    // These are the largest responses. Two days later, `date` is over in every time zone.
    meta: {storagePriority: 'low', expiresAt: Date.parse(addDays(date, 2))},
  });
}

function useClubToday(): string {
  const {time_zone: timeZone} = useClub();
  return useClockValue(nowMs => getTodayInTimeZone(timeZone, nowMs));
}

/** Today in club time, and every later day of the booking window. */
export function useBookingDates(): string[] {
  const today = useClubToday();
  const {booking_window_days: windowDays} = useClub();

  return useMemo(
    () =>
      Array.from({length: windowDays + 1}, (_, index) => addDays(today, index)),
    [today, windowDays],
  );
}

function hasEverySlotStarted(items: ResourceAvailability[]): boolean {
  const slots = items.flatMap(item => item.slots);
  return (
    slots.length > 0 &&
    slots.every(
      slot => !slot.is_bookable && Date.parse(slot.start) <= Date.now(),
    )
  );
}

/** Today, or tomorrow once today's last slot has started. */
export function useDefaultBookingDate(): string {
  const today = useClubToday();
  const tomorrow = useBookingDates()[1];
  const {data: isTodayOver} = useQuery({
    ...createAvailabilityQuery(useClubScope(), today),
    select: hasEverySlotStarted,
  });

  return isTodayOver && tomorrow ? tomorrow : today;
}

/** The slots of every resource on `date`. Prefetches the following day. */
export function useAvailabilityQuery(date: string) {
  const scope = useClubScope();
  const queryClient = useQueryClient();
  const nextDate = addDays(date, 1);
  const isNextDateBookable = useBookingDates().includes(nextDate);

  useEffect(() => {
    if (isNextDateBookable) {
      void queryClient.prefetchQuery(createAvailabilityQuery(scope, nextDate));
    }
  }, [queryClient, scope, nextDate, isNextDateBookable]);

  return useQuery({
    ...createAvailabilityQuery(scope, date),
    refetchOnMount: 'always',
    refetchInterval: query =>
      getAvailabilityRefetchDelay(query.state.data ?? []),
  });
}

function listSections(items: ResourceAvailability[]) {
  const namesById = new Map(
    items.map(({resource}) => [resource.section_id, resource.section_name]),
  );
  return [...namesById].flatMap(([id, name]) =>
    id && name ? [{id, name}] : [],
  );
}

/** The sections that have a resource, in the resources' order. They are the same on every day. */
export function useBookableSections() {
  const {data: sections = []} = useQuery({
    ...createAvailabilityQuery(useClubScope(), useClubToday()),
    select: listSections,
  });
  return sections;
}
