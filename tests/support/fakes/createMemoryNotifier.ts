import type { Notifier } from '../../../src/services/notifier/Notifier';

export interface MemoryNotifier extends Notifier {
  permitted: boolean;
  readonly shown: Parameters<Notifier['notify']>[0][];
  scan: Parameters<Notifier['showScan']>[0] | null;
}

export function createMemoryNotifier(): MemoryNotifier {
  const notifier: MemoryNotifier = {
    permitted: true,
    shown: [],
    scan: null,
    askPermission: async () => notifier.permitted,
    isPermitted: async () => notifier.permitted,
    async notify(notification) {
      if (notifier.permitted) notifier.shown.push(notification);
    },
    showScan: async (scan) => void (notifier.scan = notifier.permitted ? scan : null),
    hideScan: async () => void (notifier.scan = null),
  };
  return notifier;
}
