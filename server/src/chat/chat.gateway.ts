import { Logger } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import { describeError } from '../logging/describe-error.ts';
import type { AuthenticatedSocket } from '../realtime/realtime.service.ts';
import { Clock } from '../time/clock.ts';
import {
  conversationEventSchema,
  findClientId,
  getValidationReason,
  markReadEventSchema,
  messageAckEventSchema,
  type MessageErrorEvent,
  type MessageErrorReason,
  messageSendEventSchema,
} from './chat-events.schemas.ts';
import { messageSchema } from './chat.schemas.ts';
import { ConversationsService } from './conversations.service.ts';
import { FloodLimiter } from './flood-limiter.ts';
import { MessagePushService } from './message-push.service.ts';
import { MessagesService, type Recipient } from './messages.service.ts';
import { presentMessage, type StoredMessage } from './present-message.ts';

function emitError(
  socket: AuthenticatedSocket,
  payload: unknown,
  reason: MessageErrorReason,
): void {
  const event: MessageErrorEvent = { client_id: findClientId(payload), reason };
  socket.emit('message.error', event);
}

/** Emits `message.new` to the recipient and to the sender's other devices. */
function broadcastMessage(
  socket: AuthenticatedSocket,
  message: StoredMessage,
  recipient: Recipient,
): void {
  const emitTo = (userIds: string[], isVerified: boolean): boolean =>
    socket
      .to(userIds)
      .emit(
        'message.new',
        messageSchema.parse(
          presentMessage(message, { isVerified, sharesPrivateProfile: true }),
        ),
      );

  if (recipient.isVerified) {
    emitTo([message.sender_id, recipient.id], true);
  } else {
    emitTo([message.sender_id], true);
    emitTo([recipient.id], false);
  }
}

@WebSocketGateway()
export class ChatGateway implements OnGatewayConnection {
  private readonly logger = new Logger(ChatGateway.name);

  constructor(
    private readonly clock: Clock,
    private readonly conversations: ConversationsService,
    private readonly messagePush: MessagePushService,
    private readonly messages: MessagesService,
  ) {}

  // One listener per socket: @SubscribeMessage would allocate an RxJS pipeline
  // for each event name on each idle connection.
  handleConnection(socket: AuthenticatedSocket): void {
    const floodLimiter = new FloodLimiter();
    socket.onAny((eventName: unknown, payload: unknown) => {
      if (!floodLimiter.admitEvent(this.clock.getTime())) {
        emitError(socket, payload, 'rate_limited');
        return;
      }
      this.routeEvent(socket, eventName, payload).catch((error: unknown) => {
        this.logger.error(describeError(error));
        emitError(socket, payload, 'service_unavailable');
      });
    });
  }

  private async routeEvent(
    socket: AuthenticatedSocket,
    eventName: unknown,
    payload: unknown,
  ): Promise<void> {
    const userId = socket.data.user.id;
    switch (eventName) {
      case 'message.send':
        return this.sendMessage(socket, payload);
      case 'read': {
        const { data: event } = markReadEventSchema.safeParse(payload);
        return event
          ? this.conversations.markRead(userId, event)
          : emitError(socket, payload, 'invalid_event');
      }
      case 'typing': {
        const { data: event } = conversationEventSchema.safeParse(payload);
        return event
          ? this.conversations.publishTyping(userId, event.conversation_id)
          : emitError(socket, payload, 'invalid_event');
      }
      default:
        return emitError(socket, payload, 'invalid_event');
    }
  }

  private async sendMessage(
    socket: AuthenticatedSocket,
    payload: unknown,
  ): Promise<void> {
    const event = messageSendEventSchema.safeParse(payload);
    if (!event.success) {
      return emitError(socket, payload, getValidationReason(event.error));
    }
    const outcome = await this.messages.storeMessage(
      socket.data.user.id,
      event.data,
    );
    if (outcome.status === 'refused') {
      return emitError(socket, payload, outcome.reason);
    }
    socket.emit('message.ack', messageAckEventSchema.parse(outcome.message));
    if (outcome.status === 'stored') {
      broadcastMessage(socket, outcome.message, outcome.recipient);
      if (outcome.recipient.hasDevice) {
        await this.messagePush.enqueuePush(
          outcome.recipient.id,
          outcome.message.id,
        );
      }
    }
  }
}
