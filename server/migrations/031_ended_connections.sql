-- The friends that a member has lost, so that they can still report or block them.
-- A row is the same for every cause: unfriending, a block, a suspension or a deletion.
CREATE TABLE ended_connections (
  user_id uuid NOT NULL REFERENCES users,
  partner_id uuid NOT NULL REFERENCES users,
  nickname text NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, partner_id)
);

CREATE INDEX ended_connections_order ON ended_connections (user_id, ended_at, partner_id);
CREATE INDEX ended_connections_partner ON ended_connections (partner_id);

-- Keeps a pair's rows while the relationship is ended, or hidden by the partner's status.
CREATE FUNCTION update_ended_connections(relationship relationships) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  partner users;
  viewer_id uuid;
BEGIN
  FOR partner IN SELECT * FROM users WHERE id IN (relationship.user_a, relationship.user_b) LOOP
    viewer_id := CASE partner.id WHEN relationship.user_a THEN relationship.user_b ELSE relationship.user_a END;
    IF relationship.stage <> 'ended' AND partner.status = 'active' THEN
      DELETE FROM ended_connections WHERE user_id = viewer_id AND partner_id = partner.id;
    ELSIF partner.nickname IS NOT NULL THEN
      INSERT INTO ended_connections
      VALUES (viewer_id, partner.id, partner.nickname, coalesce(relationship.ended_at, partner.status_changed_at, now()))
      ON CONFLICT DO NOTHING;
    END IF;
  END LOOP;
END $$;

CREATE FUNCTION handle_stage_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM update_ended_connections(NEW);
  RETURN NULL;
END $$;

CREATE TRIGGER update_ended_connections AFTER UPDATE OF stage ON relationships
FOR EACH ROW WHEN (NEW.friends_since IS NOT NULL AND NEW.stage <> OLD.stage)
EXECUTE FUNCTION handle_stage_change();

CREATE FUNCTION handle_status_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM update_ended_connections(relationships) FROM relationships
  WHERE NEW.id IN (user_a, user_b) AND stage IN ('friend', 'special', 'couple');
  RETURN NULL;
END $$;

CREATE TRIGGER update_ended_connections AFTER UPDATE OF status ON users
FOR EACH ROW WHEN (NEW.status <> OLD.status)
EXECUTE FUNCTION handle_status_change();
