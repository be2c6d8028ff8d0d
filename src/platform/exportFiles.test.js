import {FileSystem} from 'react-native-file-access';
import {exportFiles} from './exportFiles';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {appendFile: jest.fn(), df: jest.fn()},
}));
jest.mock('react-native-share', () => ({}));

beforeEach(() => FileSystem.appendFile.mockClear());

test('appends text to a file in the export directory', async () => {
  FileSystem.df.mockResolvedValue({internal_free: 50_000_000});

  await exportFiles.appendText('sales.csv', 'Date,Time');

  expect(FileSystem.appendFile.mock.calls).toEqual([
    ['/cache/exports/sales.csv', 'Date,Time'],
  ]);
});

test('rejects without writing when the disk is almost full', async () => {
  FileSystem.df.mockResolvedValue({internal_free: 4096});

  await expect(
    exportFiles.appendText('sales.csv', 'Date,Time'),
  ).rejects.toThrow('freeBytes 4096');

  expect(FileSystem.appendFile).not.toHaveBeenCalled();
});
