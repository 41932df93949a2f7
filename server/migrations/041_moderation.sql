-- Everything that waits for a moderator. Each branch reads a partial index.
CREATE VIEW queue_items (queue, kind, id, member_id, is_urgent, queued_at, content) AS
  SELECT 'verifications', 'verification', verifications.id, user_id, false, queued_at,
    (SELECT jsonb_build_object('birth_date', birth_date) FROM users WHERE users.id = user_id)
  FROM verifications
  WHERE verifications.status = 'pending'
UNION ALL
  SELECT 'photos', 'photo', id, user_id, false, created_at, jsonb_build_object('photo_kind', kind)
  FROM photos WHERE review = 'pending'
UNION ALL
  SELECT 'texts', 'profile_text', id, user_id, false, created_at,
    jsonb_build_object('field', field, 'text', text, 'is_flagged', is_flagged)
  FROM text_revisions WHERE review = 'pending'
UNION ALL
  SELECT 'texts', 'post', id, author, false, created_at, jsonb_build_object('text', body)
  FROM posts WHERE review = 'pending'
UNION ALL
  SELECT 'texts', 'reply', id, author, false, created_at, jsonb_build_object('text', body)
  FROM replies WHERE review = 'pending'
UNION ALL
  SELECT 'reports', 'report', id, target_user, reason = 'suspected_minor', created_at,
    jsonb_build_object('target_kind', target_kind, 'reason', reason, 'text', note)
  FROM reports WHERE status = 'open'
UNION ALL
  SELECT 'support', 'support_request', id, user_id, false, created_at,
    jsonb_build_object('topic', topic, 'text', body)
  FROM support_requests WHERE answer IS NULL;

-- A claim keeps an item out of the other moderators' queues.
CREATE TABLE queue_claims (
  item_id uuid PRIMARY KEY,
  moderator_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);

-- One row per urgent item, and one for all overdue items, while its alert is recent.
CREATE TABLE queue_alerts (
  key text PRIMARY KEY,
  sent_at timestamptz(3) NOT NULL
);

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  -- Null when a scheduled job acted.
  moderator_id uuid REFERENCES users,
  member_id uuid NOT NULL REFERENCES users,
  -- No foreign key: the log outlives the item.
  item_id uuid,
  reason text,
  note text,
  suspended_until timestamptz(3),
  -- Chosen by the app, so that a retried account action or case note is applied once.
  client_id text,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX audit_log_member ON audit_log (member_id, id);

CREATE FUNCTION refuse_audit_log_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_log is append-only: % is refused', TG_OP;
END
$$;

CREATE TRIGGER audit_log_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_log_change();

-- A cleared row stays, so that only a later event puts the member back on the list.
CREATE TABLE watch_list (
  user_id uuid PRIMARY KEY REFERENCES users,
  signals text[] NOT NULL,
  added_at timestamptz(3) NOT NULL,
  cleared_at timestamptz(3)
);

CREATE INDEX watch_list_order ON watch_list (added_at, user_id) WHERE cleared_at IS NULL;

-- One row per request that the contact-detail filter refused. The text is not stored.
CREATE TABLE filter_hits (
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX users_nickname ON users ((lower(nickname) COLLATE "C"), id);

-- The watch-list signals read the recent rows of these tables.
CREATE INDEX messages_sent_at ON messages USING brin (sent_at) WITH (autosummarize = on);
CREATE INDEX relationships_requested_at ON relationships (requested_at);
CREATE INDEX blocks_created_at ON blocks (created_at);
CREATE INDEX reports_created_at ON reports (created_at);
