-- +goose Up

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  -- Not the user's id, so that a pending photo_prefix_deletions row identifies nobody.
  photo_prefix uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL,
  -- The synced `user` record. Null until the first push.
  currency text,
  card_fee_basis_points bigint,
  card_fee_fixed_minor bigint,
  updated_at timestamptz,
  -- The highest synced_at given to any of the user's records.
  synced_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

-- One row per address. A counter is treated as 0 once its expiry has passed.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea,
  code_expires_at timestamptz NOT NULL DEFAULT 'epoch',
  request_count integer NOT NULL DEFAULT 0,
  requests_expire_at timestamptz NOT NULL DEFAULT 'epoch',
  attempt_count integer NOT NULL DEFAULT 0,
  attempts_expire_at timestamptz NOT NULL DEFAULT 'epoch'
);

-- Records have no foreign keys to each other: a sale can arrive before its product or event.
--
-- Each synced_at index has a predicate that every row satisfies. It hides the index from queries
-- that do not filter on synced_at, so stale statistics cannot turn a lookup by id into a scan of
-- the whole account.

CREATE TABLE products (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  price_minor bigint NOT NULL,
  unit_cost_minor bigint NOT NULL,
  low_stock_at bigint NOT NULL,
  category text,
  active boolean NOT NULL,
  archived boolean NOT NULL,
  track_stock boolean NOT NULL,
  icon_name text,
  photo_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX products_synced_at ON products (user_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX products_deleted ON products (user_id, synced_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX products_photo_id ON products (user_id, photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  date date NOT NULL,
  end_date date,
  location text,
  status text NOT NULL,
  notes text,
  started_at timestamptz,
  ended_at timestamptz,
  opening_cash_minor bigint,
  paid_out_cash_minor bigint,
  counted_cash_minor bigint,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX events_synced_at ON events (user_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX events_deleted ON events (user_id, synced_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sales (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  event_id uuid,
  sold_at timestamptz NOT NULL,
  utc_offset_minutes bigint NOT NULL,
  method text NOT NULL,
  cash_minor bigint NOT NULL,
  card_minor bigint NOT NULL,
  discount_minor bigint NOT NULL,
  total_minor bigint NOT NULL,
  card_fee_minor bigint NOT NULL,
  -- Lines plus moves. A pull uses it to bound the size of a page.
  child_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX sales_synced_at ON sales (user_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX sales_deleted ON sales (user_id, synced_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sale_lines (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sale_id uuid NOT NULL,
  id uuid NOT NULL,
  line_index bigint NOT NULL,
  product_id uuid,
  description text,
  qty bigint NOT NULL,
  unit_price_minor bigint NOT NULL,
  unit_cost_minor bigint NOT NULL,
  PRIMARY KEY (user_id, sale_id, id)
);

-- `sale` and `sale_edit` moves. They outlive a purged sale and travel with its tombstone.
CREATE TABLE sale_stock_moves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sale_id uuid NOT NULL,
  id uuid NOT NULL,
  product_id uuid NOT NULL,
  delta bigint NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, sale_id, id)
);

-- `restock` and `adjust` moves, which are root records.
CREATE TABLE stock_moves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  product_id uuid NOT NULL,
  delta bigint NOT NULL,
  reason text NOT NULL,
  counted_quantity bigint,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX stock_moves_synced_at ON stock_moves (user_id, synced_at) WHERE synced_at IS NOT NULL;

CREATE TABLE expenses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  amount_minor bigint NOT NULL,
  category text NOT NULL,
  date date NOT NULL,
  event_id uuid,
  note text,
  included_in_unit_cost boolean NOT NULL,
  photo_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX expenses_synced_at ON expenses (user_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX expenses_deleted ON expenses (user_id, synced_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX expenses_photo_id ON expenses (user_id, photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  record_type text NOT NULL,
  child_count integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id, record_type)
);
CREATE INDEX tombstones_synced_at ON tombstones (user_id, synced_at) WHERE synced_at IS NOT NULL;

CREATE TABLE photos (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  byte_count integer NOT NULL,
  -- When the worker first found no record that refers to the photo.
  unreferenced_since timestamptz,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX photos_unreferenced_since ON photos (unreferenced_since)
  WHERE unreferenced_since IS NOT NULL;

CREATE VIEW photo_references AS
  SELECT user_id, photo_id FROM products WHERE photo_id IS NOT NULL AND deleted_at IS NULL
  UNION ALL
  SELECT user_id, photo_id FROM expenses WHERE photo_id IS NOT NULL AND deleted_at IS NULL;

-- Storage prefixes of deleted accounts that may still hold objects.
CREATE TABLE photo_prefix_deletions (
  photo_prefix uuid PRIMARY KEY,
  requested_at timestamptz NOT NULL
);

-- +goose Down

DROP VIEW photo_references;
DROP TABLE photo_prefix_deletions, photos, tombstones, expenses, stock_moves, sale_stock_moves,
  sale_lines, sales, events, products, sign_in_codes, sessions, users;
