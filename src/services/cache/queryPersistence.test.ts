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

test('a full cache keeps a query that the app needs to start', () => {
  const names = listStoredNames([
    {name: 'club', updatedAt: 1, length: 5000, meta: {isRequiredAtStart: true}},
    {name: 'news', updatedAt: 2, length: 648_000},
  ]);

  expect(names).toEqual(['club']);
});
