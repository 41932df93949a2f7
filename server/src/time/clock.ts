export abstract class Clock {
  abstract getTime(): Date;
}

export class SystemClock extends Clock {
  getTime(): Date {
    return new Date();
  }
}
