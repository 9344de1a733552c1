import {act, screen, waitFor} from '@testing-library/react-native';

import {createDocument} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {queryClient} from '../../services/cache/queryClient';

const DOCUMENTS_PATH = '/clubs/{club_id}/documents';
const RULES = createDocument({id: 'rules', title: 'House rules'});
const MINUTES = createDocument({id: 'minutes', title: 'Minutes'});

/** Opens the list of RULES and MINUTES, and downloads RULES. */
async function renderWithStoredRules() {
  const server = createServer();
  server.setResponse('get', DOCUMENTS_PATH, {items: [RULES, MINUTES]});
  const {adapters} = await renderApp({
    server,
    route: {name: 'Club', params: {view: 'documents'}},
  });
  await pressButton('House rules');
  await screen.findByTestId('pdf-viewer');
  await pressButton('Back');
  await screen.findByText('Available offline');
  return {server, fileStore: adapters.fileStore};
}

function refetchDocuments() {
  return act(() =>
    queryClient.refetchQueries({queryKey: ['user-1', 'club-1', 'documents']}),
  );
}

function listStoredKeys(fileStore) {
  return [...fileStore.downloads.keys()];
}

test('deletes the file of a document that the list no longer names', async () => {
  const {server, fileStore} = await renderWithStoredRules();
  server.setResponse('get', DOCUMENTS_PATH, {items: [MINUTES]});

  await refetchDocuments();

  expect(listStoredKeys(fileStore)).toEqual([]);
});

test('deletes the file when the membership has ended', async () => {
  const {server, fileStore} = await renderWithStoredRules();
  server.setError('get', DOCUMENTS_PATH, 403, 'membership_not_active');

  await refetchDocuments();

  expect(listStoredKeys(fileStore)).toEqual([]);
});

test('keeps the file when the list fails to load', async () => {
  const {server, fileStore} = await renderWithStoredRules();
  server.setError('get', DOCUMENTS_PATH, 500, 'unknown');

  await refetchDocuments();

  expect(listStoredKeys(fileStore)).toEqual(['user-1/club-1/documents/rules']);
});

test('keeps the file of a document that a search hides', async () => {
  const {fileStore} = await renderWithStoredRules();
  await fillField('Search documents', 'Minutes');

  await refetchDocuments();

  expect(listStoredKeys(fileStore)).toEqual(['user-1/club-1/documents/rules']);
});

test.each([
  ['club-2', 'documents'],
  ['club-1', 'receipts'],
  ['club-1', 'postImages'],
])('keeps the files of clubId=%s category=%s', async (clubId, category) => {
  const {server, fileStore} = await renderWithStoredRules();
  await fileStore.downloadFile(
    {userId: 'user-1', clubId},
    {category, id: 'other', version: '1'},
    {},
  );
  server.setResponse('get', DOCUMENTS_PATH, {items: []});

  await refetchDocuments();

  expect(listStoredKeys(fileStore)).toEqual([
    `user-1/${clubId}/${category}/other`,
  ]);
});

test('a document that returns to the list is not marked as available offline', async () => {
  const {server} = await renderWithStoredRules();
  server.setResponse('get', DOCUMENTS_PATH, {items: [MINUTES]});
  await refetchDocuments();
  await waitFor(() =>
    expect(screen.queryByText('House rules')).not.toBeOnTheScreen(),
  );
  server.setResponse('get', DOCUMENTS_PATH, {items: [RULES, MINUTES]});

  await refetchDocuments();

  await screen.findByText('House rules');
  expect(screen.queryByText('Available offline')).not.toBeOnTheScreen();
});

test('the list updates although a file cannot be deleted', async () => {
  const {server, fileStore} = await renderWithStoredRules();
  fileStore.pruneFiles = () => Promise.reject(new Error('unlink failed'));
  server.setResponse('get', DOCUMENTS_PATH, {
    items: [createDocument({title: 'Statutes'})],
  });

  await refetchDocuments();

  expect(await screen.findByText('Statutes')).toBeVisible();
});
