import {Linking, Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {checkPhotoSize, PhotoError} from '../domain/photo';
import {readBinaryFile} from './binaryFiles';

const LAUNCHERS = {camera: launchCamera, library: launchImageLibrary};
const ERROR_CODES = {
  permission: 'permissionDenied',
  camera_unavailable: 'cameraUnavailable',
};
// Below 1, both platforms encode the image again: a PNG as PNG, and HEIC or WebP as JPEG.
const QUALITY = 0.7;
const TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

// For a photo from the library, Android's picker also leaves a full-size copy in the cache, with the
// original's metadata. The response does not name that file.
async function removeCachedCopies() {
  const names = await FileSystem.ls(Dirs.CacheDir);
  await Promise.allSettled(
    names
      .filter(name => name.startsWith(TEMPORARY_FILE_PREFIX))
      .map(name => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)),
  );
}

async function pickPhoto(source, maxSide) {
  const {didCancel, errorCode, errorMessage, assets} = await LAUNCHERS[source]({
    mediaType: 'photo',
    maxWidth: maxSide,
    maxHeight: maxSide,
    quality: QUALITY,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new PhotoError(ERROR_CODES[errorCode] ?? 'pickFailed', errorMessage);
  }
  // The asset's `type` is unused: Android still reports image/heic after converting to JPEG.
  const [{uri, fileSize}] = assets;
  try {
    checkPhotoSize(fileSize);
    return await readBinaryFile(uri);
  } finally {
    // `uri` is a temporary copy too. The system eventually removes a file that stays.
    await Promise.allSettled([FileSystem.unlink(uri), removeCachedCopies()]);
  }
}

/** @type {import('../services/photos/createPhotoService').PhotoPicker} */
export const photoPicker = {
  pickPhoto,
  // On iOS the library opens the camera without checking its permission. A denied camera shows a
  // black viewfinder, which the vendor can only cancel.
  reportsCameraDenial: Platform.OS !== 'ios',
  openSettings: () => Linking.openSettings(),
};
