-- Text that the contact-detail filter flags starts as 'pending'; other text as 'approved'.
CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  board text NOT NULL,
  author uuid NOT NULL REFERENCES users,
  -- Chosen by the app, so that a retried request stores one row.
  client_id text,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  hidden boolean NOT NULL DEFAULT false,
  review review_status NOT NULL,
  reason text CHECK ((reason IS NOT NULL) = (review = 'rejected')),
  note text,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (author, client_id)
);

CREATE INDEX posts_latest ON posts (created_at, id);
CREATE INDEX posts_board ON posts (board, created_at, id);
CREATE INDEX posts_queue ON posts (created_at, id) WHERE review = 'pending';

CREATE TABLE replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author uuid NOT NULL REFERENCES users,
  client_id text,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  hidden boolean NOT NULL DEFAULT false,
  review review_status NOT NULL,
  reason text CHECK ((reason IS NOT NULL) = (review = 'rejected')),
  note text,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (author, client_id)
);

CREATE INDEX replies_post ON replies (post_id, created_at, id);
CREATE INDEX replies_queue ON replies (created_at, id) WHERE review = 'pending';

-- Pending, rejected and hidden text is visible to its author only.
CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
  SELECT posts.* FROM posts JOIN visible_members(viewer_id) visible ON visible.id = author
  WHERE (review = 'approved' AND NOT hidden) OR author = viewer_id
$$;

CREATE FUNCTION visible_replies(viewer_id uuid) RETURNS SETOF replies
LANGUAGE sql STABLE AS $$
  SELECT replies.* FROM replies
  -- LIMIT keeps this a lookup per row. As a plain join, the planner checks the
  -- author of every reply to a post before it takes the latest ones.
  CROSS JOIN LATERAL (SELECT FROM visible_members(viewer_id) WHERE id = author LIMIT 1) visible
  WHERE (review = 'approved' AND NOT hidden) OR author = viewer_id
$$;
