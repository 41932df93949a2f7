import { array, object, string } from 'yup';
import type { KeyValueStorage } from '../device/adapters';
import { createClientId } from '../utils/clientId';
import {
  deliverMessage,
  type MessageChannel,
  type RefusalReason,
} from './deliverMessage';
import { PersistedValue } from './PersistedValue';
import type { MessageContent, MessageSendEvent } from './socketEvents';

const STORAGE_KEY = 'outbox';

export type OutboxEntry = {
  event: MessageSendEvent;
  status: 'sending' | 'not_sent' | 'refused';
  /** Set with the status `refused`. */
  reason?: RefusalReason;
};

const storedEntrySchema = object({
  event: object({
    conversation_id: string().required(),
    client_id: string().required(),
    type: string().required().oneOf(['text', 'motion', 'face_share']),
  }).required(),
  status: string().required().oneOf(['sending', 'not_sent', 'refused']),
}).strict();

/** A message that was in flight when the app ended is restored as not sent. */
function parseStoredEntries(storedValue: unknown): OutboxEntry[] {
  return array()
    .required()
    .validateSync(storedValue)
    .filter((entry): entry is OutboxEntry =>
      storedEntrySchema.isValidSync(entry),
    )
    .map(entry =>
      entry.status === 'sending' ? { ...entry, status: 'not_sent' } : entry,
    );
}

/**
 * One account's messages that the server has not confirmed, oldest first. Each
 * conversation has one message in flight, so they are stored in written order.
 */
export class Outbox {
  readonly entries: PersistedValue<OutboxEntry[]>;
  private readonly activeConversationIds = new Set<string>();

  constructor(
    storage: KeyValueStorage,
    private readonly channel: MessageChannel,
  ) {
    this.entries = new PersistedValue<OutboxEntry[]>(storage, STORAGE_KEY, []);
    this.entries.restoreValue((stored, current) => [
      ...parseStoredEntries(stored),
      ...current,
    ]);
  }

  /** Resolves once the message is on the device; rejects, sending nothing, when storage fails. */
  async sendMessage(
    conversationId: string,
    content: MessageContent,
  ): Promise<void> {
    const event = {
      ...content,
      conversation_id: conversationId,
      client_id: createClientId(),
    };
    try {
      await this.entries.updateValue(entries => [
        ...entries,
        { event, status: 'sending' },
      ]);
    } catch (error) {
      this.removeMessages([event.client_id]);
      throw error;
    }
    this.deliverEntries(conversationId);
  }

  /** Retries the message with `clientId`, or without it all of the conversation's, in order. */
  retryMessages(conversationId: string, clientId?: string): void {
    this.updateEntries(
      ({ event, status }) =>
        status === 'not_sent' &&
        event.conversation_id === conversationId &&
        (clientId === undefined || event.client_id === clientId),
      { status: 'sending' },
    );
    this.deliverEntries(conversationId);
  }

  findEntry(clientId: string): OutboxEntry | undefined {
    return this.entries
      .getValue()
      .find(({ event }) => event.client_id === clientId);
  }

  /** For messages that the member deleted or that the server is known to have. */
  removeMessages(clientIds: string[]): void {
    this.removeEntries(({ event }) => clientIds.includes(event.client_id));
  }

  removeConversation(conversationId: string): void {
    this.removeEntries(({ event }) => event.conversation_id === conversationId);
  }

  private async deliverEntries(conversationId: string): Promise<void> {
    if (this.activeConversationIds.has(conversationId)) {
      return;
    }
    this.activeConversationIds.add(conversationId);
    const isQueued = ({ event, status }: OutboxEntry): boolean =>
      status === 'sending' && event.conversation_id === conversationId;

    while (this.entries.getValue().some(isQueued)) {
      await this.entries.waitUntilIdle();
      const event = this.entries.getValue().find(isQueued)?.event;
      if (!event) {
        break;
      }
      const result = await deliverMessage(this.channel, event);
      if (result.status === 'acknowledged') {
        this.removeMessages([event.client_id]);
      } else if (result.status === 'refused') {
        this.updateEntries(entry => entry.event === event, result);
      } else {
        // The later messages fail too: sending them would overtake this one.
        this.updateEntries(isQueued, { status: 'not_sent' });
      }
    }
    this.activeConversationIds.delete(conversationId);
  }

  private updateEntries(
    isMatch: (entry: OutboxEntry) => boolean,
    changes: Omit<OutboxEntry, 'event'>,
  ): void {
    this.storeEntries(
      this.entries
        .getValue()
        .map(entry => (isMatch(entry) ? { ...entry, ...changes } : entry)),
    );
  }

  private removeEntries(isMatch: (entry: OutboxEntry) => boolean): void {
    const entries = this.entries.getValue();
    if (entries.some(isMatch)) {
      this.storeEntries(entries.filter(entry => !isMatch(entry)));
    }
  }

  // After a failed write the entry is restored as not sent, and a retry is deduplicated.
  private storeEntries(entries: OutboxEntry[]): void {
    this.entries.updateValue(() => entries).catch(() => undefined);
  }
}
