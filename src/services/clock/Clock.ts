export interface Clock {
  /** Milliseconds since 1970, by a clock that the user can set. */
  now(): number;
  /** Milliseconds from an arbitrary start, which nobody can set. Compare only within one process. */
  elapsed(): number;
}

export const systemClock: Clock = { now: () => Date.now(), elapsed: () => performance.now() };
