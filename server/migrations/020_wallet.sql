CREATE TYPE ledger_entry_kind AS ENUM (
  'welcome_bonus', 'daily_bonus', 'purchase', 'draw', 'recycle', 'exchange', 'adjustment'
);

-- Each balance equals the sum of its column in ledger_entries.
CREATE TABLE wallets (
  user_id uuid PRIMARY KEY REFERENCES users,
  paid_points integer NOT NULL DEFAULT 0 CHECK (paid_points >= 0),
  free_points integer NOT NULL DEFAULT 0 CHECK (free_points >= 0),
  points integer NOT NULL GENERATED ALWAYS AS (paid_points + free_points) STORED,
  recycle_tokens integer NOT NULL DEFAULT 0 CHECK (recycle_tokens >= 0),
  -- The calendar date in Asia/Tokyo.
  last_bonus_date date
);

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Assigned under the wallet's row lock, so it orders a member's entries exactly.
  entry_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES wallets,
  kind ledger_entry_kind NOT NULL,
  paid_points integer NOT NULL,
  free_points integer NOT NULL,
  recycle_tokens integer NOT NULL,
  item_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ledger_entries_by_user ON ledger_entries (user_id, entry_number);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER ledger_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
