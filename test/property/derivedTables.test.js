import {listProducts} from '../../src/queries/products';
import {assertAfterEveryAction} from './assertAfterEveryAction';

function selectRows(database, sql) {
  return database.read(connection => connection.query(sql));
}

test('stock equals the running total of all actions', () =>
  assertAfterEveryAction(async ({database, stocks}) => {
    const products = await database.read(listProducts);
    expect(products.map(product => product.stock)).toEqual(stocks);
  }));

test('stock equals the sum of the stock moves', () =>
  assertAfterEveryAction(async ({database}) => {
    expect(
      await selectRows(
        database,
        'SELECT * FROM product_stock ORDER BY product_id',
      ),
    ).toEqual(
      await selectRows(
        database,
        'SELECT product_id, sum(delta) AS stock FROM stock_moves GROUP BY 1 ORDER BY 1',
      ),
    );
  }));

test('daily_sales equals an aggregate of the sales', () =>
  assertAfterEveryAction(async ({database}) => {
    expect(
      await selectRows(
        database,
        'SELECT * FROM daily_sales ORDER BY day, event_id',
      ),
    ).toEqual(
      await selectRows(
        database,
        `SELECT day, event_id, count(*) AS sale_count,
           sum(subtotal_minor - discount_minor) AS revenue_minor, sum(cash_minor) AS cash_minor,
           sum(card_minor) AS card_minor, sum(card_fee_minor) AS card_fee_minor,
           sum(cost_minor) AS cost_minor, min(sold_at) AS first_sold_at, max(sold_at) AS last_sold_at
         FROM sales JOIN (
           SELECT sale_id, sum(qty * unit_price_minor) AS subtotal_minor,
             sum(qty * unit_cost_minor) AS cost_minor
           FROM sale_lines GROUP BY sale_id
         ) ON sale_id = id
         WHERE deleted_at IS NULL GROUP BY 1, 2 ORDER BY 1, 2`,
      ),
    );
  }));

test('daily_product_sales equals an aggregate of the sale lines', () =>
  assertAfterEveryAction(async ({database}) => {
    expect(
      await selectRows(
        database,
        'SELECT * FROM daily_product_sales ORDER BY day, event_id, product_id',
      ),
    ).toEqual(
      await selectRows(
        database,
        `SELECT day, coalesce(event_id, '') AS event_id, product_id, sum(qty) AS quantity,
           sum(qty * unit_price_minor) AS revenue_minor, sum(qty * unit_cost_minor) AS cost_minor
         FROM sale_lines JOIN sales ON sales.id = sale_id
         WHERE deleted_at IS NULL AND product_id IS NOT NULL GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
      ),
    );
  }));
