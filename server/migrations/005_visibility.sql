CREATE TABLE blocks (
  blocker uuid NOT NULL REFERENCES users,
  blocked uuid NOT NULL REFERENCES users,
  -- The name at the time of the block, so the list reveals nothing that happened since.
  nickname text,
  created_at timestamptz(3) NOT NULL,
  -- Set on a copy that followed a released identifier to its next account: the account that
  -- the blocker chose. The blocker does not see copies, which would reveal the new account.
  inherited_from uuid,
  source_id uuid GENERATED ALWAYS AS (coalesce(inherited_from, blocked)) STORED,
  -- A pair has one row per source, so it stays blocked until every source is unblocked.
  PRIMARY KEY (blocker, blocked, source_id),
  -- A copy references the direct block, never another copy.
  FOREIGN KEY (blocker, inherited_from, inherited_from) REFERENCES blocks (blocker, blocked, source_id) ON DELETE CASCADE,
  CHECK (blocker <> blocked)
);

CREATE INDEX blocks_blocked ON blocks (blocked, blocker);
CREATE INDEX blocks_order ON blocks (blocker, created_at, blocked);
-- Without it, the cascade of each deleted block reads all of the blocker's rows.
CREATE INDEX blocks_copies ON blocks (blocker, inherited_from) WHERE inherited_from IS NOT NULL;

-- The visibility rule: the members that viewer_id may see, viewer_id included.
-- shares_private_profile grants face photos and detail fields. The planner
-- inlines the function, so a join on id costs a few index lookups per row.
CREATE FUNCTION visible_members(viewer_id uuid)
RETURNS TABLE (id uuid, relationship_id uuid, stage relationship_stage, shares_private_profile boolean)
LANGUAGE sql STABLE AS $$
  SELECT
    users.id,
    relationships.id,
    relationships.stage,
    users.id = viewer_id OR coalesce(relationships.stage IN ('special', 'couple'), false)
  FROM users
  LEFT JOIN relationships
    ON relationships.user_a = least(users.id, viewer_id)
    AND relationships.user_b = greatest(users.id, viewer_id)
    AND relationships.stage <> 'ended'
  WHERE users.status = 'active'
    AND users.registered_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker = viewer_id AND blocked = users.id)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker = users.id AND blocked = viewer_id)
$$;
