import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import { ConversationsRepository } from './conversations.repository.ts';
import { MessagesRepository } from './messages.repository.ts';
import type { StoredMessage } from './present-message.ts';

const PRECEDING_MESSAGE_COUNT = 20;
export const FINAL_MESSAGE_COUNT = 50;

export interface MessageEvidence {
  reportedMessage: StoredMessage;
  /** Oldest first. */
  precedingMessages: StoredMessage[];
}

/**
 * Reads messages for a report's snapshot, also from ended conversations. The
 * results are unrestricted, so only moderators may receive them.
 */
@Injectable()
export class MessageEvidenceService {
  constructor(
    private readonly conversations: ConversationsRepository,
    private readonly messages: MessagesRepository,
  ) {}

  /** Returns undefined unless the message was sent to the reporter. */
  async findMessageEvidence(
    queryable: Queryable,
    reporterId: string,
    messageId: string,
  ): Promise<MessageEvidence | undefined> {
    const reportedMessage = await this.messages.findReceivedMessage(
      queryable,
      reporterId,
      messageId,
    );
    if (!reportedMessage) {
      return undefined;
    }
    const precedingMessages = await this.messages.listMessages(
      queryable,
      reportedMessage.conversation_id,
      {
        beforeSequence: reportedMessage.sequence,
        limit: PRECEDING_MESSAGE_COUNT,
      },
    );
    return { reportedMessage, precedingMessages: precedingMessages.reverse() };
  }

  /** Returns the last 50 messages of the pair's most recent conversation, oldest first. */
  async listFinalMessages(
    queryable: Queryable,
    reporterId: string,
    partnerId: string,
  ): Promise<StoredMessage[]> {
    const conversationId = await this.conversations.findLatestConversationId(
      queryable,
      reporterId,
      partnerId,
    );
    if (!conversationId) {
      return [];
    }
    const messages = await this.messages.listMessages(
      queryable,
      conversationId,
      { limit: FINAL_MESSAGE_COUNT },
    );
    return messages.reverse();
  }
}
