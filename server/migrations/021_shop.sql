CREATE TYPE purchase_status AS ENUM ('pending', 'granted', 'failed');
CREATE TYPE store_name AS ENUM ('app_store', 'google_play');

CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES wallets,
  store store_name NOT NULL,
  store_transaction_id text NOT NULL,
  store_receipt text NOT NULL,
  pack_id text NOT NULL,
  points integer NOT NULL CHECK (points > 0),
  price_yen integer NOT NULL CHECK (price_yen > 0),
  status purchase_status NOT NULL DEFAULT 'pending',
  ledger_entry_id uuid UNIQUE REFERENCES ledger_entries,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (store, store_transaction_id),
  CONSTRAINT granted_purchase_has_entry CHECK ((status = 'granted') = (ledger_entry_id IS NOT NULL))
);

CREATE INDEX purchases_by_user ON purchases (user_id, updated_at);

CREATE TABLE spending_limits (
  user_id uuid PRIMARY KEY REFERENCES wallets,
  limit_yen integer CHECK (limit_yen >= 0)
);

-- The list price of the purchases that one device has started and that are not granted yet.
-- session_id is not a foreign key: a store can complete a payment after the sign-out.
CREATE TABLE spending_reservations (
  user_id uuid NOT NULL REFERENCES wallets,
  session_id uuid NOT NULL,
  reserved_yen bigint NOT NULL CHECK (reserved_yen >= 0),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, session_id)
);

CREATE TABLE draws (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES wallets,
  cost integer NOT NULL CHECK (cost > 0),
  item_ids uuid[] NOT NULL,
  pool_version text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX draws_by_user ON draws (user_id);

-- The result of each committed draw, recycle and exchange, for retries.
CREATE TABLE shop_operations (
  user_id uuid NOT NULL REFERENCES wallets,
  idempotency_key text NOT NULL,
  request jsonb NOT NULL,
  result jsonb NOT NULL,
  PRIMARY KEY (user_id, idempotency_key)
);
