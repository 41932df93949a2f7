-- Holds published text only. Text that awaits review is in text_revisions.
CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  intro text NOT NULL DEFAULT '' CHECK (char_length(intro) <= 500),
  tags text[] NOT NULL CHECK (cardinality(tags) BETWEEN 3 AND 15),
  detail jsonb NOT NULL DEFAULT '{}',
  -- Normalized in case, width and spacing. Choosing one of them again needs an approval before it shows.
  rejected_nicknames text[] NOT NULL DEFAULT '{}',
  updated_at timestamptz(3) NOT NULL
);

CREATE TYPE text_field AS ENUM ('nickname', 'intro', 'job', 'education');

-- The latest text of each field. An edit replaces the row under a new id, so a
-- decision cannot apply to text that the moderator did not see.
CREATE TABLE text_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  field text_field NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  is_flagged boolean NOT NULL,
  review review_status NOT NULL DEFAULT 'pending',
  reason text CHECK ((reason IS NOT NULL) = (review = 'rejected')),
  note text,
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, field)
);

CREATE INDEX text_revisions_queue ON text_revisions (created_at, id) WHERE review = 'pending';
