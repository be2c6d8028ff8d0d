import {sumBy} from '../src/domain/money';

const SNAPSHOT_QUERIES = {
  settings: 'SELECT * FROM user_settings',
  products: 'SELECT * FROM products WHERE deleted_at IS NULL ORDER BY id',
  events: 'SELECT * FROM events WHERE deleted_at IS NULL ORDER BY id',
  sales: 'SELECT * FROM sales WHERE deleted_at IS NULL ORDER BY id',
  expenses: 'SELECT * FROM expenses WHERE deleted_at IS NULL ORDER BY id',
  lines: `SELECT sale_lines.* FROM sale_lines JOIN sales ON sales.id = sale_id
    WHERE deleted_at IS NULL ORDER BY sale_id, line_index`,
  moves: 'SELECT * FROM stock_moves ORDER BY created_at, id',
  stocks: `SELECT id, coalesce(stock, 0) AS stock FROM products LEFT JOIN product_stock ON product_id = id
    WHERE deleted_at IS NULL ORDER BY id`,
  days: `SELECT day, event_id, sale_count, revenue_minor FROM daily_sales ORDER BY day, event_id`,
};

// Each query lists the rows that break its rule.
const VIOLATION_QUERIES = {
  'a sale is valid': `SELECT id FROM sales WHERE deleted_at IS NULL AND (
    cash_minor + card_minor != total_minor OR total_minor + discount_minor IS NOT
      (SELECT sum(qty * unit_price_minor) FROM sale_lines WHERE sale_id = sales.id))`,
  "a sale's moves balance its lines": `SELECT sale_id, product_id FROM (
      SELECT ref_id AS sale_id, product_id, delta FROM stock_moves WHERE ref_id IS NOT NULL
      UNION ALL
      SELECT sale_id, product_id, qty FROM sale_lines JOIN sales ON sales.id = sale_id
      WHERE deleted_at IS NULL AND product_id IS NOT NULL
    ) GROUP BY sale_id, product_id HAVING sum(delta) != 0`,
  'at most one event is active': `SELECT id FROM events
    WHERE status = 'active' AND deleted_at IS NULL LIMIT -1 OFFSET 1`,
  'an event has at most one booth fee': `SELECT event_id FROM expenses
    WHERE category = 'booth_fee' AND event_id IS NOT NULL AND deleted_at IS NULL
    GROUP BY event_id HAVING count(*) > 1`,
  "a booth fee has its event's date": `SELECT expenses.id FROM expenses JOIN events ON events.id = event_id
    WHERE category = 'booth_fee' AND expenses.deleted_at IS NULL AND expenses.date != events.date`,
  'no sale refers to a deleted product': `SELECT sale_id FROM sale_lines
    JOIN sales ON sales.id = sale_id WHERE deleted_at IS NULL AND product_id IS NOT NULL
    AND product_id NOT IN (SELECT id FROM products WHERE deleted_at IS NULL)`,
  'no sale or expense refers to a deleted event': `SELECT id FROM (
      SELECT id, event_id, deleted_at FROM sales UNION ALL SELECT id, event_id, deleted_at FROM expenses
    ) WHERE deleted_at IS NULL AND event_id IS NOT NULL
    AND event_id NOT IN (SELECT id FROM events WHERE deleted_at IS NULL)`,
};

const DAYS_FROM_SALES = `SELECT day, event_id, count(*) AS sale_count, sum(total_minor) AS revenue_minor
  FROM sales WHERE deleted_at IS NULL GROUP BY day, event_id ORDER BY day, event_id`;

async function runQueries(connection, queries) {
  const results = {};
  for (const [name, sql] of Object.entries(queries)) {
    results[name] = await connection.query(sql);
  }
  return results;
}

function replayStock(moves, productId) {
  const productMoves = moves.filter(move => move.productId === productId);
  const countIndex = productMoves.findLastIndex(
    move => move.countedQuantity !== null,
  );
  const countedQuantity = productMoves[countIndex]?.countedQuantity ?? 0;
  return (
    countedQuantity +
    sumBy(productMoves.slice(countIndex + 1), move => move.delta)
  );
}

/**
 * Asserts that the databases hold the same records and stock, that every record rule holds, and
 * that the derived tables match the base tables.
 *
 * @returns {Promise<object[]>} The non-deleted sales in id order, for the caller to check against
 *   those it saved.
 */
export async function expectInvariants(databases) {
  const [database, ...otherDatabases] = databases;
  const snapshot = await database.read(runQueries, SNAPSHOT_QUERIES);
  for (const otherDatabase of otherDatabases) {
    expect(await otherDatabase.read(runQueries, SNAPSHOT_QUERIES)).toEqual(
      snapshot,
    );
  }
  const violations = Object.entries(
    await database.read(runQueries, VIOLATION_QUERIES),
  );
  expect(violations.filter(([, rows]) => rows.length > 0)).toEqual([]);
  expect(snapshot.stocks).toEqual(
    snapshot.products.map(({id}) => ({
      id,
      stock: replayStock(snapshot.moves, id),
    })),
  );
  expect(snapshot.days).toEqual(
    await database.read(connection => connection.query(DAYS_FROM_SALES)),
  );
  return snapshot.sales;
}
