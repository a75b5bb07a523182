import type { Connection } from './Connection';

/** The preview's chain is on this computer, so no byte costs anything. */
export const deviceConnection: Connection = {
  isMetered: async () => false,
  subscribe: (listener) => window.addEventListener('online', listener),
};
