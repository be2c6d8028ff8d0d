import {WriteSource} from '../../database/createDatabase';
import {encodePage, planPageWrite} from '../../queries/syncPull';
import {getSyncCursor} from '../../queries/syncState';
import {applyPulledUser, hasUserChanges} from '../../queries/syncUser';
import {yieldToEventLoop} from './yieldToEventLoop';

/**
 * @param {import('../../queries/syncPull').EncodedPage} encodedPage
 * @param {string|null} cursor The cursor that the page was requested with.
 * @param {() => void} [onPlanned] Called just before SQLite gets the page's statements.
 * @returns {Promise<boolean>} False if the page must be pulled again after the next push.
 */
async function storePage(database, encodedPage, cursor, onPlanned) {
  const {page, rootCount} = encodedPage;
  if (page.user && (await database.read(hasUserChanges, page.user))) {
    await database.writeAs(WriteSource.SYNC, applyPulledUser, page.user);
  }
  const hasRecords = rootCount > 0 || page.tombstones.length > 0;
  if (!hasRecords && page.syncedAt === cursor) {
    return true;
  }
  const source = hasRecords ? WriteSource.SYNC : WriteSource.DEVICE;
  return database.writeBatch(source, async connection => {
    const statements = await planPageWrite(connection, encodedPage);
    onPlanned?.();
    return statements;
  });
}

/** @param {import('./runSync').Run} run */
export async function pullOnePage({api, credentials, database}) {
  const cursor = await database.read(getSyncCursor);
  const page = await api.pullRecords(credentials, cursor);
  await storePage(database, encodePage(page), cursor);
}

/** For a promise that is awaited only after the pages before it are stored. */
function deferRejection(promise) {
  promise.catch(() => {});
  return promise;
}

/** Awaits the page of `request`, requests the next page if there is one, and encodes the first. */
async function receivePage({api, credentials}, request) {
  const page = await request;
  let nextRequest = null;
  if (page.hasMore) {
    nextRequest = deferRejection(api.pullRecords(credentials, page.syncedAt));
    await yieldToEventLoop();
  }
  return {encodedPage: encodePage(page), nextRequest};
}

/**
 * Pulls up to the last page. While SQLite stores one page, the next is encoded and the one after
 * that is fetched. That work starts only once SQLite is busy, so that it never delays a write.
 *
 * @param {import('./runSync').Run} run
 * @returns {Promise<string|null>} The last page's cursor, or null if a page was not stored.
 */
export async function pullChanges(run) {
  const {api, credentials, database, onProgress} = run;
  let cursor = await database.read(getSyncCursor);
  let pendingPage = receivePage(run, api.pullRecords(credentials, cursor));
  let completedCount = 0;
  while (true) {
    const {encodedPage, nextRequest} = await pendingPage;
    const isStored = await storePage(database, encodedPage, cursor, () => {
      if (nextRequest) {
        pendingPage = deferRejection(
          yieldToEventLoop().then(() => receivePage(run, nextRequest)),
        );
      }
    });
    if (!isStored) {
      return null;
    }
    cursor = encodedPage.page.syncedAt;
    if (!nextRequest) {
      return cursor;
    }
    completedCount += encodedPage.rootCount;
    onProgress({direction: 'download', completedCount, totalCount: null});
  }
}
