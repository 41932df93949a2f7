CREATE TYPE photo_kind AS ENUM ('sub', 'face');

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- Chosen by the app, so that a retried upload stores one photo.
  client_id text,
  kind photo_kind NOT NULL,
  storage_path text NOT NULL,
  thumbnail_path text NOT NULL,
  review review_status NOT NULL DEFAULT 'pending',
  reason text CHECK ((reason IS NOT NULL) = (review = 'rejected')),
  note text,
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, client_id)
);

CREATE INDEX photos_queue ON photos (created_at, id) WHERE review = 'pending';
