import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { MarkReadEvent } from './chat-events.schemas.ts';
import type { Conversation } from './chat.schemas.ts';

export interface ConversationRow
  extends Omit<Conversation, 'partner' | 'last_message'> {
  partner_id: string;
  shares_private_profile: boolean;
  last_sequence: number;
  read_sequence: number;
}

export interface ReadResult {
  read_sequence: number;
  partner_id: string;
  sends_read_marks: boolean;
}

// Scalar subqueries run only for the rows that remain after ORDER BY and LIMIT.
const SELECT_CONVERSATIONS = `
  SELECT
    visible.*,
    visible.last_sequence - visible.read_sequence AS unread_count,
    (SELECT requested_by = $1 FROM relationships WHERE id = visible.relationship_id) AS is_requester,
    ARRAY(
      SELECT tag FROM profiles own, profiles partner, unnest(partner.tags) tag
      WHERE own.user_id = $1 AND partner.user_id = visible.partner_id AND tag = ANY (own.tags)
    ) AS shared_tags,
    (
      SELECT CASE WHEN sends_read_marks THEN read_sequence ELSE 0 END
      FROM conversation_participants JOIN preferences USING (user_id)
      WHERE conversation_id = visible.id AND user_id = visible.partner_id
    ) AS partner_read_sequence
  FROM visible_conversations($1) visible`;

@Injectable()
export class ConversationsRepository {
  listConversations(
    queryable: Queryable,
    userId: string,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<ConversationRow[]> {
    return queryable.query(
      `${SELECT_CONVERSATIONS}
       WHERE $2::timestamptz IS NULL OR (visible.last_activity_at, visible.id) < ($2, $3)
       ORDER BY visible.last_activity_at DESC, visible.id DESC
       LIMIT $4`,
      [userId, position?.time, position?.id, limit],
    );
  }

  findConversation(
    queryable: Queryable,
    userId: string,
    conversationId: string,
  ): Promise<ConversationRow | undefined> {
    return queryable.findRow(
      {
        name: 'find_conversation',
        text: `${SELECT_CONVERSATIONS} WHERE visible.id = $2`,
      },
      [userId, conversationId],
    );
  }

  /** Finds the pair's most recent conversation that has messages, ended or not. */
  async findLatestConversationId(
    queryable: Queryable,
    userId: string,
    partnerId: string,
  ): Promise<string | undefined> {
    const row = await queryable.findRow<{ conversation_id: string }>(
      `SELECT conversation_id FROM conversation_participants
       WHERE user_id = $1 AND partner_id = $2 AND last_sequence > 0
       ORDER BY last_activity_at DESC
       LIMIT 1`,
      [userId, partnerId],
    );
    return row?.conversation_id;
  }

  async countUnread(queryable: Queryable, userId: string): Promise<number> {
    const { count } = await queryable.getRow<{ count: number }>(
      `SELECT coalesce(sum(last_sequence - read_sequence), 0) AS count
       FROM visible_conversations($1)
       WHERE last_sequence > read_sequence`,
      [userId],
    );
    return count;
  }

  async updateMute(
    queryable: Queryable,
    userId: string,
    conversationId: string,
    isMuted: boolean,
  ): Promise<void> {
    await queryable.query(
      'UPDATE conversation_participants SET is_muted = $3 WHERE user_id = $1 AND conversation_id = $2',
      [userId, conversationId, isMuted],
    );
  }

  /** Returns undefined when nothing advanced. An unverified member has read nothing. */
  advanceReadSequence(
    queryable: Queryable,
    userId: string,
    event: MarkReadEvent,
  ): Promise<ReadResult | undefined> {
    return queryable.findRow(
      {
        name: 'advance_read_sequence',
        text: `
          UPDATE conversation_participants participant
          SET read_sequence = least($3, participant.last_sequence)
          FROM visible_conversations($1) visible, users reader
          JOIN preferences ON preferences.user_id = reader.id
          WHERE participant.user_id = $1 AND participant.conversation_id = $2
            AND participant.read_sequence < least($3, participant.last_sequence)
            AND visible.id = $2
            AND reader.id = $1 AND reader.verification = 'approved'
          RETURNING participant.read_sequence, participant.partner_id, preferences.sends_read_marks`,
      },
      [userId, event.conversation_id, event.sequence],
    );
  }

  /** Returns the partner's id when the member may send, and shares, the typing indicator. */
  async findTypingRecipientId(
    queryable: Queryable,
    userId: string,
    conversationId: string,
  ): Promise<string | undefined> {
    const row = await queryable.findRow<{ partner_id: string }>(
      {
        name: 'find_typing_recipient',
        text: `
          SELECT visible.partner_id
          FROM visible_conversations($1) visible, users sender
          JOIN preferences ON preferences.user_id = sender.id
          WHERE visible.id = $2 AND sender.id = $1
            AND sender.verification = 'approved' AND preferences.sends_typing_indicator`,
      },
      [userId, conversationId],
    );
    return row?.partner_id;
  }
}
