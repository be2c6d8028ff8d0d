import {runStatements} from '../database/connection';
import {getNextTimestamp} from '../domain/dates';
import {MAX_RESTOCK_QUANTITY} from '../domain/limits';
import {RuleError} from '../domain/RuleError';
import {encodeList, JSON_LIST, requireRecord, storeRecords} from './records';
import {PRODUCTS, STOCK_MOVES} from './tables';

// Stock is the latest count plus the moves after it. The second parameter limits the products to
// those counted at or after that timestamp; '' includes all of them.
const RECOMPUTE_STOCK = `
  INSERT OR REPLACE INTO product_stock (product_id, stock)
  SELECT product.value, coalesce(latest_count.counted_quantity, 0) + (
    SELECT coalesce(sum(delta), 0) FROM stock_moves
    WHERE product_id = product.value
      AND (created_at, id) > (coalesce(latest_count.created_at, ''), coalesce(latest_count.id, ''))
  )
  FROM json_each(?) AS product
  LEFT JOIN stock_moves AS latest_count ON latest_count.id = (
    SELECT id FROM stock_moves
    WHERE product_id = product.value AND counted_quantity IS NOT NULL
    ORDER BY created_at DESC, id DESC LIMIT 1
  )
  WHERE coalesce(latest_count.created_at, '') >= ?`;

// Without a WHERE clause, SQLite would parse ON as the start of a join condition.
const ADD_TO_STOCK = `
  INSERT INTO product_stock (product_id, stock) SELECT key, value FROM json_each(?) WHERE TRUE
  ON CONFLICT DO UPDATE SET stock = stock + excluded.stock`;

export async function refreshStock(connection, productIds) {
  await connection.query(RECOMPUTE_STOCK, [encodeList(productIds), '']);
}

/**
 * The statements that update stock after moves are stored or deleted, without reading older moves.
 * A product with a count among or after those moves is recomputed instead.
 *
 * @returns {import('../database/connection').Statement[]}
 */
export function buildStockStatements(addedMoves, removedMoves = []) {
  const deltas = {};
  for (const {productId, delta} of addedMoves) {
    deltas[productId] = (deltas[productId] ?? 0) + delta;
  }
  for (const {productId, delta} of removedMoves) {
    deltas[productId] = (deltas[productId] ?? 0) - delta;
  }
  const [earliestTimestamp = ''] = [...addedMoves, ...removedMoves]
    .map(move => move.createdAt)
    .sort();
  return [
    {sql: ADD_TO_STOCK, parameters: [JSON.stringify(deltas)]},
    {
      sql: RECOMPUTE_STOCK,
      parameters: [encodeList(Object.keys(deltas)), earliestTimestamp],
    },
  ];
}

/**
 * Stores moves after each product's latest one, even if the clock is behind, and updates stock.
 *
 * @param {Array<{productId: string, delta: number, reason: string, refId?: string,
 *   countedQuantity?: number}>} moves At most one per product.
 */
export async function appendStockMoves(connection, moves) {
  const productIds = moves.map(move => move.productId);
  const rows = await connection.query(
    `SELECT value AS product_id,
       (SELECT max(created_at) FROM stock_moves WHERE product_id = value) AS created_at
     FROM json_each(?)`,
    [encodeList(productIds)],
  );
  const latestTimestamps = new Map(
    rows.map(row => [row.productId, row.createdAt]),
  );
  const records = moves.map(move => {
    const timestamp = getNextTimestamp(
      connection.getTime(),
      latestTimestamps.get(move.productId),
    );
    return {
      id: connection.createId(),
      createdAt: timestamp,
      updatedAt: timestamp,
      // A sale's moves are pushed with the sale, which carries the flag.
      dirty: !move.refId,
      ...move,
    };
  });
  await storeRecords(connection, STOCK_MOVES, records);
  await runStatements(connection, buildStockStatements(records));
}

export async function restockProduct(connection, {productId, quantity}) {
  if (quantity < 1 || quantity > MAX_RESTOCK_QUANTITY) {
    throw new RuleError(
      'restockQuantity',
      `quantity is ${quantity}; expected 1 to ${MAX_RESTOCK_QUANTITY}`,
    );
  }
  await requireRecord(connection, PRODUCTS, productId);
  await appendStockMoves(connection, [
    {productId, delta: quantity, reason: 'restock'},
  ]);
}

/**
 * Sets the stock of each product to a counted quantity.
 *
 * @param {Array<{productId: string, countedQuantity: number}>} counts
 * @returns {Promise<Array<{productId: string, delta: number}>>} The differences from the old stock.
 */
export async function recordStockCounts(connection, counts) {
  const rows = await connection.query(
    `SELECT product_id, stock FROM product_stock WHERE product_id IN ${JSON_LIST}`,
    [encodeList(counts.map(count => count.productId))],
  );
  const stocks = new Map(rows.map(row => [row.productId, row.stock]));
  const moves = counts.map(({productId, countedQuantity}) => ({
    productId,
    countedQuantity,
    delta: countedQuantity - (stocks.get(productId) ?? 0),
    reason: 'adjust',
  }));
  await appendStockMoves(connection, moves);
  return moves;
}

/**
 * One page of a product's moves, newest first. `saleDeletedAt` is set for a deleted sale's moves.
 *
 * @param {{productId: string, after?: {createdAt: string, id: string}|null, limit: number}} page
 */
export function listStockMoves(connection, {productId, after, limit}) {
  return connection.query(
    `SELECT move.*, sales.deleted_at AS sale_deleted_at
     FROM stock_moves AS move LEFT JOIN sales ON sales.id = move.ref_id
     WHERE move.product_id = ? ${after ? 'AND (move.created_at, move.id) < (?, ?)' : ''}
     ORDER BY move.created_at DESC, move.id DESC LIMIT ?`,
    [productId, ...(after ? [after.createdAt, after.id] : []), limit],
  );
}
