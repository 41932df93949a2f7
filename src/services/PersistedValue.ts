import type { KeyValueStorage } from '../device/adapters';
import { ObservableValue } from './ObservableValue';

/** An observable value that is stored as JSON under one key. */
export class PersistedValue<Value> extends ObservableValue<Value> {
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    initialValue: Value,
  ) {
    super(initialValue);
  }

  /**
   * Combines the stored value with changes made since construction. An entry
   * that is not JSON, or for which `merge` throws, is ignored.
   */
  restoreValue(
    merge: (storedValue: unknown, currentValue: Value) => Value,
  ): Promise<void> {
    return this.enqueueOperation(async () => {
      const text = await this.storage.getItem(this.key);
      if (text !== null) {
        this.setValue(merge(JSON.parse(text), this.getValue()));
      }
    }).catch(() => undefined);
  }

  /** Changes the value at once, and resolves when it is stored. */
  updateValue(update: (value: Value) => Value): Promise<void> {
    this.setValue(update(this.getValue()));
    return this.enqueueOperation(() =>
      this.storage.setItem(this.key, JSON.stringify(this.getValue())),
    );
  }

  /** Resolves when every earlier read and write has finished or failed. */
  waitUntilIdle(): Promise<void> {
    return this.lastOperation;
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
