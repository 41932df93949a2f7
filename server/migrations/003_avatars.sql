CREATE TYPE item_slot AS ENUM ('hair', 'top', 'bottom', 'set', 'shoes', 'hat', 'accessory');
CREATE TYPE item_rarity AS ENUM ('normal', 'rare', 'super_rare');
CREATE TYPE item_gender_fit AS ENUM ('feminine', 'masculine', 'unisex');

-- Synchronized from assets/avatar/items at every start.
CREATE TABLE items (
  id uuid PRIMARY KEY,
  slot item_slot NOT NULL,
  slug text NOT NULL,
  rarity item_rarity NOT NULL,
  gender_fit item_gender_fit NOT NULL,
  recycle_value integer NOT NULL CHECK (recycle_value >= 0),
  is_starter boolean NOT NULL
);

-- Starter items have no rows: every member owns them.
CREATE TABLE inventory (
  user_id uuid NOT NULL REFERENCES users,
  item_id uuid NOT NULL REFERENCES items,
  count integer NOT NULL CHECK (count > 0),
  acquired_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, item_id)
);

CREATE TABLE avatars (
  user_id uuid REFERENCES users,
  body jsonb NOT NULL,
  equipped jsonb NOT NULL,
  card_pose text NOT NULL DEFAULT 'relaxed',
  image_hash text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- Every member summary needs image_hash, and then does not read the wide row.
  PRIMARY KEY (user_id) INCLUDE (image_hash)
);

CREATE INDEX avatars_image_hash ON avatars (image_hash);

-- Replaced appearances, whose images cached lists may still request.
CREATE TABLE retired_appearances (
  image_hash text PRIMARY KEY,
  body jsonb NOT NULL,
  equipped jsonb NOT NULL,
  card_pose text NOT NULL,
  retired_at timestamptz(3) NOT NULL
);

CREATE TABLE saved_outfits (
  user_id uuid NOT NULL REFERENCES users,
  index smallint NOT NULL CHECK (index BETWEEN 0 AND 4),
  equipped jsonb NOT NULL,
  PRIMARY KEY (user_id, index)
);
