import Papa from 'papaparse';
import {parseDecimal} from '../parseNumber';
import {detectColumns} from './columns';
import {ImportFileError} from './ImportFileError';
import {checkRowCount, MAX_ROW_COUNT} from './importLimits';

/**
 * @typedef {{rowNumber: number, cells: string[]}} Row `rowNumber` is the one a spreadsheet shows.
 * @typedef {{headers: string[], rows: Row[], delimiter: string}} Table `rows` has no empty row.
 *   The headers are blank if the file has none.
 */

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROW_COUNT = 30;
const CHUNK_LENGTH = 250_000;
const MAX_COLUMN_COUNT = 2_000;
// Excel workbooks (zip and OLE), PDF, HTML, XML, RTF and JSON.
// eslint-disable-next-line no-control-regex
const OTHER_FORMAT = /^(PK\x03|[^]{0,6}\x1a|%PDF|\s*(<[!?a-z]|\{|\[\s*[{"]))/i;
// Excel hides this line, so it has no row number.
const SEPARATOR_HINT = /^"?sep=.*\n/i;

function countFilledCells(cells) {
  return cells.filter(cell => cell.trim() !== '').length;
}

function hasNumber(cells) {
  const options = {fractionDigits: 4, decimalSeparator: '.'};
  return cells.some(cell => !parseDecimal(cell, options).error);
}

function countKnownHeaders(cells) {
  const columns = detectColumns(cells.slice(0, MAX_COLUMN_COUNT));
  return Object.values(columns).filter(indexes => indexes.length > 0).length;
}

/** The index of the first highest score. */
function findBestIndex(scores) {
  return scores.indexOf(Math.max(...scores));
}

/**
 * The header is the row with the most known names or, in another language, the widest row above
 * the first number. `index` is -1 if the file starts with data.
 */
function findHeader(cellRows) {
  const knownCounts = cellRows.map(countKnownHeaders);
  const knownIndex = findBestIndex(knownCounts);
  if (knownCounts[knownIndex] >= 2) {
    return {index: knownIndex, score: knownCounts[knownIndex] * SAMPLE_LENGTH};
  }
  const widths = cellRows.map(countFilledCells);
  const isData = (cells, index) => widths[index] >= 2 && hasNumber(cells);
  const dataIndex = cellRows.findIndex(isData);
  const textWidths = widths.slice(0, dataIndex < 0 ? 1 : dataIndex);
  const width = Math.max(0, ...textWidths);
  return width >= 2
    ? {index: textWidths.lastIndexOf(width), score: width + SAMPLE_ROW_COUNT}
    : {index: -1, score: cellRows.filter(isData).length};
}

// Papa's own guess looks for equal row lengths, which a title or decimal commas mislead.
function detectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse(sample, {delimiter, skipEmptyLines: 'greedy'});
    return findHeader(data.slice(0, SAMPLE_ROW_COUNT)).score;
  });
  // On a tie the comma comes last, because it also occurs in numbers.
  return DELIMITERS[scores.lastIndexOf(Math.max(...scores))];
}

function checkText(text) {
  if (OTHER_FORMAT.test(text)) {
    throw new ImportFileError('notCsv', 'text starts as another file format');
  }
  // A decoder turns invalid bytes into U+FFFD, and UTF-16 leaves NUL characters.
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new ImportFileError('notUtf8', 'text contains U+FFFD or NUL');
  }
}

function parseRows(text, delimiter, onProgress) {
  const rows = [];
  let rowNumber = 0;

  async function addChunk({data, errors, meta}) {
    if (errors.length > 0) {
      throw new ImportFileError('brokenQuotes', errors[0].message, {
        rowNumber: rowNumber + errors[0].row + 1,
      });
    }
    for (const cells of data) {
      rowNumber += 1;
      if (cells.some(cell => cell.trim() !== '')) {
        rows.push({rowNumber, cells});
      }
    }
    checkRowCount(rows.length, MAX_ROW_COUNT);
    await onProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        parser.pause();
        addChunk(results).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/**
 * Rejects with an ImportFileError if the text is not a table.
 *
 * @param {string} fileText
 * @param {(fraction: number) => Promise<void>|void} [onProgress] Awaited after each chunk.
 * @returns {Promise<Table>}
 */
export async function parseTable(fileText, onProgress = () => {}) {
  const text = fileText
    .replace(/^\ufeff+/, '')
    .replace(/\r\r\n|\r\n?/g, '\n')
    .replace(SEPARATOR_HINT, '');
  checkText(text);
  const delimiter = detectDelimiter(text);
  const allRows = await parseRows(text, delimiter, onProgress);
  const sample = allRows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells);
  const {index} = findHeader(sample);
  const rows = allRows.slice(index + 1);
  if (rows.length === 0) {
    throw new ImportFileError('empty', 'table has 0 data rows');
  }

  const widestCells = sample[findBestIndex(sample.map(cells => cells.length))];
  const headers = (sample[index] ?? widestCells.map(() => '')).map(header =>
    header.trim(),
  );
  if (headers.length < 2 || headers.length > MAX_COLUMN_COUNT) {
    throw new ImportFileError(
      'notCsv',
      `table has ${headers.length} columns; expected 2 to ${MAX_COLUMN_COUNT}`,
    );
  }
  return {headers, rows, delimiter};
}
