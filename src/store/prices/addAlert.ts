import { parseDecimal, type DecimalMark } from '../../monero/amountInput';
import { centsText, FIAT_DECIMALS, readPrice } from '../../monero/price';
import { WalletError } from '../../monero/WalletError';
import { saveSettings } from '../persistence';
import { withoutLeaving } from '../security/leaving';
import type { AppThunk } from '../types';
import { selectAlerts, selectCurrency } from './priceSelectors';
import { alertAdded, permissionAnswered, type PriceAlert } from './pricesSlice';

const MAX_ALERTS = 50;

/** Adds an alert in the chosen currency, from its target as the user typed it. */
export const addAlert =
  (direction: PriceAlert['direction'], text: string, mark: DecimalMark): AppThunk<Promise<void>> =>
  async (dispatch, getState, { random, notifier }) => {
    const id = await random.id();
    const currency = selectCurrency(getState());
    const cents = parseDecimal(text.replace(new RegExp(currency, 'i'), ''), FIAT_DECIMALS, mark);
    const target = readPrice(centsText(cents));
    if (!target) throw new WalletError('alertTarget');

    const alerts = selectAlerts(getState());
    if (alerts.length >= MAX_ALERTS) throw new WalletError('alertLimit', { limit: MAX_ALERTS });
    const isTwin = (alert: PriceAlert) =>
      alert.currency === currency && alert.direction === direction && alert.target === target;
    if (alerts.some(isTwin)) throw new WalletError('alertExists');

    dispatch(alertAdded({ id, currency, direction, target }));
    await dispatch(saveSettings());
    // The form does not wait for the system's question.
    void dispatch(withoutLeaving(notifier.askPermission())).then((granted) =>
      dispatch(permissionAnswered(granted)),
    );
  };
