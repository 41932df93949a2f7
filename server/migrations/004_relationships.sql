CREATE TYPE relationship_stage AS ENUM ('requested', 'friend', 'special', 'couple', 'ended');

CREATE TABLE relationships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  stage relationship_stage NOT NULL,
  requested_by uuid NOT NULL REFERENCES users,
  pending_upgrade relationship_stage,
  proposed_by uuid REFERENCES users,
  updated_at timestamptz(3) NOT NULL,
  CHECK (user_a < user_b)
);

CREATE UNIQUE INDEX relationships_live_pair ON relationships (user_a, user_b) WHERE stage <> 'ended';

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  relationship_id uuid NOT NULL UNIQUE REFERENCES relationships
);
