import {getSaleLocalTime} from '../domain/dates';
import {
  buildInsertStatements,
  encodeList,
  JSON_LIST,
  selectRecords,
} from './records';
import {buildStockStatements} from './stock';
import {buildSummaryStatements} from './summaries';
import {buildCursorStatement, ROOT_TYPES} from './syncState';
import {SALE_LINES, SALES, STOCK_MOVES} from './tables';

/**
 * @typedef {import('../api/schema').components['schemas']['PullResponse']} Page
 * @typedef {import('../database/connection').Statement} Statement
 *
 * @typedef {object} LocalRows What the phone already holds of a page's records.
 * @property {Map<import('./tables').Table, object[]>} rootsByTable
 * @property {object[]} saleMoves
 *
 * @typedef {object} Winners A table's pulled records and tombstones that are at least as new as
 *   its rows.
 * @property {object[]} records
 * @property {object[]} tombstones
 * @property {object[]} replacedRows The rows that they replace.
 * @property {object[]} deletedRows The next version of each row that a tombstone replaces.
 *
 * @typedef {object} EncodedPage
 * @property {Page} page
 * @property {number} rootCount
 * @property {Statement} checkStatement Selects the phone's currency, and whether it has LocalRows.
 * @property {Statement[]} insertStatements They apply if it has none.
 */

const NO_LOCAL_ROWS = {rootsByTable: new Map(), saleMoves: []};

function listIds(...recordLists) {
  return recordLists.flat().map(({id}) => id);
}

function selectRoots(page, {recordType, collection}) {
  return {
    records: page[collection].filter(({refId}) => !refId),
    tombstones: page.tombstones.filter(
      tombstone => tombstone.recordType === recordType,
    ),
  };
}

function countRoots(page) {
  return ROOT_TYPES.flatMap(rootType => selectRoots(page, rootType).records)
    .length;
}

/** The searches for LocalRows: each finds the rows of `table` whose `column` is in `idList`. */
function listLookups(page) {
  const lookups = [];
  for (const rootType of ROOT_TYPES) {
    const {records, tombstones} = selectRoots(page, rootType);
    const ids = listIds(records, tombstones);
    if (ids.length === 0) {
      continue;
    }
    const idList = encodeList(ids);
    lookups.push({table: rootType.table, column: 'id', idList, isRoot: true});
    // Even a sale without a row can have moves, from an earlier tombstone.
    if (rootType.table === SALES) {
      lookups.push({
        table: STOCK_MOVES,
        column: 'ref_id',
        idList,
        isRoot: false,
      });
    }
  }
  return lookups;
}

function buildCheckStatement(page) {
  const lookups = listLookups(page);
  // CROSS JOIN makes the id list the outer loop. With IN, SQLite would first index the list.
  const conditions = lookups.map(
    ({table, column}) => `EXISTS (
      SELECT 1 FROM json_each(?) CROSS JOIN ${table.name} ON ${table.name}.${column} = value
    )`,
  );
  return {
    sql: `SELECT currency, ${conditions.join(' OR ') || 'FALSE'} AS has_local_rows FROM user_settings`,
    parameters: lookups.map(({idList}) => idList),
  };
}

/** @returns {Promise<LocalRows>} */
async function readLocalRows(connection, page) {
  const localRows = {rootsByTable: new Map(), saleMoves: []};
  for (const {table, column, idList, isRoot} of listLookups(page)) {
    const clauses = `WHERE ${column} IN ${JSON_LIST}`;
    const rows = await selectRecords(connection, table, clauses, [idList]);
    if (isRoot) {
      localRows.rootsByTable.set(table, rows);
    } else {
      localRows.saleMoves = rows;
    }
  }
  return localRows;
}

/** @returns {Winners} */
function selectWinners(pulled, rows = []) {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const isWinner = ({id, updatedAt}) =>
    updatedAt >= (rowsById.get(id)?.updatedAt ?? '');
  const records = pulled.records.filter(isWinner);
  const tombstones = pulled.tombstones.filter(isWinner);
  const replacedRows = listIds(records, tombstones)
    .map(id => rowsById.get(id))
    .filter(Boolean);
  const deletedRows = tombstones
    .filter(({id}) => rowsById.has(id))
    .map(({id, updatedAt}) => ({
      ...rowsById.get(id),
      updatedAt,
      deletedAt: updatedAt,
    }));
  return {records, tombstones, replacedRows, deletedRows};
}

