import type { Background } from './Background';

/** A browser tab has no background work. */
export const deviceBackground: Background = {
  hasService: false,
  schedule: async () => undefined,
  keepAwake: async () => undefined,
  finish: (work) => work,
  wait: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
};

export function defineBackgroundTask(_run: (toldToStop: Promise<void>) => Promise<boolean>): void {}
