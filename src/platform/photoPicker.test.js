import {FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    ls: jest.fn(async () => []),
    readFile: jest.fn(async () => '/9j/AIA='),
    unlink: jest.fn(async () => {}),
  },
}));

const ASSET = {uri: 'file:///tmp/picked.jpg', fileSize: 5};

beforeEach(() => jest.clearAllMocks());

test('resolves to the bytes of the picked file', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});

  const content = await photoPicker.pickPhoto('library', 1024);

  expect([...new Uint8Array(content)]).toEqual([255, 216, 255, 0, 128]);
});

test('removes the temporary file', async () => {
  launchCamera.mockResolvedValue({assets: [ASSET]});

  await photoPicker.pickPhoto('camera', 1024);

  expect(FileSystem.unlink).toHaveBeenCalledWith('file:///tmp/picked.jpg');
});

test("removes the picker's other copies from the cache, and nothing else", async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  FileSystem.ls.mockResolvedValueOnce([
    'exports',
    'rn_image_picker_lib_temp_1.jpg',
  ]);

  await photoPicker.pickPhoto('library', 1024);

  expect(FileSystem.unlink.mock.calls).toEqual([
    ['file:///tmp/picked.jpg'],
    ['/cache/rn_image_picker_lib_temp_1.jpg'],
  ]);
});

test('resolves to the photo even if the cache cannot be listed', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  FileSystem.ls.mockRejectedValueOnce(new Error('ls failed'));

  const content = await photoPicker.pickPhoto('library', 1024);

  expect(content.byteLength).toBe(5);
});

test('resolves to null when cancelled', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto('camera', 1024)).toBeNull();
});

test('refuses a file over 2 MiB without reading it', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{...ASSET, fileSize: 2_097_153}],
  });

  await expect(photoPicker.pickPhoto('library', 1024)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test.each([
  ['permission', 'permissionDenied'],
  ['camera_unavailable', 'cameraUnavailable'],
  ['others', 'pickFailed'],
])('reports the errorCode %s as %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(photoPicker.pickPhoto('camera', 1024)).rejects.toMatchObject({
    code,
  });
});
