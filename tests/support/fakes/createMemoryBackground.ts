import type { Background } from '../../../src/services/background/Background';

export function createMemoryBackground() {
  const background = {
    hasService: false,
    scheduled: false,
    awake: false,
    schedule: async (wanted: boolean) => void (background.scheduled = wanted),
    keepAwake: async (awake: boolean) => void (background.awake = awake),
  };
  return background satisfies Background;
}
