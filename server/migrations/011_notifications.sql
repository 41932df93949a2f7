CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  actor_id uuid REFERENCES users,
  target_id uuid,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX notifications_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;

CREATE TABLE devices (
  push_token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id uuid NOT NULL REFERENCES users,
  -- Ending the session, as sign-out does, stops the device's pushes.
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX devices_user ON devices (user_id);
