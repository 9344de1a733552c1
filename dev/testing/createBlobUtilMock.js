import {existsSync, mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

/** react-native-blob-util on a temporary directory. Every download succeeds with an empty file. */
export function createBlobUtilMock() {
  const rootDirectory = mkdtempSync(`${tmpdir()}/pennant-files-`);

  return {
    fs: {
      dirs: {
        CacheDir: `${rootDirectory}/cache`,
        DocumentDir: `${rootDirectory}/documents`,
      },
      cp: fs.copyFile,
      exists: async path => existsSync(path),
      ls: fs.readdir,
      mkdir: path => fs.mkdir(path, {recursive: true}),
      mv: fs.rename,
      unlink: path => fs.rm(path, {recursive: true}),
    },
    config: ({path}) => ({
      fetch: () => ({
        progress: async () => {
          await fs.writeFile(path, '');
          return {info: () => ({status: 200})};
        },
      }),
    }),
    ios: {excludeFromBackupKey: async () => {}},
  };
}
