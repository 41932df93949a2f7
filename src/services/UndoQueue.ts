import { isTransientError } from '../api/ApiError';
import { ObservableValue } from './ObservableValue';

export const UNDO_DELAY_MS = 10_000;

export type UndoEntry<Command> = {
  id: number;
  command: Command;
  status: 'waiting' | 'sending' | 'failed';
  /** When a waiting entry is sent, in milliseconds since the epoch. */
  sendTime: number;
};

type Handlers<Command> = {
  sendCommand: (command: Command) => Promise<unknown>;
  /** Called for an error that a retry cannot fix. The entry is dropped. */
  onRefusal: (error: unknown) => void;
};

/** Delays each command by UNDO_DELAY_MS. After a transient error the entry stays, for a retry. */
export class UndoQueue<Command> {
  readonly entries = new ObservableValue<readonly UndoEntry<Command>[]>([]);
  private readonly timers = new Map<number, ReturnType<typeof setTimeout>>();
  private readonly requests = new Set<Promise<void>>();
  private nextId = 1;

  constructor(private readonly handlers: Handlers<Command>) {}

  scheduleCommand(command: Command): void {
    const id = this.nextId++;
    this.timers.set(
      id,
      setTimeout(() => this.sendEntry(id), UNDO_DELAY_MS),
    );
    this.entries.setValue([
      ...this.entries.getValue(),
      { id, command, status: 'waiting', sendTime: Date.now() + UNDO_DELAY_MS },
    ]);
  }

  /** Has no effect once the entry is being sent. */
  cancelEntry(id: number): void {
    if (this.findIdleEntry(id)) {
      this.clearTimer(id);
      this.removeEntry(id);
    }
  }

  sendEntry(id: number): void {
    const entry = this.findIdleEntry(id);
    if (!entry) {
      return;
    }
    this.clearTimer(id);
    this.setStatus(id, 'sending');
    const request = this.deliverEntry(entry).finally(() =>
      this.requests.delete(request),
    );
    this.requests.add(request);
  }

  /** Sends every entry now. Resolves to false if one of them failed and remains. */
  async sendAllEntries(): Promise<boolean> {
    this.entries.getValue().forEach(({ id }) => this.sendEntry(id));
    await Promise.all(this.requests);
    return this.entries.getValue().length === 0;
  }

  cancelAllEntries(): void {
    this.entries.getValue().forEach(({ id }) => this.cancelEntry(id));
  }

  private async deliverEntry({
    id,
    command,
  }: UndoEntry<Command>): Promise<void> {
    try {
      await this.handlers.sendCommand(command);
    } catch (error) {
      if (isTransientError(error)) {
        this.setStatus(id, 'failed');
        return;
      }
      this.handlers.onRefusal(error);
    }
    this.removeEntry(id);
  }

  private findIdleEntry(id: number): UndoEntry<Command> | undefined {
    return this.entries
      .getValue()
      .find(entry => entry.id === id && entry.status !== 'sending');
  }

  private clearTimer(id: number): void {
    clearTimeout(this.timers.get(id));
    this.timers.delete(id);
  }

  private setStatus(id: number, status: UndoEntry<Command>['status']): void {
    this.entries.setValue(
      this.entries
        .getValue()
        .map(entry => (entry.id === id ? { ...entry, status } : entry)),
    );
  }

  private removeEntry(id: number): void {
    this.entries.setValue(
      this.entries.getValue().filter(entry => entry.id !== id),
    );
  }
}
