import {ImportFileError} from '../../domain/csv/ImportFileError';
import {checkFileSize} from '../../domain/csv/importLimits';
import {mapProducts} from '../../domain/csv/mapProducts';
import {parseTable} from '../../domain/csv/table';

/**
 * @typedef {object} PickedFile What `filePicker.pickFile()` resolves to, unless the user cancels.
 * @property {string} name
 * @property {number|null} byteCount Null if the file's provider does not say.
 * @property {() => Promise<string>} readText Decodes UTF-8. On invalid bytes it rejects, or
 *   returns U+FFFD in their place.
 */

function reportAndYield(onProgress) {
  return fraction => {
    onProgress?.(fraction);
    // Lets the progress render, and a waiting tap run.
    return new Promise(resolve => setTimeout(resolve, 0));
  };
}

/**
 * Rejects with an ImportFileError that says what is wrong with the file.
 *
 * @param {PickedFile} file
 * @returns {Promise<import('../../domain/csv/table').Table>}
 */
export async function readImportFile(file, onProgress) {
  checkFileSize(file.byteCount);
  const text = await file.readText().catch(cause => {
    throw new ImportFileError('unreadable', 'readText rejected', {cause});
  });
  // A file of unknown size has at least as many bytes as characters.
  checkFileSize(text.length);
  return parseTable(text, reportAndYield(onProgress));
}

/** As mapProducts, leaving time for rendering between batches. */
export function mapImportFile(table, options, onProgress) {
  return mapProducts(table, options, reportAndYield(onProgress));
}
