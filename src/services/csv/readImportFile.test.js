import {readImportFile} from './readImportFile';

test('refuses a file over 10 MB without reading it', async () => {
  const file = {byteCount: 10 * 1024 * 1024 + 1, readText: jest.fn()};

  await expect(readImportFile(file)).rejects.toMatchObject({code: 'tooLarge'});

  expect(file.readText).not.toHaveBeenCalled();
});

test('refuses a file over 10 MB whose size was unknown', async () => {
  const file = {byteCount: null, readText: async () => 'a'.repeat(11_000_000)};

  await expect(readImportFile(file)).rejects.toMatchObject({code: 'tooLarge'});
});

test('explains a file that the platform cannot decode', async () => {
  const file = {byteCount: 9, readText: () => Promise.reject(new Error('ERR'))};

  await expect(readImportFile(file)).rejects.toMatchObject({
    code: 'unreadable',
  });
});
