import type { Clock } from '../context';

/** Advances by 1 ms after each reading, so that consecutive writes have a defined order. */
export class ManualClock implements Clock {
  private timeMs: number;

  constructor(time: Date | string) {
    this.timeMs = new Date(time).getTime();
  }

  getTime(): Date {
    return new Date(this.timeMs++);
  }

  setTime(time: Date | string): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
