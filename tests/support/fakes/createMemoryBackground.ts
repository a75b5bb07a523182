import type { Background } from '../../../src/services/background/Background';

export function createMemoryBackground() {
  const background = {
    hasService: false,
    scheduled: false,
    awake: false,
    schedule: async (wanted: boolean) => void (background.scheduled = wanted),
    keepAwake: async (awake: boolean) => void (background.awake = awake),
    /** How many pieces of work the system has been asked to let finish. */
    finishing: 0,
    finish<Result>(work: Promise<Result>) {
      background.finishing += 1;
      return work.finally(() => (background.finishing -= 1));
    },
    wait: (milliseconds: number) =>
      new Promise<void>((resolve) => void setTimeout(resolve, milliseconds).unref()),
  };
  return background satisfies Background;
}
