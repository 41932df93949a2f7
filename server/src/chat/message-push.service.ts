import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PreferencesService } from '../accounts/preferences.service.ts';
import { Database } from '../database/database.ts';
import type { Language } from '../http/common.schemas.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { MembersService } from '../members/members.service.ts';
import { PushService } from '../notifications/push.service.ts';
import { ConversationsRepository } from './conversations.repository.ts';
import { MessagesRepository } from './messages.repository.ts';

const PUSH_QUEUE = 'message-push';
const MAX_PREVIEW_LENGTH = 120;

const TEXT_WITHOUT_PREVIEW: Record<Language, string> = {
  en: 'Sent you a message.',
  ja: 'メッセージが届きました。',
};

/** Holds only ids: the queue stores no text, and a retry sees current settings. */
interface MessagePushJob {
  recipientId: string;
  messageId: string;
}

@Injectable()
export class MessagePushService implements OnModuleInit {
  constructor(
    private readonly conversations: ConversationsRepository,
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly members: MembersService,
    private readonly messages: MessagesRepository,
    private readonly preferences: PreferencesService,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerWorker<MessagePushJob>(PUSH_QUEUE, job =>
      this.pushMessage(job),
    );
  }

  enqueuePush(recipientId: string, messageId: string): Promise<void> {
    return this.jobs.enqueueJob(this.database, PUSH_QUEUE, {
      recipientId,
      messageId,
    });
  }

  private async pushMessage({
    recipientId,
    messageId,
  }: MessagePushJob): Promise<void> {
    const message = await this.messages.findReceivedMessage(
      this.database,
      recipientId,
      messageId,
    );
    const conversation =
      message &&
      (await this.conversations.findConversation(
        this.database,
        recipientId,
        message.conversation_id,
      ));
    if (
      !conversation ||
      conversation.is_muted ||
      conversation.read_sequence >= message.sequence
    ) {
      return;
    }
    const preferences = await this.preferences.getPreferences(recipientId);
    const members = await this.members.getSummaries(recipientId, [
      recipientId,
      message.sender_id,
    ]);
    const sender = members.get(message.sender_id);
    const recipient = members.get(recipientId);
    if (!sender || !recipient || !preferences.notifies_messages) {
      return;
    }
    const preview =
      preferences.shows_message_previews && recipient.is_verified
        ? message.body
        : null;
    await this.push.sendPush(recipientId, {
      title: sender.nickname,
      body:
        preview === null
          ? TEXT_WITHOUT_PREVIEW[preferences.language]
          : [...preview].slice(0, MAX_PREVIEW_LENGTH).join(''),
      data: { kind: 'message', target_id: conversation.id },
    });
  }
}
