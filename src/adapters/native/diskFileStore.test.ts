import {existsSync, rmSync} from 'node:fs';
import {dirname} from 'node:path';
import BlobUtil from 'react-native-blob-util';

import {diskFileStore} from './diskFileStore';
import {createNamedCopy} from './temporaryFiles';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/testing/createBlobUtilMock').createBlobUtilMock(),
);

const SCOPE = {userId: 'user-1', clubId: 'club-1'};
const RULES = {
  category: 'documents',
  id: 'rules',
  version: 'v1',
  name: 'Rules.pdf',
  mimeType: 'application/pdf',
};

function downloadFile(scope, descriptor) {
  return diskFileStore.downloadFile(scope, descriptor, {
    url: 'https://api.example.org/file',
    headers: {},
  });
}

afterEach(() => diskFileStore.clear());
afterAll(() => rmSync(dirname(BlobUtil.fs.dirs.CacheDir), {recursive: true}));

describe('pruneFiles', () => {
  test('deletes a file that is not retained', async () => {
    await downloadFile(SCOPE, RULES);

    await diskFileStore.pruneFiles(SCOPE, 'documents', ['minutes']);

    expect(await diskFileStore.findFile(SCOPE, RULES)).toBeNull();
  });

  test('deletes the copy that was made for another app', async () => {
    const copyPath = await createNamedCopy(await downloadFile(SCOPE, RULES));
    expect(existsSync(copyPath)).toBe(true);

    await diskFileStore.pruneFiles(SCOPE, 'documents', []);

    expect(existsSync(copyPath)).toBe(false);
  });

  test.each([
    ['a retained file', SCOPE, {...RULES, id: 'rules.2027'}],
    ['a receipt', SCOPE, {...RULES, category: 'receipts'}],
    ['a file of another club', {...SCOPE, clubId: 'club-2'}, RULES],
  ])('keeps %s', async (_description, scope, descriptor) => {
    await downloadFile(scope, descriptor);

    await diskFileStore.pruneFiles(SCOPE, 'documents', ['rules.2027']);

    expect(await diskFileStore.findFile(scope, descriptor)).toMatchObject({
      isCurrent: true,
    });
  });
});
