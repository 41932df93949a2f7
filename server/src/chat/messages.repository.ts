import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { MessageErrorReason } from './chat-events.schemas.ts';
import type { StoredMessage } from './present-message.ts';
import { STORE_MESSAGE_STATEMENT } from './store-message.statement.ts';

export type NewMessage = Omit<StoredMessage, 'id' | 'sequence'>;

export type StoreResult = {
  refusal: MessageErrorReason | null;
  recipient_id: string;
  is_recipient_verified: boolean;
  has_recipient_device: boolean;
} & ({ id: string; sequence: number } | { id: null; sequence: null });

/** Both bounds are exclusive. */
export interface SequenceRange {
  afterSequence?: number;
  beforeSequence?: number;
  limit: number;
}

const COLUMNS = `messages.id, messages.conversation_id, messages.sequence, sender_id, client_id,
  type, body, motion_code, photo_id, sent_at`;

@Injectable()
export class MessagesRepository {
  storeMessage(
    queryable: Queryable,
    message: NewMessage,
  ): Promise<StoreResult | undefined> {
    return queryable.findRow<StoreResult>(STORE_MESSAGE_STATEMENT, [
      message.conversation_id,
      message.sender_id,
      message.client_id,
      message.type,
      message.body,
      message.motion_code,
      message.photo_id,
      message.sent_at,
    ]);
  }

  getMessageByClientId(
    queryable: Queryable,
    message: NewMessage,
  ): Promise<StoredMessage> {
    return queryable.getRow(
      `SELECT ${COLUMNS} FROM messages
       WHERE conversation_id = $1 AND sender_id = $2 AND client_id = $3`,
      [message.conversation_id, message.sender_id, message.client_id],
    );
  }

  /** Finds a message that was sent to the recipient, also in an ended conversation. */
  findReceivedMessage(
    queryable: Queryable,
    recipientId: string,
    messageId: string,
  ): Promise<StoredMessage | undefined> {
    return queryable.findRow(
      `SELECT ${COLUMNS} FROM messages
       JOIN conversation_participants USING (conversation_id)
       WHERE messages.id = $2 AND user_id = $1 AND partner_id = sender_id`,
      [recipientId, messageId],
    );
  }

  /** Returns the newest messages of the range, newest first. */
  listMessages(
    queryable: Queryable,
    conversationId: string,
    { afterSequence = 0, beforeSequence, limit }: SequenceRange,
  ): Promise<StoredMessage[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM messages
       WHERE conversation_id = $1 AND sequence > $2 AND ($3::integer IS NULL OR sequence < $3)
       ORDER BY sequence DESC
       LIMIT $4`,
      [conversationId, afterSequence, beforeSequence, limit],
    );
  }

  listLastMessages(
    queryable: Queryable,
    conversations: { id: string; last_sequence: number }[],
  ): Promise<StoredMessage[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM messages
       JOIN unnest($1::uuid[], $2::integer[]) AS keys (conversation_id, sequence)
         USING (conversation_id, sequence)`,
      [
        conversations.map(({ id }) => id),
        conversations.map(({ last_sequence }) => last_sequence),
      ],
    );
  }

  async isApprovedFacePhoto(
    queryable: Queryable,
    ownerId: string,
    photoId: string,
  ): Promise<boolean> {
    const photo = await queryable.findRow(
      `SELECT FROM photos WHERE id = $2 AND user_id = $1 AND kind = 'face' AND review = 'approved'`,
      [ownerId, photoId],
    );
    return photo !== undefined;
  }
}
