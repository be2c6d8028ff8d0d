import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

// On Android, react-native-share can only hand out files under the cache directory.
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
// Written as bytes, because a native string may lose a leading U+FEFF.
const BYTE_ORDER_MARK_BASE64 = '77u/';

function getPath(name) {
  return `${EXPORT_DIRECTORY}/${name}`;
}

/** @type {import('../services/csv/writeExport').ExportFiles} */
export const exportFiles = {
  async createFile(name) {
    // On Android, mkdir rejects if the directory exists.
    if (!(await FileSystem.exists(EXPORT_DIRECTORY))) {
      await FileSystem.mkdir(EXPORT_DIRECTORY);
    }
    await FileSystem.writeFile(getPath(name), BYTE_ORDER_MARK_BASE64, 'base64');
  },
  appendText: (name, text) => FileSystem.appendFile(getPath(name), text),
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
