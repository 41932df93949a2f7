import type { KeyValueStorage } from '../device/adapters';
import type { Session, SessionEndReason } from './Session';

const ACCOUNT_PREFIX = 'account:';
export const QUERY_KEY_PREFIX = 'query';

function getAccountPrefix(userId: string | null): string {
  return `${ACCOUNT_PREFIX}${userId}:`;
}

/**
 * Returns the part of `storage` that belongs to `userId`. It ignores writes once that account's
 * session has ended, so a late timer or response cannot restore data after sign-out.
 */
export function createAccountStorage(
  storage: KeyValueStorage,
  session: Pick<Session, 'getUserId'>,
  userId: string | null,
): KeyValueStorage {
  const prefix = getAccountPrefix(userId);
  return {
    getItem: key => storage.getItem(prefix + key),
    removeItem: key => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (userId !== null && session.getUserId() === userId) {
        await storage.setItem(prefix + key, value);
      }
    },
    async listKeys() {
      return (await storage.listKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
  };
}

/** Sign-out removes the data of every account; expiry removes only the cached queries. */
export async function clearAccountData(
  storage: KeyValueStorage,
  userId: string,
  reason: SessionEndReason,
): Promise<void> {
  const prefix =
    reason === 'expired'
      ? getAccountPrefix(userId) + QUERY_KEY_PREFIX
      : ACCOUNT_PREFIX;
  const keys = (await storage.listKeys()).filter(key => key.startsWith(prefix));
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
