import type { Connection } from '../../../src/services/connection/Connection';

export function createMemoryConnection(): Connection & { setMetered(metered: boolean): void } {
  const listeners: (() => void)[] = [];
  let isMetered = false;
  return {
    isMetered: async () => isMetered,
    subscribe: (listener) => void listeners.push(listener),
    setMetered(metered) {
      isMetered = metered;
      listeners.forEach((listener) => listener());
    },
  };
}
