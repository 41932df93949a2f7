CREATE TABLE avatars (
  user_id uuid PRIMARY KEY REFERENCES users,
  body jsonb NOT NULL,
  equipped jsonb NOT NULL,
  image_hash text NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
