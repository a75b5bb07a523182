import { parseFiat, type DecimalMark } from '../../monero/amountInput';
import { centsText, readPrice } from '../../monero/price';
import { WalletError } from '../../monero/WalletError';
import { saveSettings } from '../persistence';
import { withoutLeaving } from '../security/leaving';
import type { AppThunk } from '../types';
import { selectAlerts, selectCurrency } from './priceSelectors';
import { alertAdded, permissionAnswered, type PriceAlert } from './pricesSlice';

export const MAX_ALERTS = 50;

type Condition = Pick<PriceAlert, 'currency' | 'direction' | 'target'>;

export const isSameAlert = (first: Condition, second: Condition) =>
  first.currency === second.currency &&
  first.direction === second.direction &&
  first.target === second.target;

/** Adds an alert in the chosen currency, from its target as the user typed it. */
export const addAlert =
  (direction: PriceAlert['direction'], text: string, mark: DecimalMark): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, random }) => {
    const id = await random.id();
    const currency = selectCurrency(getState());
    const target = readPrice(centsText(parseFiat(text, currency, mark)));
    if (!target) throw new WalletError('alertTarget');

    const alerts = selectAlerts(getState());
    if (alerts.length >= MAX_ALERTS) throw new WalletError('alertLimit', { limit: MAX_ALERTS });
    const added = { id, currency, direction, target };
    if (alerts.some((alert) => isSameAlert(alert, added))) throw new WalletError('alertExists');

    dispatch(alertAdded({ ...added, now: clock.now() }));
    await dispatch(saveSettings());
    dispatch(askToNotify());
  };

/** Nothing waits for the system's question. */
export const askToNotify =
  (): AppThunk =>
  (dispatch, _getState, { notifier }) =>
    void dispatch(withoutLeaving(notifier.askPermission())).then((granted) =>
      dispatch(permissionAnswered(granted)),
    );

/** The user can change it in the phone's settings at any time, so it is asked anew and never stored. */
export const checkPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { notifier }) =>
    void dispatch(permissionAnswered(await notifier.isPermitted()));
