import type { Clock } from '../../../src/services/clock/Clock';

/** Runs like a real clock, and can be pushed on. */
export class MemoryClock implements Clock {
  private skipped = 0;
  private dateError = 0;

  now() {
    return Date.now() + this.skipped + this.dateError;
  }

  elapsed() {
    return performance.now() + this.skipped;
  }

  pass(milliseconds: number) {
    this.skipped += milliseconds;
  }

  /** What the user does in the phone's settings. */
  shiftDate(milliseconds: number) {
    this.dateError += milliseconds;
  }
}
