import type { WidgetSnapshot } from '../../services/widgets/Widgets';
import { createQueue } from '../../utils/createQueue';
import { sameJson } from '../../monero/sameJson';
import type { StartListening } from '../types';
import { widgetSnapshot } from './widgetSnapshot';

// `security` changes whenever the app is left, so a write that failed is tried again then.
const SOURCES = [
  'security',
  'pinSets',
  'widgets',
  'preferences',
  'wallets',
  'ledger',
  'prices',
] as const;

export function listenForWidgets(startListening: StartListening): void {
  const queue = createQueue();
  let shown: WidgetSnapshot | null = null;
  startListening({
    predicate: (_action, now, before) =>
      now.security.started && SOURCES.some((slice) => now[slice] !== before[slice]),
    effect(_action, { getState, extra: services }) {
      return queue(async () => {
        const state = getState();
        const snapshot = widgetSnapshot(
          state,
          services.widgets.formatFor(state.preferences.language),
        );
        if (sameJson(snapshot, shown)) return;
        await services.widgets.show(snapshot);
        shown = snapshot;
      });
    },
  });
}
