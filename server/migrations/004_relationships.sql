CREATE TYPE relationship_stage AS ENUM ('requested', 'friend', 'special', 'couple', 'ended');
CREATE TYPE relationship_end_cause AS ENUM ('declined', 'canceled', 'unfriended', 'blocked', 'deleted', 'removed');
CREATE TYPE cooldown_kind AS ENUM ('request', 'proposal');

-- An ended row is never reused: a later request of the same pair inserts a new one.
CREATE TABLE relationships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  stage relationship_stage NOT NULL,
  requested_by uuid NOT NULL REFERENCES users,
  requested_to uuid GENERATED ALWAYS AS (CASE WHEN requested_by = user_a THEN user_b ELSE user_a END) STORED,
  requested_at timestamptz(3) NOT NULL,
  -- Null if the request was never approved.
  friends_since timestamptz(3),
  proposal_id uuid,
  pending_upgrade relationship_stage,
  proposed_by uuid,
  ended_at timestamptz(3),
  ended_by uuid,
  -- For moderators only: members must not be able to tell the causes apart.
  end_cause relationship_end_cause,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT pair_is_ordered CHECK (user_a < user_b),
  CONSTRAINT actors_belong_to_pair CHECK (
    requested_by IN (user_a, user_b) AND proposed_by IN (user_a, user_b) AND ended_by IN (user_a, user_b)
  ),
  CONSTRAINT proposal_is_complete CHECK (num_nulls(proposal_id, pending_upgrade, proposed_by) IN (0, 3)),
  CONSTRAINT proposal_names_next_stage CHECK (
    pending_upgrade IS NULL OR (stage, pending_upgrade) IN (('friend', 'special'), ('special', 'couple'))
  ),
  CONSTRAINT ending_is_recorded CHECK (
    num_nulls(ended_at, ended_by, end_cause) = CASE WHEN stage = 'ended' THEN 0 ELSE 3 END
  )
);

CREATE UNIQUE INDEX relationships_live_pair ON relationships (user_a, user_b) WHERE stage <> 'ended';
CREATE INDEX relationships_user_a ON relationships (user_a, stage, ended_at);
CREATE INDEX relationships_user_b ON relationships (user_b, stage, ended_at);
CREATE INDEX relationships_sent_requests ON relationships (requested_by, requested_at);
CREATE INDEX relationships_outgoing_requests ON relationships (requested_by, requested_at, id) WHERE stage = 'requested';
CREATE INDEX relationships_incoming_requests ON relationships (requested_to, requested_at, id) WHERE stage = 'requested';

-- Until expires_at, user_id cannot send a request or a proposal to target_id.
CREATE TABLE relationship_cooldowns (
  user_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL REFERENCES users,
  kind cooldown_kind NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, target_id, kind)
);
