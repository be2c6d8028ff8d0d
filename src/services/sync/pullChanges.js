import {WriteSource} from '../../database/createDatabase';
import {encodePage, planPageWrite} from '../../queries/syncPull';
import {getSyncCursor} from '../../queries/syncState';
import {applyPulledUser, hasUserChanges} from '../../queries/syncUser';

/**
 * @param {import('../../queries/syncPull').EncodedPage} encodedPage
 * @param {string|null} cursor The cursor that the page was requested with.
 * @returns {Promise<{commit: Promise<void>}|null>} Null if the page must be pulled again after the
 *   next push.
 */
async function startPageWrite(database, encodedPage, cursor) {
  const {page, rootCount} = encodedPage;
  if (page.user && (await database.read(hasUserChanges, page.user))) {
    await database.writeAs(WriteSource.SYNC, applyPulledUser, page.user);
  }
  const hasRecords = rootCount > 0 || page.tombstones.length > 0;
  if (!hasRecords && page.syncedAt === cursor) {
    return {commit: Promise.resolve()};
  }
  const source = hasRecords ? WriteSource.SYNC : WriteSource.DEVICE;
  return database.startBatch(source, planPageWrite, encodedPage);
}

/** @param {import('./runSync').Run} run */
export async function pullOnePage({api, credentials, database}) {
  const cursor = await database.read(getSyncCursor);
  const page = await api.pullRecords(credentials, cursor);
  const write = await startPageWrite(database, encodePage(page), cursor);
  await write?.commit;
}

/** For a promise that is awaited only after the pages before it are stored. */
function deferRejection(promise) {
  promise.catch(() => {});
  return promise;
}

/** Encodes the page that `request` brings, and requests the page after it if there is one. */
async function receivePage({api, credentials}, request) {
  const page = await request;
  const nextRequest = page.hasMore
    ? deferRejection(api.pullRecords(credentials, page.syncedAt))
    : null;
  return {encodedPage: encodePage(page), nextRequest};
}

/**
 * Pulls up to the last page. While SQLite stores one page, the next is encoded and the one after
 * that is fetched.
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
    const write = await startPageWrite(database, encodedPage, cursor);
    if (!write) {
      return null;
    }
    pendingPage = nextRequest && deferRejection(receivePage(run, nextRequest));
    await write.commit;
    cursor = encodedPage.page.syncedAt;
    if (!pendingPage) {
      return cursor;
    }
    completedCount += encodedPage.rootCount;
    onProgress({direction: 'download', completedCount, totalCount: null});
  }
}
