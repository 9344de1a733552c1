import {screen, waitFor} from '@testing-library/react-native';

import {createDocument} from '../../../dev/api/contentFixtures';
import {createServer} from '../../../dev/api/createServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {DownloadError} from '../../adapters/FileStore';

const DOCUMENTS_PATH = '/clubs/{club_id}/documents';
const LIST_ROUTE = {name: 'Club', params: {view: 'documents'}};

function renderDocument(overrides = {}, route = LIST_ROUTE) {
  const server = createServer();
  const items = [createDocument({title: 'House rules', ...overrides})];
  server.setResponse('get', DOCUMENTS_PATH, {items});
  return renderApp({server, route});
}

test('a PDF opens in the viewer and is then marked as available offline', async () => {
  await renderDocument({mime: 'application/pdf'});

  await pressButton('House rules');
  await screen.findByTestId('pdf-viewer');
  await pressButton('Back');

  expect(await screen.findByText('Available offline')).toBeVisible();
});

test('an HTML document opens in the web viewer', async () => {
  const {adapters} = await renderDocument({mime: 'text/html'});
  adapters.fileStore.responseText = '<p>Welcome</p>';

  await pressButton('House rules');

  expect(await screen.findByTestId('web-viewer')).toHaveTextContent(
    '<p>Welcome</p>',
  );
});

test('an image opens in the viewer', async () => {
  await renderDocument({mime: 'image/png'});

  await pressButton('House rules');

  expect(await screen.findByLabelText('House rules')).toHaveProp('source', {
    uri: expect.stringContaining('document-1'),
  });
});

test('another file type opens through the system', async () => {
  const {adapters} = await renderDocument({mime: 'text/csv'});

  await pressButton('House rules');

  await waitFor(() =>
    expect(adapters.fileStore.openedFiles).toMatchObject([
      {mimeType: 'text/csv'},
    ]),
  );
});

test('Share passes the stored file to the share sheet', async () => {
  const {adapters} = await renderDocument({file_name: 'Rules.pdf'});
  await pressButton('House rules');

  await pressButton('Share');

  expect(adapters.sharing.sharedFiles).toMatchObject([{name: 'Rules.pdf'}]);
});

test('the list shows the progress of a download', async () => {
  const {adapters} = await renderDocument();
  adapters.fileStore.downloadFile = (_scope, _descriptor, {onProgress}) =>
    new Promise(() => onProgress(0.4));

  await pressButton('House rules');

  expect(
    await screen.findByRole('progressbar', {value: {now: 40}}),
  ).toBeVisible();
});

test('a failed download is reported and can be repeated', async () => {
  const {adapters} = await renderDocument();
  adapters.fileStore.downloadErrors.push(new DownloadError(null));

  await pressButton('House rules');
  await screen.findByText(/^We can’t connect/);
  await pressButton('House rules');

  expect(await screen.findByTestId('pdf-viewer')).toBeVisible();
});

test('a stored document opens after an offline cold start', async () => {
  const {server, adapters, restartApp} = await renderDocument();
  await pressButton('House rules');
  await screen.findByTestId('pdf-viewer');
  server.isReachable = false;
  await restartApp();

  await pressButton('House rules');

  expect(await screen.findByTestId('pdf-viewer')).toBeVisible();
  expect(adapters.fileStore.downloadRequests).toHaveLength(1);
});

test('a stored document is replaced when updated_at changes', async () => {
  const {server, restartApp} = await renderDocument();
  await pressButton('House rules');
  await screen.findByTestId('pdf-viewer');
  const items = [createDocument({updated_at: '2027-06-02T10:00:00+02:00'})];
  server.setResponse('get', DOCUMENTS_PATH, {items});
  await restartApp();

  await pressButton(/2 Jun 2027/);

  expect(await screen.findByTestId('pdf-viewer')).toHaveTextContent(
    /2027-06-02/,
  );
});

test('a search without a match can be cleared', async () => {
  const {user} = await renderDocument();
  await user.type(await screen.findByLabelText('Search documents'), 'xy');

  await pressButton('Show all documents');

  expect(await screen.findByText('House rules')).toBeVisible();
});

test('a document that is not in the list is unavailable', async () => {
  const route = {name: 'DocumentViewer', params: {documentId: 'deleted'}};

  await renderDocument({}, route);

  expect(await screen.findByText('No longer available')).toBeVisible();
});
