export interface Clock {
  /** Milliseconds since 1970, by a clock that the user can set. */
  now(): number;
  /** Milliseconds since the phone started, which nobody can set. */
  elapsed(): number;
}

/** For the preview and the tools. Their stand-in for uptime goes on across a restart, as a phone's does. */
export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.timeOrigin + performance.now(),
};
