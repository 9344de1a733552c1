import {QueryClient} from '@tanstack/react-query';

import {applyTakenSlot} from './applyTakenSlot';

const QUERY_KEY = ['user-1', 'club-1', 'availability', '2027-05-15'];
const UPDATE = {
  type: 'update',
  club_id: 'club-1',
  topic: 'availability',
  date: '2027-05-15',
  taken_slot: {resource_id: 'court-1', start: '2027-05-15T16:00:00+02:00'},
} as const;

function createFreeCourt(id: string) {
  return {
    resource: {id},
    slots: [16, 17].map(hour => ({
      start: `2027-05-15T${hour}:00:00+02:00`,
      state: 'free',
      is_bookable: true,
    })),
  };
}

describe('applyTakenSlot', () => {
  const queryClient = new QueryClient();

  beforeEach(() => {
    queryClient.setQueryData(QUERY_KEY, [
      createFreeCourt('court-1'),
      createFreeCourt('court-2'),
    ]);
  });

  afterEach(() => queryClient.clear());

  test('marks only the taken slot as booked', () => {
    const isApplied = applyTakenSlot(queryClient, 'user-1', UPDATE);

    expect(isApplied).toBe(true);
    expect(queryClient.getQueryData(QUERY_KEY)).toMatchObject([
      {slots: [{state: 'booked', is_bookable: false}, {state: 'free'}]},
      {slots: [{state: 'free'}, {state: 'free'}]},
    ]);
  });

  test('returns false for an update without a taken slot', () => {
    const update = {...UPDATE, taken_slot: null};

    expect(applyTakenSlot(queryClient, 'user-1', update)).toBe(false);
  });

  test('returns false for a day that is not cached', () => {
    const update = {...UPDATE, date: '2027-05-16'};

    expect(applyTakenSlot(queryClient, 'user-1', update)).toBe(false);
  });

  test('returns false for a day that an earlier update invalidated', async () => {
    await queryClient.invalidateQueries({queryKey: QUERY_KEY});

    expect(applyTakenSlot(queryClient, 'user-1', UPDATE)).toBe(false);
  });

  test('returns false while the day is being fetched', async () => {
    const fetching = queryClient.prefetchQuery({
      queryKey: QUERY_KEY,
      queryFn: async () => [],
    });

    expect(applyTakenSlot(queryClient, 'user-1', UPDATE)).toBe(false);
    await fetching;
  });
});
