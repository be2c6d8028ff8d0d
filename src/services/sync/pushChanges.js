import {WriteSource} from '../../database/createDatabase';
import {
  FIRST_PUSH_POSITION,
  markPageAccepted,
  readPushPage,
} from '../../queries/syncPush';
import {countDirtyRecords, ROOT_TYPES} from '../../queries/syncState';
import {yieldToEventLoop} from './yieldToEventLoop';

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

async function readNextBatch(database, {nextPosition}, pageSize) {
  if (!nextPosition) {
    return null;
  }
  await yieldToEventLoop();
  return database.read(readPushPage, nextPosition, pageSize);
}

/**
 * Pushes each dirty record once. The next page is read while the current one is in flight.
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
  const rejectedRecords = [];
  let completedCount = 0;
  let pageSize = isRetry ? RETRY_PAGE_SIZE : MAX_PAGE_SIZE;
  let batch = await database.read(readPushPage, FIRST_PUSH_POSITION, pageSize);
  while (batch?.rootCount > 0 || (batch?.isUserDirty && completedCount === 0)) {
    if (batch.nextPosition || completedCount > 0) {
      onProgress({
        direction: 'upload',
        completedCount: Math.min(completedCount, totalCount),
        totalCount,
      });
    }
    pageSize = Math.min(pageSize * 2, MAX_PAGE_SIZE);
    const [response, nextBatch] = await Promise.all([
      api.pushRecords(credentials, batch.page),
      readNextBatch(database, batch, pageSize),
    ]);
    await database.writeAs(
      WriteSource.DEVICE,
      markPageAccepted,
      batch.page,
      response.acceptedIds,
    );
    rejectedRecords.push(
      ...describeRejections(batch.page, response.rejectedRecords),
    );
    completedCount += batch.rootCount;
    batch = nextBatch;
  }
  return rejectedRecords;
}
