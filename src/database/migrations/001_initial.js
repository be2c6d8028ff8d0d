// Timestamps are RFC 3339 UTC strings with milliseconds, dates are YYYY-MM-DD, and amounts are
// integer minor units. Root records have no foreign keys, because sync can deliver a sale before
// its product or event.
export default [
  `CREATE TABLE device_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE user_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currency TEXT NOT NULL,
    card_fee_basis_points INTEGER NOT NULL,
    card_fee_fixed_minor INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    dirty INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE products (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    price_minor INTEGER NOT NULL CHECK (price_minor >= 0),
    unit_cost_minor INTEGER NOT NULL CHECK (unit_cost_minor >= 0),
    low_stock_at INTEGER NOT NULL CHECK (low_stock_at >= 0),
    category TEXT,
    active INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    track_stock INTEGER NOT NULL,
    icon_name TEXT,
    photo_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    dirty INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX products_dirty ON products (id) WHERE dirty',
  'CREATE INDEX products_deleted ON products (id) WHERE deleted_at IS NOT NULL',

  `CREATE TABLE events (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    date TEXT NOT NULL,
    end_date TEXT,
    location TEXT,
    status TEXT NOT NULL,
    notes TEXT,
    started_at TEXT,
    ended_at TEXT,
    opening_cash_minor INTEGER,
    paid_out_cash_minor INTEGER,
    counted_cash_minor INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    dirty INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX events_by_status ON events (status, date) WHERE deleted_at IS NULL',
  'CREATE INDEX events_dirty ON events (id) WHERE dirty',
  'CREATE INDEX events_deleted ON events (id) WHERE deleted_at IS NOT NULL',

  `CREATE TABLE sales (
    id TEXT PRIMARY KEY,
    event_id TEXT,
    sold_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    method TEXT NOT NULL,
    cash_minor INTEGER NOT NULL,
    card_minor INTEGER NOT NULL,
    discount_minor INTEGER NOT NULL,
    total_minor INTEGER NOT NULL CHECK (total_minor = cash_minor + card_minor),
    card_fee_minor INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    dirty INTEGER NOT NULL,
    day TEXT GENERATED ALWAYS AS (date(sold_at, utc_offset_minutes || ' minutes')) STORED
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX sales_by_day ON sales (day, sold_at) WHERE deleted_at IS NULL',
  'CREATE INDEX sales_by_event ON sales (event_id, day, sold_at) WHERE deleted_at IS NULL',
  'CREATE INDEX sales_dirty ON sales (id) WHERE dirty',

  `CREATE TABLE sale_lines (
    sale_id TEXT NOT NULL,
    line_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    product_id TEXT,
    description TEXT,
    qty INTEGER NOT NULL CHECK (qty >= 1),
    unit_price_minor INTEGER NOT NULL,
    unit_cost_minor INTEGER NOT NULL,
    PRIMARY KEY (sale_id, line_index)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    amount_minor INTEGER NOT NULL CHECK (amount_minor > 0),
    category TEXT NOT NULL,
    date TEXT NOT NULL,
    event_id TEXT,
    note TEXT,
    included_in_unit_cost INTEGER NOT NULL,
    photo_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    dirty INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX expenses_by_date ON expenses (date) WHERE deleted_at IS NULL',
  'CREATE INDEX expenses_by_event ON expenses (event_id) WHERE deleted_at IS NULL',
  `CREATE INDEX expenses_booth_fees ON expenses (event_id, date)
    WHERE category = 'booth_fee' AND deleted_at IS NULL`,
  'CREATE INDEX expenses_dirty ON expenses (id) WHERE dirty',

  `CREATE TABLE stock_moves (
    id TEXT PRIMARY KEY,
    product_id TEXT NOT NULL,
    delta INTEGER NOT NULL,
    reason TEXT NOT NULL,
    ref_id TEXT,
    counted_quantity INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    dirty INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX stock_moves_by_product ON stock_moves (product_id, created_at, id, delta)',
  `CREATE INDEX stock_moves_counts ON stock_moves (product_id, created_at, id, counted_quantity)
    WHERE counted_quantity IS NOT NULL`,
  'CREATE INDEX stock_moves_by_sale ON stock_moves (ref_id) WHERE ref_id IS NOT NULL',
  'CREATE INDEX stock_moves_dirty ON stock_moves (id) WHERE dirty',

  // One row for each photo file on this phone. dirty means that the account lacks the photo.
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    dirty INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX photos_dirty ON photos (id) WHERE dirty',
  `CREATE INDEX products_by_photo ON products (photo_id)
    WHERE photo_id IS NOT NULL AND deleted_at IS NULL`,
  `CREATE INDEX expenses_by_photo ON expenses (photo_id)
    WHERE photo_id IS NOT NULL AND deleted_at IS NULL`,
  `CREATE VIEW photo_references AS
    SELECT photo_id FROM products WHERE photo_id IS NOT NULL AND deleted_at IS NULL
    UNION ALL
    SELECT photo_id FROM expenses WHERE photo_id IS NOT NULL AND deleted_at IS NULL`,

  // Derived tables, recomputed inside each writing transaction.
  `CREATE TABLE product_stock (
    product_id TEXT PRIMARY KEY,
    stock INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE daily_sales (
    day TEXT NOT NULL,
    event_id TEXT,
    sale_count INTEGER NOT NULL,
    revenue_minor INTEGER NOT NULL,
    cash_minor INTEGER NOT NULL,
    card_minor INTEGER NOT NULL,
    card_fee_minor INTEGER NOT NULL,
    cost_minor INTEGER NOT NULL,
    first_sold_at TEXT NOT NULL,
    last_sold_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX daily_sales_by_day ON daily_sales (day)',
  'CREATE INDEX daily_sales_by_event ON daily_sales (event_id)',

  // event_id is '' for the daily log, because a primary key column cannot be NULL.
  // revenue_minor is before discounts.
  `CREATE TABLE daily_product_sales (
    day TEXT NOT NULL,
    event_id TEXT NOT NULL,
    product_id TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    revenue_minor INTEGER NOT NULL,
    cost_minor INTEGER NOT NULL,
    PRIMARY KEY (day, event_id, product_id)
  ) STRICT, WITHOUT ROWID`,

  // The expenses that count towards profit.
  `CREATE VIEW counted_expenses AS
    SELECT * FROM expenses WHERE deleted_at IS NULL AND NOT included_in_unit_cost`,
];
