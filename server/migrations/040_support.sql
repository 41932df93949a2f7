CREATE TYPE support_topic AS ENUM ('account', 'verification', 'purchase', 'safety', 'bug', 'appeal', 'other');

CREATE TABLE support_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  topic support_topic NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  answer text CHECK (char_length(answer) BETWEEN 1 AND 2000),
  answered_at timestamptz(3) CHECK ((answered_at IS NULL) = (answer IS NULL)),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX support_requests_user ON support_requests (user_id, created_at, id);
CREATE INDEX support_requests_queue ON support_requests (created_at, id) WHERE answer IS NULL;

CREATE TABLE warnings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  note text,
  acknowledged_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX warnings_user ON warnings (user_id, created_at, id);
