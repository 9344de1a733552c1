import {persistOptions} from '../../src/services/cache/queryPersistence';
import {clearQueryTimeouts} from './queryTimeouts';

jest.useFakeTimers();

const EMPTY_CACHE = {clientState: {queries: [], mutations: []}};

test('clears the timer of a throttled cache write', async () => {
  await persistOptions.persister.persistClient(EMPTY_CACHE);
  void persistOptions.persister.persistClient(EMPTY_CACHE);
  expect(jest.getTimerCount()).toBe(1);

  clearQueryTimeouts();

  expect(jest.getTimerCount()).toBe(0);
});
