import {initializeServices} from '../../dev/testing/initializeServices';
import {DownloadError} from '../adapters/FileStore';
import {loadFile} from './files';
import {endSession} from './http/session';

let fileStore;

beforeEach(async () => {
  fileStore = (await initializeServices()).adapters.fileStore;
});

function loadDocument({
  userId = 'user-1',
  version = 'v1',
  path = '/documents/rules',
} = {}) {
  return loadFile(
    fileStore,
    {userId, clubId: 'club-1'},
    {
      category: 'documents',
      id: 'rules',
      name: 'Rules.pdf',
      mimeType: 'application/pdf',
      version,
      path,
    },
  );
}

test('downloads from the API with the access token', async () => {
  await loadDocument({path: '/documents/rules'});

  expect(fileStore.downloadRequests).toMatchObject([
    {
      url: 'https://api.example.org/documents/rules',
      headers: {Authorization: 'Bearer access-1'},
    },
  ]);
});

test('sends the token only to the API when the path is an absolute URL', async () => {
  await loadDocument({path: 'https://files.example.org/rules'});

  expect(fileStore.downloadRequests[0].url).toMatch(
    /^https:\/\/api\.example\.org\//,
  );
});

test('downloads a version once', async () => {
  await loadDocument({version: 'v1'});
  await loadDocument({version: 'v1'});

  expect(fileStore.downloadRequests).toHaveLength(1);
});

test('downloads again when the version changes', async () => {
  await loadDocument({version: 'v1'});

  const file = await loadDocument({version: 'v2'});

  expect(file.uri).toBe('memory://user-1/club-1/documents/rules/v2');
});

test('repeats the download with a refreshed token after a 401', async () => {
  fileStore.downloadErrors.push(new DownloadError(401));

  await loadDocument();

  expect(fileStore.downloadRequests[1].headers).toEqual({
    Authorization: 'Bearer access-2',
  });
});

test('returns the older version when the server is unreachable', async () => {
  await loadDocument({version: 'v1'});
  fileStore.downloadErrors.push(new DownloadError(null));

  const file = await loadDocument({version: 'v2'});

  expect(file.uri).toBe('memory://user-1/club-1/documents/rules/v1');
});

test('does not return the file of another user when the server is unreachable', async () => {
  await loadDocument({userId: 'user-1'});
  fileStore.downloadErrors.push(new DownloadError(null));

  await expect(loadDocument({userId: 'user-2'})).rejects.toMatchObject({
    name: 'NetworkError',
  });
});

test('does not return the older version when the server answers 404', async () => {
  await loadDocument({version: 'v1'});
  fileStore.downloadErrors.push(new DownloadError(404));

  await expect(loadDocument({version: 'v2'})).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('deletes a file that arrives after sign-out', async () => {
  jest
    .spyOn(fileStore, 'downloadFile')
    .mockImplementationOnce(async (...parameters) => {
      await endSession();
      return fileStore.downloadFile(...parameters);
    });

  await loadDocument();

  expect(fileStore.downloads.size).toBe(0);
});
