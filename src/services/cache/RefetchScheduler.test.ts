import {QueryClient, QueryObserver} from '@tanstack/react-query';

import {RefetchScheduler} from './RefetchScheduler';

const SATURDAY_KEY = ['availability', '2027-05-15'];
const SUNDAY_KEY = ['availability', '2027-05-16'];

let queryClient;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  queryClient = new QueryClient();
  scheduler = new RefetchScheduler(queryClient);
});

afterEach(() => jest.restoreAllMocks());

function observeQuery(queryKey) {
  const queryFn = jest.fn(async () => 'refetched');
  new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    initialData: 'cached',
    staleTime: Infinity,
  }).subscribe(() => {});
  return queryFn;
}

test('delays a refetch by the jitter', async () => {
  const queryFn = observeQuery(SATURDAY_KEY);
  scheduler.scheduleRefetch(SATURDAY_KEY);

  await jest.advanceTimersByTimeAsync(349);
  expect(queryFn).toHaveBeenCalledTimes(0);

  await jest.advanceTimersByTimeAsync(1);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('merges 100 updates within two seconds into two refetches', async () => {
  const queryFn = observeQuery(SATURDAY_KEY);

  for (let index = 0; index < 100; index++) {
    scheduler.scheduleRefetch(SATURDAY_KEY);
    await jest.advanceTimersByTimeAsync(20);
  }
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('starts no refetch while the previous one is unanswered', async () => {
  const queryFn = observeQuery(SATURDAY_KEY).mockReturnValue(
    new Promise(() => {}),
  );
  scheduler.scheduleRefetch(SATURDAY_KEY);
  await jest.advanceTimersByTimeAsync(1000);

  scheduler.scheduleRefetch(SATURDAY_KEY);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches a query whose first response was in flight during the update', async () => {
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 1000, 'loaded')),
  );
  new QueryObserver(queryClient, {queryKey: SATURDAY_KEY, queryFn}).subscribe(
    () => {},
  );

  scheduler.scheduleRefetch(SATURDAY_KEY);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('does not apply the cooldown of one key to another', async () => {
  const queryFn = observeQuery(SUNDAY_KEY);
  scheduler.scheduleRefetch(SATURDAY_KEY);
  await jest.advanceTimersByTimeAsync(350);

  scheduler.scheduleRefetch(SUNDAY_KEY);
  await jest.advanceTimersByTimeAsync(350);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('marks a query without observers as stale at once', () => {
  queryClient.setQueryData(SATURDAY_KEY, 'cached');

  scheduler.scheduleRefetch(SATURDAY_KEY);

  expect(queryClient.getQueryState(SATURDAY_KEY).isInvalidated).toBe(true);
});

test('refetches nothing after cancelAll', async () => {
  const queryFn = observeQuery(SATURDAY_KEY);
  scheduler.scheduleRefetch(SATURDAY_KEY);

  scheduler.cancelAll();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(0);
});
