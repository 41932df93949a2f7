-- The keyed hash of each identifier that an account gave up, by a change or a deletion.
CREATE TABLE released_identifiers (
  identifier_hash text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- 'infinity' once the account is both deleted and removed.
  reserved_until timestamptz(3) NOT NULL,
  PRIMARY KEY (identifier_hash, user_id)
);

CREATE INDEX released_identifiers_user ON released_identifiers (user_id);

CREATE INDEX notifications_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;

-- The retention job's range scans.
CREATE INDEX users_deletion_time ON users (status_changed_at) WHERE status = 'deleted';
CREATE INDEX users_unregistered ON users (created_at) WHERE status = 'active' AND registered_at IS NULL;
CREATE INDEX ended_connections_age ON ended_connections (ended_at);
