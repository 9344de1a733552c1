import {createDocument} from '../../../dev/api/contentFixtures';
import {searchDocuments} from './documentFiles';

test.each([
  ['', 1],
  ['GEBÜHREN', 1],
  ['gebuehren', 1],
  ['gebuhren', 1],
  [' fussball  geb', 1],
  ['fussball tennis', 0],
])('searching for "%s" finds %d documents', (query, expectedCount) => {
  const documents = [createDocument({title: 'Gebühren Fußball'})];

  expect(searchDocuments(documents, query)).toHaveLength(expectedCount);
});
