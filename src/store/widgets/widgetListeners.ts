import type { WidgetSnapshot } from '../../services/widgets/Widgets';
import { createQueue } from '../../utils/createQueue';
import { sameJson } from '../../utils/sameJson';
import { perStore } from '../perStore';
import type { StartListening } from '../types';
import { widgetSnapshot } from './widgetSnapshot';

// `security` changes whenever the app is left, so a write that failed is tried again then.
const SOURCES = [
  'security',
  'widgets',
  'preferences',
  'wallets',
  'ledger',
  'history',
  'payments',
  'prices',
] as const;

const writerOf = perStore(() => ({ queue: createQueue(), shown: null as WidgetSnapshot | null }));

export function listenForWidgets(startListening: StartListening): void {
  startListening({
    predicate: (_action, now, before) =>
      now.security.started && SOURCES.some((slice) => now[slice] !== before[slice]),
    effect(_action, { getState, extra: services }) {
      const writer = writerOf(services);
      return writer.queue(async () => {
        const state = getState();
        const snapshot = widgetSnapshot(
          state,
          services.widgets.formatFor(state.preferences.language),
        );
        if (sameJson(snapshot, writer.shown)) return;
        await services.widgets.show(snapshot);
        writer.shown = snapshot;
      });
    },
  });
}
