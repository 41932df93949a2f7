import { ENDED_CONNECTION_RETENTION_MS } from '../blocks/blocks.service.ts';
import { FINAL_MESSAGE_COUNT } from '../chat/message-evidence.service.ts';
import { DAY_MS, HOUR_MS } from '../time/durations.ts';

export const BATCH_SIZE = 500;

// The job runs hourly, so this margin meets the 30-day deadline even after a missed run.
const ERASURE_AGE_MS = ENDED_CONNECTION_RETENTION_MS - 3 * HOUR_MS;

export interface RetentionRule {
  retentionMs: number;
  /** Changes at most BATCH_SIZE rows and returns one row for each. $1 is now minus retentionMs. */
  statement: string;
}

function createExpiryRule(
  table: string,
  timeColumn: string,
  retentionMs = 0,
): RetentionRule {
  return {
    retentionMs,
    // The outer condition spares a row that a concurrent request has just renewed.
    statement: `DELETE FROM ${table}
      WHERE ${timeColumn} <= $1
        AND ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${timeColumn} <= $1 LIMIT ${BATCH_SIZE}))
      RETURNING 1`,
  };
}

const ENDED_CONVERSATIONS = `
  SELECT conversations.id, last_sequence FROM conversations
  JOIN relationships ON relationships.id = relationship_id
  WHERE ended_at <= $1`;

/** The messages of an ended chat that no report can attach. */
const earlyMessagesRule: RetentionRule = {
  retentionMs: 0,
  statement: `DELETE FROM messages WHERE id IN (
      SELECT messages.id FROM (${ENDED_CONVERSATIONS}) ended
      JOIN messages ON conversation_id = ended.id AND sequence <= ended.last_sequence - ${FINAL_MESSAGE_COUNT}
      LIMIT ${BATCH_SIZE}
    ) RETURNING 1`,
};

const endedConversationsRule: RetentionRule = {
  retentionMs: ERASURE_AGE_MS,
  statement: `DELETE FROM conversations WHERE id IN (
      SELECT id FROM (${ENDED_CONVERSATIONS}) ended LIMIT ${BATCH_SIZE}
    ) RETURNING 1`,
};

/** The copy of a deleted member's nickname in other members' block lists. */
const blockedNicknamesRule: RetentionRule = {
  retentionMs: ERASURE_AGE_MS,
  statement: `UPDATE blocks SET nickname = NULL WHERE (blocker, blocked, source_id) IN (
      SELECT blocker, blocked, source_id FROM users JOIN blocks ON blocked = users.id
      WHERE status = 'deleted' AND status_changed_at <= $1 AND blocks.nickname IS NOT NULL
      LIMIT ${BATCH_SIZE}
    ) RETURNING 1`,
};

/** Deletes an account that never registered, with its identifier, once its last session has expired. */
const abandonedAccountsRule: RetentionRule = {
  retentionMs: 30 * DAY_MS,
  statement: `WITH abandoned AS (
      SELECT id FROM users
      WHERE role = 'member' AND status = 'active' AND registered_at IS NULL AND created_at <= $1
        AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)
      LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ),
    deleted_identifiers AS (DELETE FROM identifiers WHERE user_id IN (SELECT id FROM abandoned)),
    deleted_requests AS (DELETE FROM support_requests WHERE user_id IN (SELECT id FROM abandoned))
    UPDATE users SET status = 'deleted' WHERE id IN (SELECT id FROM abandoned) RETURNING 1`,
};

export const RETENTION_RULES: RetentionRule[] = [
  // It precedes endedConversationsRule, whose cascade it bounds.
  earlyMessagesRule,
  endedConversationsRule,
  createExpiryRule('ended_connections', 'ended_at', ERASURE_AGE_MS),
  blockedNicknamesRule,
  createExpiryRule('sign_in_codes', 'expires_at'),
  createExpiryRule('sessions', 'expires_at'),
  abandonedAccountsRule,
  createExpiryRule('rate_limits', 'window_ends_at'),
  createExpiryRule('relationship_cooldowns', 'expires_at'),
];
