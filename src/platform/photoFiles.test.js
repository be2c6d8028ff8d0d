import fs from 'node:fs/promises';
import {Dirs} from 'react-native-file-access';
import {photoFiles} from './photoFiles';

// Node's functions match the library's on Android: mkdir rejects an existing directory.
jest.mock('react-native-file-access', () => {
  const {existsSync, mkdtempSync, promises} = require('node:fs');
  return {
    Dirs: {DocumentDir: mkdtempSync(`${require('node:os').tmpdir()}/awning-`)},
    FileSystem: {
      exists: async path => existsSync(path),
      ls: promises.readdir,
      mkdir: promises.mkdir,
      mv: promises.rename,
      readFile: promises.readFile,
      unlink: promises.unlink,
      writeFile: promises.writeFile,
    },
  };
});

const DIRECTORY = `${Dirs.DocumentDir}/photos`;
// Every byte value, over several chunks.
const BYTES = Uint8Array.from({length: 20_000}, (_, index) => index % 256);

afterEach(() => fs.rm(DIRECTORY, {recursive: true}));
afterAll(() => fs.rmdir(Dirs.DocumentDir));

test('lists nothing on a first launch', async () => {
  expect(await photoFiles.listIds()).toEqual([]);
});

test('writes the exact bytes to the file that getUri names', async () => {
  await photoFiles.writePhoto('a', BYTES.buffer);

  const content = await fs.readFile(new URL(photoFiles.getUri('a')).pathname);

  expect(content.equals(BYTES)).toBe(true);
});

test('reads back the exact bytes', async () => {
  await photoFiles.writePhoto('a', BYTES.buffer);

  expect(new Uint8Array(await photoFiles.readPhoto('a'))).toEqual(BYTES);
});

test('lists the photos that were not removed', async () => {
  await photoFiles.writePhoto('a', BYTES.buffer);
  await photoFiles.writePhoto('b', BYTES.buffer);

  await photoFiles.removePhoto('a');

  expect(await photoFiles.listIds()).toEqual(['b']);
});
