import {serializeCache} from './queryPersistence';

function createQuery({name, updatedAt, length, meta}) {
  return {
    queryKey: [name],
    meta,
    state: {data: 'x'.repeat(length), dataUpdatedAt: updatedAt},
  };
}

function listStoredNames(queries) {
  const cache = serializeCache({
    clientState: {queries: queries.map(createQuery)},
  });
  return JSON.parse(cache).clientState.queries.map(query => query.queryKey[0]);
}

test('a full cache drops the oldest query that does not fit', () => {
  const names = listStoredNames([
    {name: 'documents', updatedAt: 1, length: 1000},
    {name: 'monday', updatedAt: 2, length: 400_000},
    {name: 'tuesday', updatedAt: 3, length: 400_000},
  ]);

  expect(names).toEqual(['tuesday', 'documents']);
});

test('a full cache keeps an old query with high priority', () => {
  const names = listStoredNames([
    {name: 'club', updatedAt: 1, length: 5000, meta: {storagePriority: 'high'}},
    {name: 'news', updatedAt: 2, length: 648_000},
  ]);

  expect(names).toEqual(['club']);
});

test('a full cache drops a new query with low priority', () => {
  const names = listStoredNames([
    {name: 'documents', updatedAt: 1, length: 5000},
    {
      name: 'monday',
      updatedAt: 2,
      length: 648_000,
      meta: {storagePriority: 'low'},
    },
  ]);

  expect(names).toEqual(['documents']);
});

test('an expired query is not stored', () => {
  const names = listStoredNames([
    {name: 'past', updatedAt: 1, length: 1, meta: {expiresAt: Date.now() - 1}},
    {
      name: 'today',
      updatedAt: 1,
      length: 1,
      meta: {expiresAt: Date.now() + 3_600_000},
    },
  ]);

  expect(names).toEqual(['today']);
});
