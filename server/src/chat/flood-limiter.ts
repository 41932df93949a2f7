export const FLOOD_WINDOW_MS = 10_000;
export const MAX_EVENTS_PER_WINDOW = 100;

/** Counts one socket's events in fixed windows, in memory: a send costs no extra query. */
export class FloodLimiter {
  private windowEndMs = 0;
  private eventCount = 0;

  /** Returns false when the event exceeds the limit. */
  admitEvent(time: Date): boolean {
    if (time.getTime() >= this.windowEndMs) {
      this.windowEndMs = time.getTime() + FLOOD_WINDOW_MS;
      this.eventCount = 0;
    }
    this.eventCount += 1;
    return this.eventCount <= MAX_EVENTS_PER_WINDOW;
  }
}
