import type { Format } from '../../i18n/createFormat';
import { formatPrice } from '../../i18n/formatFiat';
import { describeFunds } from '../../i18n/describeFunds';
import { i18n } from '../../i18n/i18n';
import type { WidgetFace, WidgetSnapshot } from '../../services/widgets/Widgets';
import { costsOnlyFee, type HistoryRow } from '../../monero/ledger/rows';
import { selectBalance, selectHead, selectRecentRows } from '../ledger/ledgerSelectors';
import { selectPreferences } from '../preferences/preferencesSlice';
import { selectCurrency, selectQuote } from '../prices/priceSelectors';
import type { RootState } from '../types';
import { selectOutwardWallet } from '../wallets/walletSelectors';
import { selectHideWidgetAmounts } from './widgetsSlice';

const ROWS_SHOWN = 3;

const message = (title: string, value: string): WidgetFace => ({
  title,
  value,
  caption: '',
  rows: [],
});

// With its date, since a widget may go unchanged for days.
const asOf = (time: number, format: Format) =>
  i18n.t('widgets.asOf', { time: format.dateTime(time) });

function priceFace(state: RootState, format: Format): WidgetFace {
  const title = i18n.t('widgets.priceName');
  const quote = selectQuote(state);
  if (!quote) return message(title, i18n.t('widgets.noPrice'));
  const value = formatPrice(quote.price, selectCurrency(state), format.decimalMark);
  return { title, value, caption: asOf(quote.time, format), rows: [] };
}

/** Never a name, a memo or an address. */
function rowOf({ kind, direction, status, amount, fee, time }: HistoryRow, format: Format) {
  return {
    label: status === 'confirmed' ? format.date(time) : i18n.t(`history.status.${status}`),
    value: (direction === 'in' ? '+' : '−') + format.xmr(costsOnlyFee({ kind }) ? fee : amount),
  };
}

function balanceFace(state: RootState, format: Format): WidgetFace {
  const title = i18n.t('widgets.balanceName');
  const wallet = selectOutwardWallet(state);
  if (!wallet) return message(title, i18n.t('widgets.openApp'));
  // Widgets are seen only while the app is away, so hidden amounts are never written at all.
  if (selectHideWidgetAmounts(state) || selectPreferences(state).hideBalance) {
    return message(title, i18n.t('widgets.locked'));
  }
  const settledAt = selectHead(state, wallet.id).asOf;
  const recent = selectRecentRows(state, wallet.id);
  if (settledAt === null || !recent) return message(title, i18n.t('widgets.openApp'));
  const balance = selectBalance(state, wallet.id);
  return {
    title: wallet.ownName ?? wallet.name,
    value: describeFunds(format.xmr(balance.total), balance),
    caption: asOf(settledAt, format),
    rows: recent
      .filter(({ status }) => status !== 'notPaid')
      .slice(0, ROWS_SHOWN)
      .map((row) => rowOf(row, format)),
  };
}

export function widgetSnapshot(state: RootState, format: Format): WidgetSnapshot {
  return { price: priceFace(state, format), balance: balanceFace(state, format) };
}
