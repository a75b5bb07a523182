import type { Currency, PriceRange } from '../../monero/price';
import type { PricePoint } from '../../services/prices/PriceSource';
import { type Collection, NO_WALLET, putRecord } from '../../services/records/Records';
import type { AppThunk } from '../types';
import { selectBackendUrl } from './priceSelectors';
import { reachBackend } from './refreshPrices';

const HISTORIES: Collection<{ backendUrl: string; points: PricePoint[] }> = {
  name: 'priceHistory',
  version: 1,
};

/** What the present backend last gave for this range. */
export const readPriceHistory =
  (currency: Currency, range: PriceRange): AppThunk<Promise<PricePoint[] | undefined>> =>
  async (_dispatch, getState, { records, config }) => {
    const cached = await records.get(HISTORIES, NO_WALLET, `${currency} ${range}`);
    return cached?.backendUrl === selectBackendUrl(getState(), config) ? cached?.points : undefined;
  };

export const fetchPriceHistory =
  (currency: Currency, range: PriceRange): AppThunk<Promise<PricePoint[]>> =>
  async (dispatch, _getState, { prices, records }) => {
    const backendUrl = await dispatch(reachBackend());
    const points = await prices.history(backendUrl, currency, range);
    await records.write([
      putRecord(HISTORIES, NO_WALLET, `${currency} ${range}`, { backendUrl, points }),
    ]);
    return points;
  };
