import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import { NotFoundError } from '../http/api-error.ts';
import {
  loadPage,
  loadTimePage,
  type Page,
  type PageQuery,
} from '../http/pagination.ts';
import { MembersService } from '../members/members.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { type MarkReadEvent, readEventSchema } from './chat-events.schemas.ts';
import {
  type Conversation,
  type Message,
  type MessagePageQuery,
  sequenceSchema,
} from './chat.schemas.ts';
import {
  type ConversationRow,
  ConversationsRepository,
} from './conversations.repository.ts';
import { MessagesRepository } from './messages.repository.ts';
import { presentMessage, type ReaderAccess } from './present-message.ts';

const messagePositionSchema = z.object({ sequence: sequenceSchema });

function getReaderAccess(
  user: AuthenticatedUser,
  conversation: ConversationRow,
): ReaderAccess {
  return {
    isVerified: user.isVerified,
    sharesPrivateProfile: conversation.shares_private_profile,
  };
}

@Injectable()
export class ConversationsService {
  constructor(
    private readonly conversations: ConversationsRepository,
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly messages: MessagesRepository,
    private readonly realtime: RealtimeService,
  ) {}

  async listConversations(
    user: AuthenticatedUser,
    query: PageQuery,
  ): Promise<Page<Conversation>> {
    const page = await loadTimePage(
      query,
      (position, limit) =>
        this.conversations.listConversations(
          this.database,
          user.id,
          position,
          limit,
        ),
      row => ({ time: row.last_activity_at, id: row.id }),
    );
    return { ...page, items: await this.buildConversations(user, page.items) };
  }

  async getConversation(
    user: AuthenticatedUser,
    conversationId: string,
  ): Promise<Conversation> {
    const row = await this.getConversationRow(user.id, conversationId);
    const [conversation] = await this.buildConversations(user, [row]);
    if (!conversation) {
      throw new NotFoundError();
    }
    return conversation;
  }

  async listMessages(
    user: AuthenticatedUser,
    conversationId: string,
    query: MessagePageQuery,
  ): Promise<Page<Message>> {
    const conversation = await this.getConversationRow(user.id, conversationId);
    const page = await loadPage(
      query,
      messagePositionSchema,
      (position, limit) =>
        this.messages.listMessages(this.database, conversationId, {
          afterSequence: query.after_sequence,
          beforeSequence: position?.sequence ?? query.before_sequence,
          limit,
        }),
      ({ sequence }) => ({ sequence }),
    );
    const access = getReaderAccess(user, conversation);
    return {
      ...page,
      items: page.items.map(row => presentMessage(row, access)),
    };
  }

  countUnread(userId: string): Promise<number> {
    return this.conversations.countUnread(this.database, userId);
  }

  async updateMute(
    userId: string,
    conversationId: string,
    isMuted: boolean,
  ): Promise<void> {
    await this.getConversationRow(userId, conversationId);
    await this.conversations.updateMute(
      this.database,
      userId,
      conversationId,
      isMuted,
    );
    this.realtime.publish([userId], 'conversation.updated', {
      conversation_id: conversationId,
    });
  }

  async markRead(userId: string, event: MarkReadEvent): Promise<void> {
    const result = await this.conversations.advanceReadSequence(
      this.database,
      userId,
      event,
    );
    if (result) {
      this.realtime.publish(
        result.sends_read_marks ? [userId, result.partner_id] : [userId],
        'read',
        readEventSchema.parse({
          conversation_id: event.conversation_id,
          reader_id: userId,
          sequence: result.read_sequence,
        }),
      );
    }
  }

  async publishTyping(userId: string, conversationId: string): Promise<void> {
    const recipientId = await this.conversations.findTypingRecipientId(
      this.database,
      userId,
      conversationId,
    );
    if (recipientId) {
      this.realtime.publish([recipientId], 'typing', {
        conversation_id: conversationId,
      });
    }
  }

  private async getConversationRow(
    userId: string,
    conversationId: string,
  ): Promise<ConversationRow> {
    const row = await this.conversations.findConversation(
      this.database,
      userId,
      conversationId,
    );
    if (!row) {
      throw new NotFoundError();
    }
    return row;
  }

  private async buildConversations(
    user: AuthenticatedUser,
    rows: ConversationRow[],
  ): Promise<Conversation[]> {
    const [partners, lastMessages] = await Promise.all([
      this.members.getSummaries(
        user.id,
        rows.map(row => row.partner_id),
      ),
      this.messages.listLastMessages(this.database, rows),
    ]);
    return rows.flatMap(row => {
      const partner = partners.get(row.partner_id);
      const message = lastMessages.find(
        ({ conversation_id }) => conversation_id === row.id,
      );
      const lastMessage = message
        ? presentMessage(message, getReaderAccess(user, row))
        : null;
      // A partner who was blocked between the two queries has no summary.
      return partner ? [{ ...row, partner, last_message: lastMessage }] : [];
    });
  }
}
