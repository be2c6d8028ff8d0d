import {
  buildDeviceStateStatement,
  getDeviceState,
  setDeviceState,
} from './deviceState';
import {
  EVENTS,
  EXPENSES,
  PRODUCTS,
  SALES,
  STOCK_MOVES,
  USER_SETTINGS,
} from './tables';

const CURSOR_KEY = 'syncCursor';

/** The root record types, in push order. `collection` is the field of a push or pull page. */
export const ROOT_TYPES = [
  {recordType: 'product', collection: 'products', table: PRODUCTS},
  {recordType: 'event', collection: 'events', table: EVENTS},
  {recordType: 'sale', collection: 'sales', table: SALES},
  {recordType: 'expense', collection: 'expenses', table: EXPENSES},
  {recordType: 'stockMove', collection: 'stockMoves', table: STOCK_MOVES},
];

const TABLES_WITH_DIRTY_FLAG = [
  USER_SETTINGS,
  ...ROOT_TYPES.map(({table}) => table),
];

/** @returns {Promise<string|null>} The `syncedAt` of the last stored page. */
export function getSyncCursor(connection) {
  return getDeviceState(connection, CURSOR_KEY);
}

export function buildCursorStatement(cursor) {
  return buildDeviceStateStatement(CURSOR_KEY, cursor);
}

export function clearSyncCursor(connection) {
  return setDeviceState(connection, CURSOR_KEY, null);
}

/** The number of root records that the server has not accepted in their current version. */
export async function countDirtyRecords(connection) {
  const counts = TABLES_WITH_DIRTY_FLAG.map(
    ({name}) => `(SELECT count(*) FROM ${name} WHERE dirty)`,
  );
  const [{dirtyCount}] = await connection.query(
    `SELECT ${counts.join(' + ')} AS dirty_count`,
  );
  return dirtyCount;
}

export async function markAllRecordsDirty(connection) {
  for (const table of TABLES_WITH_DIRTY_FLAG) {
    const isRoot = table === STOCK_MOVES ? 'ref_id IS NULL' : 'TRUE';
    await connection.query(
      `UPDATE ${table.name} SET dirty = 1 WHERE NOT dirty AND ${isRoot}`,
    );
  }
}
