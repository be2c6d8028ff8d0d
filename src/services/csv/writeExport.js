import {
  EXPORT_COLUMNS,
  getExportFileName,
} from '../../domain/csv/exportColumns';
import {createCsvFormatter} from '../../domain/csv/formatCsv';
import {splitIntoMonths} from '../../domain/dateRange';
import {formatCalendarDate} from '../../domain/dates';
import {RuleError} from '../../domain/RuleError';
import {
  listEventsForExport,
  listExpensesForExport,
  listSalesForExport,
} from '../../queries/exportRows';
import {listProducts} from '../../queries/products';
import {combineTotals, getRangeTotals} from '../../queries/totals';
import {getUserSettings} from '../../queries/userSettings';

/**
 * @typedef {object} ExportFiles The platform's directory of exported files.
 * @property {(name: string) => Promise<void>} createFile Starts a UTF-8 file with a byte order
 *   mark, without which Excel misreads accents.
 * @property {(name: string, text: string) => Promise<void>} appendText
 * @property {(names: string[]) => Promise<void>} shareFiles Also resolves if the user cancels.
 * @property {() => Promise<void>} deleteAll
 */

// Each page is one turn in the database's queue, so a sale waits for one page at most.
const SALES_PER_PAGE = 250;
const MAX_ATTEMPT_COUNT = 3;

async function writeSales({database, range, appendRows}, onSalesWritten) {
  let writtenCount = 0;
  let sales = [];
  do {
    sales = await database.read(listSalesForExport, range, {
      after: sales.at(-1),
      limit: SALES_PER_PAGE,
    });
    await appendRows('sales', sales);
    await appendRows(
      'saleLines',
      sales.flatMap(sale => sale.lines.map(line => ({sale, line}))),
    );
    writtenCount += sales.length;
    onSalesWritten(writtenCount);
  } while (sales.length === SALES_PER_PAGE);
}

/** Writes the summary and the expenses. */
async function writeMonths({database, range, appendRows}) {
  let rangeTotals = combineTotals([]);
  for (const monthRange of splitIntoMonths(range)) {
    const totals = await database.read(getRangeTotals, monthRange);
    rangeTotals = combineTotals([rangeTotals, totals]);
    const month = monthRange.startDate.slice(0, 7);
    await appendRows('summary', [{month, totals}]);
    await appendRows(
      'expenses',
      await database.read(listExpensesForExport, monthRange),
    );
  }
  await appendRows('summary', [{totals: rangeTotals}]);
}

async function writeFiles({database, exportFiles}, request, saleCount) {
  const {range, kinds, decimalSeparator, onProgress, signal} = request;
  const {currency} = await database.read(getUserSettings);
  const csv = createCsvFormatter({currency, decimalSeparator});
  const today = formatCalendarDate(database.getTime());
  const getName = kind => getExportFileName(kind, range, today);

  async function appendRows(kind, rows) {
    if (signal?.aborted) {
      throw new Error('signal was aborted during the export');
    }
    if (kinds.includes(kind) && rows.length > 0) {
      const text = csv.formatRows(EXPORT_COLUMNS[kind], rows);
      await exportFiles.appendText(getName(kind), text);
    }
  }

  await exportFiles.deleteAll();
  for (const kind of kinds) {
    await exportFiles.createFile(getName(kind));
    const header = csv.formatHeader(EXPORT_COLUMNS[kind]);
    await exportFiles.appendText(getName(kind), header);
  }
  const context = {database, range, appendRows};
  if (kinds.includes('sales') || kinds.includes('saleLines')) {
    await writeSales(context, writtenCount =>
      onProgress?.(writtenCount / (Math.max(saleCount, writtenCount) + 1)),
    );
  }
  await writeMonths(context);
  await appendRows('events', await database.read(listEventsForExport, range));
  await appendRows('products', await database.read(listProducts));
  return kinds.map(getName);
}

/** Writes the files again if the totals changed meanwhile, so that they agree with each other. */
async function writeConsistentFiles(services, request) {
  const readTotals = () =>
    services.database.read(getRangeTotals, request.range);
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const totals = await readTotals();
    const fileNames = await writeFiles(services, request, totals.saleCount);
    if (JSON.stringify(await readTotals()) === JSON.stringify(totals)) {
      return fileNames;
    }
  }
  throw new RuleError(
    'exportOutdated',
    `range totals changed during each of ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

/**
 * Replaces the previous export with one CSV file for each of `kinds`. A failed or aborted export
 * leaves no file.
 *
 * @param {{database: object, exportFiles: ExportFiles}} services
 * @param {{range: import('../../domain/dateRange').DateRange, kinds: string[],
 *   decimalSeparator: '.'|',', onProgress?: (fraction: number) => void, signal?: AbortSignal}} request
 * @returns {Promise<string[]>} The file names.
 */
export async function writeExport(services, request) {
  try {
    return await writeConsistentFiles(services, request);
  } catch (error) {
    await services.exportFiles.deleteAll();
    throw error;
  }
}
