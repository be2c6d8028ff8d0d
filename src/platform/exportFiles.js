import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {createDirectoryIfMissing} from './createDirectoryIfMissing';

// On Android, react-native-share can only hand out files under the cache directory.
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
// Written as bytes, because a native string may lose a leading U+FEFF.
const BYTE_ORDER_MARK_BASE64 = '77u/';
// UTF-8 needs at most 3 bytes for a UTF-16 code unit.
const MAX_BYTES_PER_CHARACTER = 3;
// Stays free, so that the database can still save sales.
const RESERVED_BYTES = 10 * 1024 * 1024;

function getPath(name) {
  return `${EXPORT_DIRECTORY}/${name}`;
}

/** On iOS, appendFile raises an uncaught native exception on a full disk instead of rejecting. */
async function checkFreeSpace(byteCount) {
  const {internal_free: freeBytes} = await FileSystem.df();
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new Error(
      `freeBytes ${freeBytes} is less than byteCount ${byteCount} plus ${RESERVED_BYTES} reserved`,
    );
  }
}

/** @type {import('../services/csv/writeExport').ExportFiles} */
export const exportFiles = {
  async createFile(name) {
    await createDirectoryIfMissing(EXPORT_DIRECTORY);
    await FileSystem.writeFile(getPath(name), BYTE_ORDER_MARK_BASE64, 'base64');
  },
  async appendText(name, text) {
    await checkFreeSpace(text.length * MAX_BYTES_PER_CHARACTER);
    await FileSystem.appendFile(getPath(name), text);
  },
  async shareFiles(names) {
    await Share.open({
      urls: names.map(name => `file://${getPath(name)}`),
      type: 'text/csv',
      failOnCancel: false,
    });
  },
  async deleteAll() {
    if (await FileSystem.exists(EXPORT_DIRECTORY)) {
      await FileSystem.unlink(EXPORT_DIRECTORY);
    }
  },
};