/** Works in place, because copying each pulled record adds about 5% to a download. */
function markClean(records) {
  for (const record of records) {
    record.dirty = false;
  }
  return records;
}

function buildDeleteStatements(table, column, values) {
  const sql = `DELETE FROM ${table.name} WHERE ${column} IN ${JSON_LIST}`;
  return values.length > 0 ? [{sql, parameters: [encodeList(values)]}] : [];
}

/** Replaces the lines of the sales that won. A tombstone leaves the lines as they are. */
function buildLineStatements(page, sales) {
  const saleIds = new Set(listIds(sales.records));
  const replacedIds = listIds(sales.replacedRows).filter(id => saleIds.has(id));
  const lines = page.saleLines.filter(({saleId}) => saleIds.has(saleId));
  return [
    ...buildDeleteStatements(SALE_LINES, 'sale_id', replacedIds),
    ...buildInsertStatements(SALE_LINES, lines),
  ];
}

/** Replaces the moves of the sales and sale tombstones that won, and updates stock. */
function buildMoveStatements(page, localMoves, sales, rootMoves) {
  const saleIds = new Set(listIds(sales.records, sales.tombstones));
  const removedMoves = localMoves.filter(({refId}) => saleIds.has(refId));
  const addedMoves = page.stockMoves.filter(({refId}) => saleIds.has(refId));
  const removedRefIds = removedMoves.map(({refId}) => refId);
  return [
    ...buildDeleteStatements(STOCK_MOVES, 'ref_id', removedRefIds),
    ...buildInsertStatements(STOCK_MOVES, markClean(addedMoves)),
    ...buildStockStatements(
      [...addedMoves, ...rootMoves.records],
      [...removedMoves, ...rootMoves.replacedRows],
    ),
  ];
}

/**
 * The statements that merge a page into the local rows, and store its cursor.
 *
 * @param {Page} page
 * @param {LocalRows} [localRows]
 * @returns {Statement[]}
 */
export function buildPageStatements(page, localRows = NO_LOCAL_ROWS) {
  const winnersByTable = new Map(
    ROOT_TYPES.map(rootType => [
      rootType.table,
      selectWinners(
        selectRoots(page, rootType),
        localRows.rootsByTable.get(rootType.table),
      ),
    ]),
  );
  const sales = winnersByTable.get(SALES);
  const rootMoves = winnersByTable.get(STOCK_MOVES);
  return [
    ...[...winnersByTable].flatMap(([table, {records, deletedRows}]) =>
      buildInsertStatements(table, markClean([...records, ...deletedRows])),
    ),
    ...buildLineStatements(page, sales),
    ...buildMoveStatements(page, localRows.saleMoves, sales, rootMoves),
    ...buildSummaryStatements([
      ...sales.replacedRows.map(({day}) => day),
      ...sales.records.map(sale => getSaleLocalTime(sale).date),
    ]),
    buildCursorStatement(page.syncedAt),
  ];
}

/**
 * Does the work on a page that needs no database, so that it can overlap the previous page's write.
 *
 * @param {Page} page
 * @returns {EncodedPage}
 */
export function encodePage(page) {
  return {
    page,
    rootCount: countRoots(page),
    checkStatement: buildCheckStatement(page),
    insertStatements: buildPageStatements(page),
  };
}

/**
 * Checks a page against the database, and returns the statements that store it.
 *
 * @param {EncodedPage} encodedPage
 * @returns {Promise<Statement[]>} None if the page's amounts are in a currency that this phone has
 *   just replaced.
 */
export async function planPageWrite(
  connection,
  {page, checkStatement, insertStatements},
) {
  const [{currency, hasLocalRows}] = await connection.query(
    checkStatement.sql,
    checkStatement.parameters,
  );
  if (page.user && page.user.currency !== currency) {
    return [];
  }
  return hasLocalRows
    ? buildPageStatements(page, await readLocalRows(connection, page))
    : insertStatements;
}
