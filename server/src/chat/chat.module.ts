import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { MembersModule } from '../members/members.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { ChatGateway } from './chat.gateway.ts';
import { ConversationsController } from './conversations.controller.ts';
import { ConversationsRepository } from './conversations.repository.ts';
import { ConversationsService } from './conversations.service.ts';
import { MessageEvidenceService } from './message-evidence.service.ts';
import { MessagePushService } from './message-push.service.ts';
import { MessagesRepository } from './messages.repository.ts';
import { MessagesService } from './messages.service.ts';

@Module({
  imports: [AccountsModule, MembersModule, NotificationsModule],
  controllers: [ConversationsController],
  providers: [
    ChatGateway,
    ConversationsRepository,
    ConversationsService,
    MessageEvidenceService,
    MessagePushService,
    MessagesRepository,
    MessagesService,
  ],
  exports: [MessageEvidenceService],
})
export class ChatModule {}
