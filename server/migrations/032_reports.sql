CREATE TYPE report_target_kind AS ENUM ('profile', 'message', 'post', 'reply', 'photo');
CREATE TYPE report_reason AS ENUM (
  'suspected_minor', 'harassment', 'sexual_content', 'solicitation', 'impersonation', 'personal_information', 'other'
);
CREATE TYPE report_status AS ENUM ('open', 'actioned', 'dismissed');

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter uuid NOT NULL REFERENCES users,
  target_user uuid NOT NULL REFERENCES users,
  target_kind report_target_kind NOT NULL,
  -- No foreign key: the report outlives its target.
  target_ref uuid NOT NULL,
  reason report_reason NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 1000),
  snapshot jsonb NOT NULL,
  status report_status NOT NULL DEFAULT 'open',
  resolved_by uuid REFERENCES users,
  resolved_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (reporter <> target_user)
);

-- A repeated request files one report, unless it brings new evidence.
CREATE UNIQUE INDEX reports_open_duplicates ON reports (reporter, target_ref, reason, md5(note), md5(snapshot::text))
  WHERE status = 'open';
CREATE INDEX reports_queue ON reports ((reason = 'suspected_minor') DESC, created_at, id) WHERE status = 'open';
CREATE INDEX reports_target ON reports (target_user, created_at);
CREATE INDEX reports_reporter ON reports (reporter, created_at);
