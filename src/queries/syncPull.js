import {getSaleLocalTime} from '../domain/dates';
import {encodeList, JSON_LIST, selectRecords, storeRecords} from './records';
import {applyMovesToStock} from './stock';
import {refreshSalesSummaries} from './summaries';
import {isCurrencyChangePending, matchAccountCurrency} from './syncCurrency';
import {ROOT_TYPES, setSyncCursor} from './syncState';
import {SALE_LINES, SALES, STOCK_MOVES, USER_SETTINGS} from './tables';
import {getUserSettings} from './userSettings';

/** False if storing the page would change nothing but the cursor. */
export async function hasPageChanges(connection, page) {
  const collections = ROOT_TYPES.map(({collection}) => page[collection]);
  if ([page.tombstones, ...collections].some(records => records.length > 0)) {
    return true;
  }
  const settings = await getUserSettings(connection);
  return Object.entries(page.user ?? {}).some(
    ([field, value]) => settings[field] !== value,
  );
}

async function applyUser(connection, user) {
  await matchAccountCurrency(connection, user.currency);
  const settings = await getUserSettings(connection);
  if (user.updatedAt >= settings.updatedAt) {
    await storeRecords(connection, USER_SETTINGS, [
      {...settings, ...user, dirty: false},
    ]);
  }
}

/**
 * Stores the records and tombstones of one table that are at least as new as the local rows.
 *
 * @returns {Promise<{records: object[], tombstones: object[], replacedRows: object[]}>} Those that won.
 */
async function applyRoots(connection, table, pulledRecords, pulledTombstones) {
  const ids = [...pulledRecords, ...pulledTombstones].map(({id}) => id);
  if (ids.length === 0) {
    return {records: [], tombstones: [], replacedRows: []};
  }
  const rows = await selectRecords(
    connection,
    table,
    `WHERE id IN ${JSON_LIST}`,
    [encodeList(ids)],
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const isWinner = ({id, updatedAt}) =>
    updatedAt >= (rowsById.get(id)?.updatedAt ?? '');
  const records = pulledRecords.filter(isWinner);
  const tombstones = pulledTombstones.filter(isWinner);

  const deletedRows = tombstones
    .filter(({id}) => rowsById.has(id))
    .map(({id, updatedAt}) => ({
      ...rowsById.get(id),
      updatedAt,
      deletedAt: updatedAt,
    }));
  await storeRecords(
    connection,
    table,
    markClean([...records, ...deletedRows]),
  );
  const replacedRows = [...records, ...tombstones].flatMap(
    ({id}) => rowsById.get(id) ?? [],
  );
  return {records, tombstones, replacedRows};
}

/** Works in place, because copying each pulled record adds about 5% to a download. */
function markClean(records) {
  for (const record of records) {
    record.dirty = false;
  }
  return records;
}

/**
 * Replaces the lines and moves of the sales that won. A tombstone brings moves but no lines.
 *
 * @returns {Promise<{addedMoves: object[], removedMoves: object[]}>}
 */
async function replaceSaleChildren(connection, page, {records, tombstones}) {
  const saleIds = new Set(records.map(({id}) => id));
  await connection.query(
    `DELETE FROM sale_lines WHERE sale_id IN ${JSON_LIST}`,
    [encodeList(saleIds)],
  );
  const lines = page.saleLines.filter(({saleId}) => saleIds.has(saleId));
  await storeRecords(connection, SALE_LINES, lines);

  const refIds = new Set([...saleIds, ...tombstones.map(({id}) => id)]);
  const removedMoves = await connection.query(
    `DELETE FROM stock_moves WHERE ref_id IN ${JSON_LIST}
     RETURNING product_id, delta, created_at`,
    [encodeList(refIds)],
  );
  const addedMoves = page.stockMoves.filter(({refId}) => refIds.has(refId));
  await storeRecords(connection, STOCK_MOVES, markClean(addedMoves));
  return {addedMoves, removedMoves};
}

async function applyRecords(connection, page) {
  const winnersByTable = new Map();
  for (const {recordType, collection, table} of ROOT_TYPES) {
    const roots = page[collection].filter(({refId}) => !refId);
    const tombstones = page.tombstones.filter(
      tombstone => tombstone.recordType === recordType,
    );
    winnersByTable.set(
      table,
      await applyRoots(connection, table, roots, tombstones),
    );
  }
  const sales = winnersByTable.get(SALES);
  const rootMoves = winnersByTable.get(STOCK_MOVES);
  const {addedMoves, removedMoves} = await replaceSaleChildren(
    connection,
    page,
    sales,
  );
  await applyMovesToStock(
    connection,
    [...addedMoves, ...rootMoves.records],
    [...removedMoves, ...rootMoves.replacedRows],
  );
  await refreshSalesSummaries(connection, [
    ...sales.replacedRows.map(({day}) => day),
    ...sales.records.map(sale => getSaleLocalTime(sale).date),
  ]);
}

/**
 * Stores a pulled page together with its cursor.
 *
 * @param {import('../api/schema').components['schemas']['PullResponse']} page
 * @returns {Promise<boolean>} False, with nothing stored, if the page's amounts are in a currency
 *   that this phone has just replaced.
 */
export async function applyPullPage(connection, page) {
  if (page.user) {
    if (await isCurrencyChangePending(connection, page.user)) {
      return false;
    }
    await applyUser(connection, page.user);
  }
  await applyRecords(connection, page);
  await setSyncCursor(connection, page.syncedAt);
  return true;
}
