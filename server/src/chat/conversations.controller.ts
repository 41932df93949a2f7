import { Body, Controller, Get, Param, Patch, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type UnreadCount,
  unreadCountSchema,
} from '../notifications/notifications.schemas.ts';
import {
  type Conversation,
  conversationPageSchema,
  conversationSchema,
  type ConversationUpdate,
  conversationUpdateSchema,
  type Message,
  type MessagePageQuery,
  messagePageQuerySchema,
  messagePageSchema,
} from './chat.schemas.ts';
import { ConversationsService } from './conversations.service.ts';

@Controller('conversations')
export class ConversationsController {
  constructor(private readonly conversations: ConversationsService) {}

  @Get()
  @Access('member')
  @Responds(200, conversationPageSchema)
  listConversations(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Conversation>> {
    return this.conversations.listConversations(user, query);
  }

  @Get('unread-count')
  @Access('member')
  @Responds(200, unreadCountSchema)
  async countUnread(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<UnreadCount> {
    return { unread_count: await this.conversations.countUnread(user.id) };
  }

  @Get(':id')
  @Access('member')
  @Responds(200, conversationSchema)
  getConversation(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) conversationId: string,
  ): Promise<Conversation> {
    return this.conversations.getConversation(user, conversationId);
  }

  @Patch(':id')
  @Access('member')
  @Responds(204)
  updateConversation(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) conversationId: string,
    @Body({ schema: conversationUpdateSchema }) update: ConversationUpdate,
  ): Promise<void> {
    return this.conversations.updateMute(
      user.id,
      conversationId,
      update.is_muted,
    );
  }

  @Get(':id/messages')
  @Access('member')
  @Responds(200, messagePageSchema)
  listMessages(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) conversationId: string,
    @Query({ schema: messagePageQuerySchema }) query: MessagePageQuery,
  ): Promise<Page<Message>> {
    return this.conversations.listMessages(user, conversationId, query);
  }
}
