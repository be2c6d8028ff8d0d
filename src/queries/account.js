import {getDeviceState, setDeviceState} from './deviceState';
import {countPendingPhotos, markAllPhotosDirty} from './photos';
import {refreshStock} from './stock';
import {discardCurrencyChange, matchAccountCurrency} from './syncCurrency';
import {
  clearSyncCursor,
  countDirtyRecords,
  markAllRecordsDirty,
} from './syncState';
import {initializeUserSettings} from './userSettings';

const OWNER_KEY = 'owner';
const WELCOME_KEY = 'hasPassedWelcome';
const CODE_LOCK_KEY = 'codeLock';

/** An erase would discard more unsynced changes than the vendor agreed to. */
export class UnsyncedChangesError extends Error {
  constructor(unsyncedCount, confirmedCount) {
    super(
      `unsyncedCount ${unsyncedCount} exceeds confirmedCount ${confirmedCount}`,
    );
    this.name = 'UnsyncedChangesError';
    this.unsyncedCount = unsyncedCount;
  }
}

/** @returns {Promise<{userId: string, email: string}|null>} The account that the records belong to. */
export function getOwner(connection) {
  return getDeviceState(connection, OWNER_KEY);
}

export async function getStoredAccountState(connection) {
  return {
    email: (await getOwner(connection))?.email ?? null,
    hasPassedWelcome: Boolean(await getDeviceState(connection, WELCOME_KEY)),
    codeLock: await getDeviceState(connection, CODE_LOCK_KEY),
  };
}

export function markWelcomePassed(connection) {
  return setDeviceState(connection, WELCOME_KEY, true);
}

/** @param {{email: string, lockedUntil: number}|null} codeLock */
export function setCodeLock(connection, codeLock) {
  return setDeviceState(connection, CODE_LOCK_KEY, codeLock);
}

/** The number of changes that the owner's account lacks. 0 without an owner. */
export async function countUnsyncedChanges(connection) {
  if (!(await getOwner(connection))) {
    return 0;
  }
  const recordCount = await countDirtyRecords(connection);
  return recordCount + (await countPendingPhotos(connection));
}

// These came with tombstones. A push cannot carry them, so the account might never get them.
async function removeMovesWithoutSale(connection) {
  const moves = await connection.query(
    `DELETE FROM stock_moves
     WHERE ref_id IS NOT NULL AND NOT EXISTS (SELECT 1 FROM sales WHERE sales.id = ref_id)
     RETURNING product_id`,
  );
  await refreshStock(
    connection,
    moves.map(({productId}) => productId),
  );
}

/**
 * Gives the phone's records to an account, so that the next run pushes and pulls everything.
 * Throws a CurrencyMismatchError if the phone has a sale in another currency.
 *
 * @param {{userId: string, email: string, currency: string|null}} account
 */
export async function assignOwner(connection, {userId, email, currency}) {
  if (currency) {
    await matchAccountCurrency(connection, currency);
  }
  await discardCurrencyChange(connection);
  await setDeviceState(connection, OWNER_KEY, {userId, email});
  await markWelcomePassed(connection);
  await clearSyncCursor(connection);
  await removeMovesWithoutSale(connection);
  await markAllRecordsDirty(connection);
  await markAllPhotosDirty(connection);
}

export function removeOwner(connection) {
  return setDeviceState(connection, OWNER_KEY, null);
}

/**
 * Empties every table. The count is checked in the same transaction, so a sale that was saved
 * after the vendor confirmed is not erased: an UnsyncedChangesError is thrown instead.
 */
export async function eraseAllTables(
  connection,
  {confirmedCount, defaultCurrency},
) {
  const unsyncedCount = await countUnsyncedChanges(connection);
  if (unsyncedCount > confirmedCount) {
    throw new UnsyncedChangesError(unsyncedCount, confirmedCount);
  }
  const tables = await connection.query(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  for (const {name} of tables) {
    await connection.query(`DELETE FROM ${name}`);
  }
  await initializeUserSettings(connection, defaultCurrency);
}

/** Removes deleted rows from the database file and its log. Cannot run in a transaction. */
export async function compactDatabase(connection) {
  await connection.query('VACUUM');
  await connection.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
