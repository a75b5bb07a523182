import type { Currency, PriceRange } from '../../monero/price';
import type { PricePoint } from '../../services/prices/PriceSource';
import { NO_WALLET, putRecord } from '../../services/records/Records';
import { COLLECTIONS } from '../collections';
import type { AppThunk } from '../types';
import { selectBackendUrl } from './priceSelectors';
import { reachBackend } from './refreshPrices';

/** What the present backend last gave for this range. */
export const readPriceHistory =
  (currency: Currency, range: PriceRange): AppThunk<Promise<PricePoint[] | undefined>> =>
  async (_dispatch, getState, { records, config }) => {
    const cached = await records.get(COLLECTIONS.priceHistory, NO_WALLET, `${currency} ${range}`);
    return cached?.backendUrl === selectBackendUrl(getState(), config) ? cached?.points : undefined;
  };

export const fetchPriceHistory =
  (currency: Currency, range: PriceRange): AppThunk<Promise<PricePoint[]>> =>
  async (dispatch, _getState, { prices, records }) => {
    const backendUrl = await dispatch(reachBackend());
    const points = await prices.history(backendUrl, currency, range);
    await records.write([
      putRecord(COLLECTIONS.priceHistory, NO_WALLET, `${currency} ${range}`, {
        backendUrl,
        points,
      }),
    ]);
    return points;
  };
