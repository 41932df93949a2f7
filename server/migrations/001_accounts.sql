CREATE TYPE user_role AS ENUM ('member', 'moderator');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'removed', 'deleted');
CREATE TYPE verification_status AS ENUM ('none', 'pending', 'approved', 'rejected');
CREATE TYPE review_status AS ENUM ('pending', 'approved', 'rejected');
CREATE TYPE gender AS ENUM ('female', 'male', 'other');
CREATE TYPE purpose AS ENUM ('friends', 'dating', 'marriage');
CREATE TYPE prefecture AS ENUM (
  'hokkaido', 'aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima', 'ibaraki', 'tochigi',
  'gunma', 'saitama', 'chiba', 'tokyo', 'kanagawa', 'niigata', 'toyama', 'ishikawa', 'fukui',
  'yamanashi', 'nagano', 'gifu', 'shizuoka', 'aichi', 'mie', 'shiga', 'kyoto', 'osaka', 'hyogo',
  'nara', 'wakayama', 'tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi', 'tokushima',
  'kagawa', 'ehime', 'kochi', 'fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki',
  'kagoshima', 'okinawa'
);
CREATE TYPE identifier_kind AS ENUM ('email', 'phone');

CREATE SEQUENCE member_numbers AS integer;

-- A row exists from the first sign-in. Registration fills the member columns.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Keyed hash of the identifier that created the account.
  auth_id text NOT NULL,
  role user_role NOT NULL DEFAULT 'member',
  status user_status NOT NULL DEFAULT 'active',
  status_reason text,
  status_note text,
  status_changed_at timestamptz(3),
  suspended_until timestamptz(3),
  verification verification_status NOT NULL DEFAULT 'none',
  -- Registration order; a higher number is a newer member.
  member_number integer UNIQUE,
  nickname text CHECK (char_length(nickname) BETWEEN 2 AND 12),
  real_name_hidden boolean NOT NULL DEFAULT true CHECK (real_name_hidden),
  birth_date date,
  prefecture prefecture,
  gender gender,
  purpose purpose,
  registered_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT registration_is_complete CHECK (
    status = 'deleted'
    OR num_nulls(member_number, nickname, birth_date, prefecture, gender, purpose, registered_at) IN (0, 7)
  ),
  CONSTRAINT moderator_has_no_profile CHECK (role = 'member' OR registered_at IS NULL)
);

CREATE INDEX users_moderators ON users (id) WHERE role = 'moderator';
CREATE INDEX users_suspension_end ON users (suspended_until) WHERE status = 'suspended';

CREATE TABLE identifiers (
  value text PRIMARY KEY,
  kind identifier_kind NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  UNIQUE (user_id, kind)
);

CREATE TABLE consents (
  user_id uuid NOT NULL REFERENCES users,
  document text NOT NULL CHECK (document IN ('terms', 'privacy')),
  version text NOT NULL,
  accepted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, document, version)
);

CREATE TABLE preferences (
  user_id uuid PRIMARY KEY REFERENCES users,
  language text NOT NULL CHECK (language IN ('en', 'ja')),
  notifies_messages boolean NOT NULL DEFAULT true,
  notifies_relationships boolean NOT NULL DEFAULT true,
  notifies_community boolean NOT NULL DEFAULT true,
  notifies_reviews boolean NOT NULL DEFAULT true,
  shows_message_previews boolean NOT NULL DEFAULT false,
  sends_read_marks boolean NOT NULL DEFAULT true,
  sends_typing_indicator boolean NOT NULL DEFAULT true,
  is_paused boolean NOT NULL DEFAULT false,
  accepts_verified_requests_only boolean NOT NULL DEFAULT false
);

-- One row per identifier, so only the newest code is valid.
CREATE TABLE sign_in_codes (
  identifier_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  device_name text,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  window_ends_at timestamptz(3) NOT NULL
);

-- Holds events that exceed the NOTIFY payload limit, for @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
