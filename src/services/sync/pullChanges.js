import {WriteSource} from '../../database/createDatabase';
import {buildPageStatements, planPageWrite} from '../../queries/syncPull';
import {getSyncCursor, ROOT_TYPES} from '../../queries/syncState';
import {applyPulledUser, hasUserChanges} from '../../queries/syncUser';

/**
 * @typedef {object} FetchedPage
 * @property {import('../../queries/syncPull').Page} page
 * @property {string|null} cursor The cursor that it was requested with.
 * @property {number} rootCount
 * @property {import('../../database/connection').Statement[]} insertStatements
 */

function countRoots(page) {
  return ROOT_TYPES.flatMap(({collection}) => page[collection]).filter(
    ({refId}) => !refId,
  ).length;
}

/** @returns {Promise<FetchedPage>} */
async function fetchPage({api, credentials}, cursor) {
  const page = await api.pullRecords(credentials, cursor);
  return {
    page,
    cursor,
    rootCount: countRoots(page),
    insertStatements: buildPageStatements(page),
  };
}

/** @returns {Promise<boolean>} False if the page must be pulled again after the next push. */
async function storePage(
  database,
  {page, cursor, rootCount, insertStatements},
) {
  if (page.user && (await database.read(hasUserChanges, page.user))) {
    await database.writeAs(WriteSource.SYNC, applyPulledUser, page.user);
  }
  const hasRecords = rootCount > 0 || page.tombstones.length > 0;
  if (!hasRecords && page.syncedAt === cursor) {
    return true;
  }
  const source = hasRecords ? WriteSource.SYNC : WriteSource.DEVICE;
  return database.writeBatch(source, planPageWrite, page, insertStatements);
}

/** @param {import('./runSync').Run} run */
export async function pullOnePage(run) {
  const cursor = await run.database.read(getSyncCursor);
  await storePage(run.database, await fetchPage(run, cursor));
}

/** Fetches the page after `previousFetch`'s, once that has arrived. Resolves to null if there is none. */
function fetchNextPage(run, previousFetch) {
  const nextFetch = previousFetch.then(previous =>
    previous?.page.hasMore ? fetchPage(run, previous.page.syncedAt) : null,
  );
  // A rejection is handled where the fetch is awaited, after the pages before it are stored.
  nextFetch.catch(() => {});
  return nextFetch;
}

/**
 * Pulls up to the last page. The next two pages are fetched and encoded while SQLite stores one.
 *
 * @param {import('./runSync').Run} run
 * @returns {Promise<string|null>} The last page's cursor, or null if a page was not stored.
 */
export async function pullChanges(run) {
  const {database, onProgress} = run;
  let currentFetch = fetchPage(run, await database.read(getSyncCursor));
  let nextFetch = fetchNextPage(run, currentFetch);
  let completedCount = 0;
  while (true) {
    const fetched = await currentFetch;
    currentFetch = nextFetch;
    nextFetch = fetchNextPage(run, currentFetch);
    if (!(await storePage(database, fetched))) {
      return null;
    }
    if (!fetched.page.hasMore) {
      return fetched.page.syncedAt;
    }
    completedCount += fetched.rootCount;
    onProgress({direction: 'download', completedCount, totalCount: null});
  }
}
