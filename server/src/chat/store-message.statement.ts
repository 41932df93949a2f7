/**
 * Authorizes, numbers and stores a message in one round trip.
 *
 * Parameters: conversation id, sender id, client id, type, body, motion code,
 * photo id, time. It returns no row for a conversation that the sender may not
 * open, and a null `id` for a refusal or a repeated client id. The counters
 * advance only when a row was inserted, so a retry leaves no gap.
 */
export const STORE_MESSAGE_STATEMENT = {
  name: 'store_message',
  text: `
    WITH target AS (
      SELECT
        conversations.id,
        conversations.last_sequence,
        visible.partner_id,
        CASE
          WHEN sender.verification <> 'approved' THEN 'verification_required'
          WHEN $4::message_type = 'face_share' AND NOT visible.shares_private_profile
            THEN 'photo_not_shareable'
        END AS refusal
      FROM conversations
      JOIN visible_conversations($2) visible ON visible.id = conversations.id
      JOIN users sender ON sender.id = $2 AND sender.status = 'active'
      WHERE conversations.id = $1
      FOR NO KEY UPDATE OF conversations
    ), inserted AS (
      INSERT INTO messages (conversation_id, sequence, sender_id, client_id, type, body, motion_code, photo_id, sent_at)
      SELECT id, last_sequence + 1, $2, $3, $4, $5, $6, $7, $8
      FROM target
      WHERE refusal IS NULL
      ON CONFLICT (conversation_id, sender_id, client_id) DO NOTHING
      RETURNING id, sequence
    ), updated_conversation AS (
      UPDATE conversations SET last_sequence = inserted.sequence
      FROM inserted
      WHERE conversations.id = $1
    ), updated_participants AS (
      UPDATE conversation_participants SET
        last_sequence = inserted.sequence,
        read_sequence = CASE WHEN user_id = $2 THEN inserted.sequence ELSE read_sequence END,
        last_activity_at = $8
      FROM inserted
      WHERE conversation_id = $1
    )
    SELECT
      inserted.id,
      inserted.sequence,
      target.refusal,
      target.partner_id AS recipient_id,
      (SELECT verification = 'approved' FROM users WHERE id = target.partner_id) AS is_recipient_verified,
      EXISTS (SELECT FROM devices WHERE user_id = target.partner_id) AS has_recipient_device
    FROM target
    LEFT JOIN inserted ON true`,
};
