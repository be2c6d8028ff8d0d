import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';

/** @returns {Promise<import('../services/csv/readImportFile').PickedFile|null>} Null if cancelled. */
async function pickFile() {
  try {
    // No type filter: Android's providers label CSV files in many ways, and would grey some out.
    const [{uri, name, size}] = await pick();
    return {
      name: name ?? '',
      byteCount: size ?? null,
      // `uri` is content:// on Android and a temporary copy on iOS; readFile takes both. For bytes
      // that are not UTF-8, Android returns U+FFFD and iOS rejects.
      readText: () => FileSystem.readFile(uri),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const filePicker = {pickFile};
