import {WriteSource} from '../../database/createDatabase';
import {applyPullPage, hasPageChanges} from '../../queries/syncPull';
import {
  getSyncCursor,
  ROOT_TYPES,
  setSyncCursor,
} from '../../queries/syncState';
import {yieldToEventLoop} from './yieldToEventLoop';

function countRoots(page) {
  return ROOT_TYPES.flatMap(({collection}) => page[collection]).filter(
    ({refId}) => !refId,
  ).length;
}

/** @returns {Promise<boolean>} False if the page must be pulled again after the next push. */
async function storePage(database, page, cursor) {
  if (await database.read(hasPageChanges, page)) {
    return database.writeAs(WriteSource.SYNC, applyPullPage, page);
  }
  if (page.syncedAt !== cursor) {
    await database.writeAs(WriteSource.DEVICE, setSyncCursor, page.syncedAt);
  }
  return true;
}

/** @param {import('./runSync').Run} run */
export async function pullOnePage({api, database, credentials}) {
  const cursor = await database.read(getSyncCursor);
  await storePage(database, await api.pullRecords(credentials, cursor), cursor);
}

/**
 * Pulls up to the last page. The next page is fetched while the current one is stored.
 *
 * @param {import('./runSync').Run} run
 * @returns {Promise<string|null>} The last page's cursor, or null if a page was not stored.
 */
export async function pullChanges({api, database, credentials, onProgress}) {
  let cursor = await database.read(getSyncCursor);
  let page = await api.pullRecords(credentials, cursor);
  let completedCount = 0;
  while (page.hasMore) {
    const nextPage = api.pullRecords(credentials, page.syncedAt);
    // A rejection is handled where nextPage is awaited, after this page is stored.
    nextPage.catch(() => {});
    await yieldToEventLoop();
    if (!(await storePage(database, page, cursor))) {
      return null;
    }
    completedCount += countRoots(page);
    onProgress({direction: 'download', completedCount, totalCount: null});
    cursor = page.syncedAt;
    page = await nextPage;
  }
  return (await storePage(database, page, cursor)) ? page.syncedAt : null;
}
