import type { Schemas } from '../../src/api/types';
import type { Conversation } from '../../src/services/conversationUpdates';
import type { Message } from '../../src/services/socketEvents';
import { TEST_USER_ID } from '../testing/createTokens';
import { FakeServer } from '../testing/FakeServer';
import { createConversation, PARTNER_ID } from './chatFactories';
import { InMemoryChatServer } from './InMemoryChatServer';

/** One conversation of the test member, served over the in-memory socket server and fake HTTP routes. */
export class ChatBackend {
  readonly socketServer = new InMemoryChatServer();
  readonly httpServer = new FakeServer();
  readonly conversationId = this.socketServer.createConversation(
    TEST_USER_ID,
    PARTNER_ID,
  );
  readonly historyRoute = `GET /conversations/${this.conversationId}/messages`;
  conversationOverrides: Partial<Conversation> = {};

  constructor() {
    const { httpServer } = this;
    httpServer.setResponse('GET /conversations', () => ({
      items: [this.getConversation()],
      next_cursor: null,
    }));
    httpServer.setResponse(`GET /conversations/${this.conversationId}`, () =>
      this.getConversation(),
    );
    httpServer.setResponse('GET /conversations/unread-count', () => ({
      unread_count: this.getConversation().unread_count,
    }));
    httpServer.setResponse(this.historyRoute, ({ query }) =>
      this.getMessagePage(query),
    );
  }

  /** Oldest first. */
  listBodies(): (string | null)[] {
    return this.listMessages().map(({ body }) => body);
  }

  /** Stores a partner's message without an event. */
  storePartnerMessage(body: string): Message {
    return this.socketServer.storeMessage(this.conversationId, PARTNER_ID, {
      type: 'text',
      body,
    });
  }

  sendPartnerMessage(body: string): void {
    this.socketServer.publishEvent(
      TEST_USER_ID,
      'message.new',
      this.storePartnerMessage(body),
    );
  }

  private listMessages(): Message[] {
    return this.socketServer.listMessages(this.conversationId);
  }

  private getConversation(): Conversation {
    const { conversationId, socketServer } = this;
    const messages = this.listMessages();
    return createConversation({
      id: conversationId,
      last_message: messages.at(-1) ?? null,
      unread_count:
        messages.length -
        socketServer.getReadSequence(conversationId, TEST_USER_ID),
      partner_read_sequence: socketServer.getReadSequence(
        conversationId,
        PARTNER_ID,
      ),
      ...this.conversationOverrides,
    });
  }

  private getMessagePage({
    after_sequence = 0,
    before_sequence = Infinity,
    limit,
  }: Record<string, unknown>): Schemas['MessagePage'] {
    const messages = this.listMessages()
      .filter(
        ({ sequence }) =>
          sequence > Number(after_sequence) &&
          sequence < Number(before_sequence),
      )
      .reverse();
    return {
      items: messages.slice(0, Number(limit)),
      next_cursor: messages.length > Number(limit) ? 'next' : null,
    };
  }
}
