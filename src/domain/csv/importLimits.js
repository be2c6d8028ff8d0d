import {ImportFileError} from './ImportFileError';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_PRODUCT_COUNT = 10_000;
/** Leaves room for the rows of an export that are not products, such as extra images. */
export const MAX_ROW_COUNT = 10 * MAX_PRODUCT_COUNT;

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportFileError(
      'tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`,
    );
  }
}

export function checkRowCount(rowCount, limit) {
  if (rowCount > limit) {
    throw new ImportFileError(
      'tooManyProducts',
      `rowCount ${rowCount} exceeds ${limit}`,
    );
  }
}
