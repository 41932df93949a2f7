CREATE TYPE message_type AS ENUM ('text', 'motion', 'face_share');

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  relationship_id uuid NOT NULL UNIQUE REFERENCES relationships,
  -- Senders lock this counter's row, so sequences have no gaps and commit in order.
  last_sequence integer NOT NULL DEFAULT 0
);

CREATE TABLE conversation_participants (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  partner_id uuid NOT NULL REFERENCES users,
  -- Sending marks everything earlier as read, so the messages between these two
  -- sequences are all the partner's, and their difference is the unread count.
  last_sequence integer NOT NULL DEFAULT 0,
  read_sequence integer NOT NULL DEFAULT 0 CHECK (read_sequence <= last_sequence),
  is_muted boolean NOT NULL DEFAULT false,
  -- No precision modifier: visible_conversations would cast it, and the index
  -- could not order the list. Every value comes from a millisecond clock.
  last_activity_at timestamptz NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);

CREATE INDEX conversation_participants_activity
  ON conversation_participants (user_id, last_activity_at, conversation_id);

CREATE FUNCTION insert_conversation_participants() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO conversation_participants (conversation_id, user_id, partner_id, last_activity_at)
  SELECT NEW.id, pair.user_id, pair.partner_id, relationships.updated_at
  FROM relationships,
    LATERAL (VALUES (user_a, user_b), (user_b, user_a)) AS pair (user_id, partner_id)
  WHERE relationships.id = NEW.relationship_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER conversations_participants AFTER INSERT ON conversations
  FOR EACH ROW EXECUTE FUNCTION insert_conversation_participants();

CREATE TABLE messages (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  type message_type NOT NULL,
  body text CHECK (char_length(body) BETWEEN 1 AND 1000),
  motion_code text,
  -- Not a foreign key: the message outlives a deleted photo.
  photo_id uuid,
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (conversation_id, sequence),
  UNIQUE (conversation_id, sender_id, client_id),
  CONSTRAINT content_matches_type CHECK (
    (body IS NOT NULL) = (type = 'text')
    AND (motion_code IS NOT NULL) = (type = 'motion')
    AND (photo_id IS NOT NULL) = (type = 'face_share')
  )
);

-- The conversations that viewer_id may open: the partner is visible and the
-- relationship has not ended. The others keep their messages, for reports.
CREATE FUNCTION visible_conversations(viewer_id uuid)
RETURNS TABLE (
  id uuid,
  relationship_id uuid,
  partner_id uuid,
  stage relationship_stage,
  shares_private_profile boolean,
  last_sequence integer,
  read_sequence integer,
  is_muted boolean,
  last_activity_at timestamptz
)
LANGUAGE sql STABLE AS $$
  SELECT
    participant.conversation_id,
    partner.relationship_id,
    partner.id,
    partner.stage,
    partner.shares_private_profile,
    participant.last_sequence,
    participant.read_sequence,
    participant.is_muted,
    participant.last_activity_at
  FROM conversation_participants participant
  -- LIMIT keeps this a lookup per row. As a plain join, the planner reads and
  -- sorts all of the viewer's conversations to return one page.
  CROSS JOIN LATERAL (
    SELECT member.*
    FROM conversations, visible_members(viewer_id) member
    WHERE conversations.id = participant.conversation_id
      AND member.id = participant.partner_id
      AND member.relationship_id = conversations.relationship_id
    LIMIT 1
  ) partner
  WHERE participant.user_id = viewer_id
$$;
