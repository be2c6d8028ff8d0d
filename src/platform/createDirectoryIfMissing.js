import {FileSystem} from 'react-native-file-access';

export async function createDirectoryIfMissing(path) {
  // On Android, mkdir rejects an existing directory.
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path);
  }
}
