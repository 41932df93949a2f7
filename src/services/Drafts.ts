import type { KeyValueStorage } from '../device/adapters';
import { PersistedValue } from './PersistedValue';

const STORAGE_KEY = 'drafts';

type TextsByConversationId = Record<string, string>;

function parseStoredTexts(storedValue: unknown): TextsByConversationId {
  return Object.fromEntries(
    Object.entries<unknown>(Object(storedValue)).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

/** The unsent text of each conversation's composer. */
export class Drafts {
  readonly texts: PersistedValue<TextsByConversationId>;

  constructor(storage: KeyValueStorage) {
    this.texts = new PersistedValue<TextsByConversationId>(
      storage,
      STORAGE_KEY,
      {},
    );
    this.texts.restoreValue((stored, current) => ({
      ...parseStoredTexts(stored),
      ...current,
    }));
  }

  getDraft(conversationId: string): string {
    return this.texts.getValue()[conversationId] ?? '';
  }

  /** A failed write keeps the draft in memory, and the next keystroke writes it again. */
  setDraft(conversationId: string, text: string): void {
    this.texts
      .updateValue(texts =>
        Object.fromEntries(
          Object.entries({ ...texts, [conversationId]: text }).filter(
            ([, draft]) => draft !== '',
          ),
        ),
      )
      .catch(() => undefined);
  }
}
