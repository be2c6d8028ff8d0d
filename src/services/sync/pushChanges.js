import {WriteSource} from '../../database/createDatabase';
import {
  FIRST_PUSH_POSITION,
  markPageAccepted,
  readPushPage,
} from '../../queries/syncPush';
import {countDirtyRecords, ROOT_TYPES} from '../../queries/syncState';

const MAX_PAGE_SIZE = 500;
// After a failure the pages start small and double, so that a signal that keeps dropping still
// completes some of them.
const RETRY_PAGE_SIZE = 25;

/**
 * @typedef {object} RejectedRecord
 * @property {string} id
 * @property {string} reason The server's explanation, for developers.
 * @property {'product'|'event'|'sale'|'expense'|'stockMove'} recordType
 * @property {object} record As it was pushed.
 */

function describeRejections(page, rejections) {
  const reasons = new Map(rejections.map(({id, reason}) => [id, reason]));
  return ROOT_TYPES.flatMap(({recordType, collection}) =>
    page[collection]
      .filter(({id}) => reasons.has(id))
      .map(record => ({
        id: record.id,
        reason: reasons.get(record.id),
        recordType,
        record,
      })),
  );
}

/**
 * Pushes each dirty record once. Two pages are in flight, so that the server parses one while it
 * stores the other. After a failure, each page has the connection to itself.
 *
 * @param {import('./runSync').Run} run
 * @returns {Promise<RejectedRecord[]>}
 */
export async function pushChanges({
  api,
  database,
  credentials,
  isRetry,
  onProgress,
}) {
  const totalCount = await database.read(countDirtyRecords);
  if (totalCount === 0) {
    return [];
  }
  let pageSize = isRetry ? RETRY_PAGE_SIZE : MAX_PAGE_SIZE;
  let batch = await database.read(readPushPage, FIRST_PUSH_POSITION, pageSize);
  const hasSeveralPages = batch.nextPosition !== null;
  const maxPendingCount = isRetry ? 1 : 2;
  const pendingPushes = [];
  const rejectedRecords = [];
  let completedCount = 0;

  function reportProgress() {
    if (hasSeveralPages) {
      onProgress({
        direction: 'upload',
        completedCount: Math.min(completedCount, totalCount),
        totalCount,
      });
    }
  }

  function startPush({page, rootCount}) {
    const request = api.pushRecords(credentials, page);
    // A rejection is handled in finishOldestPush.
    request.catch(() => {});
    pendingPushes.push({page, rootCount, request});
  }

  async function finishOldestPush() {
    const {page, rootCount, request} = pendingPushes.shift();
    const response = await request;
    await database.writeAs(
      WriteSource.DEVICE,
      markPageAccepted,
      page,
      response.acceptedIds,
    );
    rejectedRecords.push(...describeRejections(page, response.rejectedRecords));
    completedCount += rootCount;
    reportProgress();
  }

  reportProgress();
  if (batch.rootCount > 0 || batch.isUserDirty) {
    startPush(batch);
  }
  while (batch.nextPosition) {
    if (pendingPushes.length === maxPendingCount) {
      await finishOldestPush();
    }
    pageSize = Math.min(pageSize * 2, MAX_PAGE_SIZE);
    batch = await database.read(readPushPage, batch.nextPosition, pageSize);
    if (batch.rootCount > 0) {
      startPush(batch);
    }
  }
  while (pendingPushes.length > 0) {
    await finishOldestPush();
  }
  return rejectedRecords;
}
