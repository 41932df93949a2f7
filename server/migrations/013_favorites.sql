CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users,
  member_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, member_id),
  CHECK (user_id <> member_id)
);

CREATE INDEX favorites_newest ON favorites (user_id, created_at, member_id);
CREATE INDEX favorites_member ON favorites (member_id);
