import {encodeList, JSON_LIST, selectRecords} from './records';
import {ROOT_TYPES} from './syncState';
import {SALE_LINES, SALES, STOCK_MOVES} from './tables';
import {getUserSettings} from './userSettings';

// Lines and moves per page. With every text field full, the body stays below the 8 MiB limit.
const MAX_SALE_CHILD_COUNT = 5000;

/** @typedef {{typeIndex: number, afterId: string}} PushPosition An index into ROOT_TYPES, and an id. */
export const FIRST_PUSH_POSITION = {typeIndex: 0, afterId: ''};

const DIRTY_RANGE = 'WHERE dirty AND id > ? ORDER BY id LIMIT ?';

/** Lowers `limit` to the number of dirty sales whose lines and moves fit in a page, at least 1. */
async function limitSaleCount(connection, afterId, limit) {
  const [overflow] = await connection.query(
    `SELECT sale_index FROM (
       SELECT row_number() OVER by_id - 1 AS sale_index, sum(
         (SELECT count(*) FROM sale_lines WHERE sale_id = page.id) +
         (SELECT count(*) FROM stock_moves WHERE ref_id = page.id)
       ) OVER by_id AS child_count
       FROM (SELECT id FROM sales INDEXED BY sales_dirty ${DIRTY_RANGE}) AS page
       WINDOW by_id AS (ORDER BY id)
     ) WHERE child_count > ? ORDER BY sale_index LIMIT 1`,
    [afterId, limit, MAX_SALE_CHILD_COUNT],
  );
  return overflow ? Math.max(overflow.saleIndex, 1) : limit;
}

function removeLocalFields({dirty, day, ...record}) {
  return record;
}

async function addSaleChildren(connection, page) {
  const saleIds = [encodeList(page.sales.map(sale => sale.id))];
  const saleLines = await selectRecords(
    connection,
    SALE_LINES,
    `WHERE sale_id IN ${JSON_LIST}`,
    saleIds,
  );
  const saleMoves = await selectRecords(
    connection,
    STOCK_MOVES,
    `WHERE ref_id IN ${JSON_LIST}`,
    saleIds,
  );
  const stockMoves = [...page.stockMoves, ...saleMoves.map(removeLocalFields)];
  return {...page, saleLines, stockMoves};
}

/**
 * Reads up to `maxRootCount` dirty root records after `position`, each sale with its lines and moves.
 *
 * @param {PushPosition} position
 * @returns {Promise<{page: object, rootCount: number, isUserDirty: boolean,
 *   nextPosition: PushPosition|null}>} `nextPosition` is null after the last record.
 */
export async function readPushPage(connection, position, maxRootCount) {
  const {id, dirty, ...user} = await getUserSettings(connection);
  const page = {user};
  let rootCount = 0;
  let nextPosition = null;
  for (const [typeIndex, {collection, table}] of ROOT_TYPES.entries()) {
    page[collection] = [];
    if (typeIndex < position.typeIndex || nextPosition) {
      continue;
    }
    const afterId = typeIndex === position.typeIndex ? position.afterId : '';
    let limit = maxRootCount - rootCount;
    if (table === SALES) {
      limit = await limitSaleCount(connection, afterId, limit);
    }
    const records = await selectRecords(
      connection,
      table,
      `INDEXED BY ${table.name}_dirty ${DIRTY_RANGE}`,
      [afterId, limit],
    );
    page[collection] = records.map(removeLocalFields);
    rootCount += records.length;
    if (records.length === limit) {
      nextPosition = {typeIndex, afterId: records[limit - 1].id};
    }
  }
  return {
    page: await addSaleChildren(connection, page),
    rootCount,
    isUserDirty: dirty,
    nextPosition,
  };
}

/** Clears `dirty` on the accepted records, except those edited since `page` was read. */
export async function markPageAccepted(connection, page, acceptedIds) {
  const acceptedIdSet = new Set(acceptedIds);
  for (const {collection, table} of ROOT_TYPES) {
    const versions = page[collection]
      .filter(({id}) => acceptedIdSet.has(id))
      .map(({id, updatedAt}) => [id, updatedAt]);
    if (versions.length > 0) {
      await connection.query(
        `UPDATE ${table.name} SET dirty = 0
         WHERE (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [JSON.stringify(versions)],
      );
    }
  }
  await connection.query(
    'UPDATE user_settings SET dirty = 0 WHERE dirty AND updated_at = ?',
    [page.user.updatedAt],
  );
}
