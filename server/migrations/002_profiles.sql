CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  intro text NOT NULL DEFAULT '' CHECK (char_length(intro) <= 500),
  tags text[] NOT NULL CHECK (cardinality(tags) BETWEEN 3 AND 15),
  detail jsonb NOT NULL DEFAULT '{}',
  updated_at timestamptz(3) NOT NULL
);
