import { Clock } from '../../src/time/clock.ts';

/** Runs at real speed from an adjustable starting point. */
export class AdjustableClock extends Clock {
  private offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  advanceTime(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
