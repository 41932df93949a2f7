import type { KeyValueStorage } from '../device/adapters';
import { createClientId } from '../utils/clientId';

const STORAGE_PREFIX = 'idempotencyKey:';

/**
 * Stores a request's idempotency key before it is sent and keeps it until a
 * response confirms success, so repeating the request after any failure, or
 * after a restart, reuses the key.
 */
export class IdempotentRequests<Result> {
  private readonly inFlightRequests = new Map<string, Promise<Result>>();
  /** By signature. A retry needs its key even if `resolveKeys` has removed it from storage. */
  private readonly unconfirmedKeys = new Map<string, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Concurrent calls with an equal `request` share one call of `send`. */
  sendIdempotentRequest(
    request: object,
    send: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const signature = JSON.stringify(request);
    let result = this.inFlightRequests.get(signature);
    if (!result) {
      result = this.sendWithKey(signature, send).finally(() =>
        this.inFlightRequests.delete(signature),
      );
      this.inFlightRequests.set(signature, result);
    }
    return result;
  }

  /**
   * Removes the unconfirmed keys and returns the results of those that the
   * server executed. If `findResult` rejects, every key stays.
   */
  async resolveKeys(
    findResult: (idempotencyKey: string) => Promise<Result | undefined>,
  ): Promise<Result[]> {
    const keys = await this.listKeys();
    const results = await Promise.all(keys.map(key => findResult(key)));
    await Promise.all(
      keys.map(key => this.storage.removeItem(STORAGE_PREFIX + key)),
    );
    return results.filter(result => result !== undefined);
  }

  private async sendWithKey(
    signature: string,
    send: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const key =
      this.unconfirmedKeys.get(signature) ??
      (await this.findKey(signature)) ??
      createClientId();
    this.unconfirmedKeys.set(signature, key);
    await this.storage.setItem(STORAGE_PREFIX + key, signature);
    const result = await send(key);
    await this.storage.removeItem(STORAGE_PREFIX + key);
    this.unconfirmedKeys.delete(signature);
    return result;
  }

  private async findKey(signature: string): Promise<string | undefined> {
    for (const key of await this.listKeys()) {
      if ((await this.storage.getItem(STORAGE_PREFIX + key)) === signature) {
        return key;
      }
    }
    return undefined;
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.listKeys())
      .filter(key => key.startsWith(STORAGE_PREFIX))
      .map(key => key.slice(STORAGE_PREFIX.length));
  }
}
