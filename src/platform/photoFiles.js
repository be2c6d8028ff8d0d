import {Dirs, FileSystem} from 'react-native-file-access';
import {readBinaryFile, writeBinaryFile} from './binaryFiles';
import {createDirectoryIfMissing} from './createDirectoryIfMissing';

// The iOS container moves between launches, so paths are derived from ids and never stored.
const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;
// Both platforms take an image's format from its content, so a PNG has this extension too.
const EXTENSION = '.jpg';

function getPath(id) {
  return `${PHOTO_DIRECTORY}/${id}${EXTENSION}`;
}

/** @type {import('../services/photos/createPhotoService').PhotoFiles} */
export const photoFiles = {
  async listIds() {
    await createDirectoryIfMissing(PHOTO_DIRECTORY);
    const names = await FileSystem.ls(PHOTO_DIRECTORY);
    return names
      .filter(name => name.endsWith(EXTENSION))
      .map(name => name.slice(0, -EXTENSION.length));
  },

  getUri: id => `file://${getPath(id)}`,

  readPhoto: id => readBinaryFile(getPath(id)),

  async writePhoto(id, content) {
    await createDirectoryIfMissing(PHOTO_DIRECTORY);
    // After a crash, the partial file is listed as an unreferenced photo, and so removed.
    const partialPath = getPath(`${id}.partial`);
    await writeBinaryFile(partialPath, content);
    await FileSystem.mv(partialPath, getPath(id));
  },

  removePhoto: id => FileSystem.unlink(getPath(id)),
};
