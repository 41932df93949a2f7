import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { Clock } from '../time/clock.ts';
import type {
  MessageErrorReason,
  MessageSendEvent,
} from './chat-events.schemas.ts';
import { MessagesRepository, type NewMessage } from './messages.repository.ts';
import type { StoredMessage } from './present-message.ts';

export interface Recipient {
  id: string;
  isVerified: boolean;
  hasDevice: boolean;
}

export type SendOutcome =
  | { status: 'stored'; message: StoredMessage; recipient: Recipient }
  | { status: 'duplicate'; message: StoredMessage }
  | { status: 'refused'; reason: MessageErrorReason };

@Injectable()
export class MessagesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly messages: MessagesRepository,
  ) {}

  /** Resolves after the commit. A repeated client_id returns the first message. */
  async storeMessage(
    senderId: string,
    event: MessageSendEvent,
  ): Promise<SendOutcome> {
    if (
      event.type === 'face_share' &&
      !(await this.messages.isApprovedFacePhoto(
        this.database,
        senderId,
        event.photo_id,
      ))
    ) {
      return { status: 'refused', reason: 'photo_not_shareable' };
    }
    const message: NewMessage = {
      body: null,
      motion_code: null,
      photo_id: null,
      ...event,
      sender_id: senderId,
      sent_at: this.clock.getTime(),
    };
    const result = await this.messages.storeMessage(this.database, message);
    if (!result || result.refusal) {
      return {
        status: 'refused',
        reason: result?.refusal ?? 'conversation_not_found',
      };
    }
    if (result.id === null) {
      return {
        status: 'duplicate',
        message: await this.messages.getMessageByClientId(
          this.database,
          message,
        ),
      };
    }
    return {
      status: 'stored',
      message: { id: result.id, sequence: result.sequence, ...message },
      recipient: {
        id: result.recipient_id,
        isVerified: result.is_recipient_verified,
        hasDevice: result.has_recipient_device,
      },
    };
  }
}
