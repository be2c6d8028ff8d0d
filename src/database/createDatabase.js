import {v7 as createUuidV7} from 'uuid';
import {createConnection, runTransaction} from './connection';
import {applyMigrations} from './migrate';
import {MIGRATIONS} from './migrations';

/** What a committed transaction changed. */
export const WriteSource = {
  /** A user action. Screens reload, and the change needs a sync. */
  USER: 'user',
  /** Records or sync state written by the sync service. Screens reload. */
  SYNC: 'sync',
  /** State that no screen reads through a query, such as the cart. */
  DEVICE: 'device',
};

/**
 * One SQLite connection behind a FIFO queue. `read` and the write functions call
 * `query(connection, ...args)` with exclusive use of the connection, so `query` must not call
 * them again.
 *
 * @param {() => Promise<import('./connection').Driver>} openDriver
 * @param {{getTime?: () => number, createId?: () => string}} [options]
 */
export function createDatabase(
  openDriver,
  {getTime = () => Date.now(), createId = () => createUuidV7()} = {},
) {
  const listeners = new Set();
  let queueTail = Promise.resolve();
  let driver = null;
  let connection = null;

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  // A failed attempt leaves the file untouched, and the next task tries again.
  async function getConnection() {
    if (!connection) {
      driver ??= await openDriver();
      const candidate = createConnection(driver, {getTime, createId});
      await candidate.query('PRAGMA journal_mode = WAL');
      await candidate.query('PRAGMA synchronous = FULL');
      // Android gives SQLite no writable temporary directory for a large sort or statement journal.
      await candidate.query('PRAGMA temp_store = MEMORY');
      // 16 MB. The phone's default of 2 MB is less than one pulled page changes.
      await candidate.query('PRAGMA cache_size = -16000');
      await applyMigrations(candidate, MIGRATIONS);
      connection = candidate;
    }
    return connection;
  }

  function read(query, ...args) {
    return enqueueTask(async () => query(await getConnection(), ...args));
  }

  function notifyListeners(source) {
    listeners.forEach(listener => listener(source));
  }

  async function writeAs(source, query, ...args) {
    const result = await read(openConnection =>
      runTransaction(openConnection, () => query(openConnection, ...args)),
    );
    notifyListeners(source);
    return result;
  }

  function write(query, ...args) {
    return writeAs(WriteSource.USER, query, ...args);
  }

  async function commitBatch(source, statements) {
    await driver.executeBatch(statements);
    notifyListeners(source);
  }

  /**
   * Hands the statements that `query` returns to the driver as one transaction, and resolves while
   * they run, so that the caller can work meanwhile. `query` must only read. Later queries wait for
   * `commit`, and the caller must await it too, because nothing else reports its failure.
   *
   * @returns {Promise<{commit: Promise<void>}|null>} Null if `query` returned no statement.
   */
  function startBatch(source, query, ...args) {
    const pendingBatch = read(async openConnection => {
      const statements = await query(openConnection, ...args);
      return statements.length > 0
        ? {commit: commitBatch(source, statements)}
        : null;
    });
    // Enqueued in the same tick, so that no other task can run between the query and the commit.
    enqueueTask(async () => (await pendingBatch)?.commit);
    return pendingBatch;
  }

  /** Calls `listener(source)` after each commit, until the returned function is called. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {read, write, writeAs, startBatch, subscribe, getTime};
}

/** @typedef {ReturnType<typeof createDatabase>} Database */
