import { formatPrice } from '../../i18n/formatFiat';
import { i18n } from '../../i18n/i18n';
import type { Currency } from '../../monero/price';
import { hasCode, toProblem, WalletError } from '../../monero/WalletError';
import type { Quote } from '../../services/prices/PriceSource';
import { requireNetwork } from '../network/applyNetwork';
import { saveSettings } from '../persistence';
import type { AppThunk } from '../types';
import { isFresh, selectAlerts, selectBackendUrl, selectCurrency } from './priceSelectors';
import { alertsJudged, fetchEnded, hasReached, quoteReceived } from './pricesSlice';

/** The backend's address, once the Tor setting is in force. */
export const reachBackend =
  (): AppThunk<Promise<string>> => async (dispatch, getState, services) => {
    await dispatch(requireNetwork());
    const backendUrl = selectBackendUrl(getState(), services.config);
    if (!backendUrl) throw new WalletError('priceServerUnset');
    return backendUrl;
  };

/**
 * Fetches the price in the chosen currency and in those of the alerts, and fires the alerts that it
 * has crossed. Never rejects: resolves to false if the backend should be given a rest.
 */
export const refreshPrices = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const currencies = [
    selectCurrency(getState()),
    ...selectAlerts(getState()).map((alert) => alert.currency),
  ];
  for (const currency of new Set(currencies)) {
    if (!(await dispatch(refreshCurrency(currency)))) return false;
  }
  return true;
};

const refreshCurrency =
  (currency: Currency): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { prices, config }) => {
    const backendUrl = selectBackendUrl(getState(), config);
    const isCurrent = () => selectBackendUrl(getState(), config) === backendUrl;
    const isShown = () => isCurrent() && selectCurrency(getState()) === currency;
    try {
      const quote = await prices.latest(await dispatch(reachBackend()), currency);
      if (isShown()) dispatch(fetchEnded(null));
      if (isCurrent()) await dispatch(takeQuote(currency, quote));
      return true;
    } catch (error) {
      // Another fetch follows a change of network.
      if (hasCode(error, 'networkChanged')) return true;
      if (isShown()) dispatch(fetchEnded(toProblem(error)));
      return hasCode(error, 'priceMissing');
    }
  };

const takeQuote =
  (currency: Currency, quote: Quote): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, notifier }) => {
    const now = clock.now();
    const last = getState().prices.quotes[currency];
    // A cache can answer with an older price, which would cross a target once more.
    if (last && quote.time < last.time && last.time <= now) return;
    dispatch(quoteReceived({ currency, quote }));
    if (!isFresh(quote, now)) return;
    const crossed = selectAlerts(getState()).filter(
      (alert) => alert.currency === currency && alert.armed && hasReached(alert, quote.price),
    );
    dispatch(alertsJudged({ currency, price: quote.price, now }));
    if (crossed.length === 0) return;

    // Saved first, so that a restart cannot fire them again. They show even if that fails.
    await dispatch(saveSettings()).catch(() => undefined);
    const mark = (1.5).toLocaleString().includes(',') ? ',' : '.';
    for (const { id, direction, target } of crossed) {
      await notifier.notify({
        id,
        title: i18n.t(`alerts.crossed.${direction}`, {
          target: formatPrice(target, currency, mark),
        }),
        body: i18n.t('alerts.now', { price: formatPrice(quote.price, currency, mark) }),
      });
    }
  };
