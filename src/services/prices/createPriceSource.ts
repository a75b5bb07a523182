import { z } from 'zod';

import { MAX_HISTORY_POINTS, readPrice } from '../../monero/price';
import { hasCode, WalletError } from '../../monero/WalletError';
import type { WalletEngine } from '../engine/WalletEngine';
import type { PriceSource } from './PriceSource';

const LIMITS = { timeoutMs: 8000, maxBytes: 128 * 1024 };

const price = z
  .string()
  .or(z.number())
  .transform((value) => readPrice(`${value}`) ?? undefined)
  .nonoptional();
const time = z.iso.datetime({ offset: true }).transform(Date.parse);

const LATEST = z.object({
  currency: z.string(),
  price,
  asOf: time,
  sample: z.boolean().optional(),
});
const HISTORY = z.array(z.object({ time, price })).min(1).max(MAX_HISTORY_POINTS);

/** Asks through the engine's transport, which knows the Tor setting. */
export function createPriceSource(engine: Pick<WalletEngine, 'httpGet'>): PriceSource {
  async function get<Answer>(url: string, schema: z.ZodType<Answer>): Promise<Answer> {
    const { status, body } = await engine.httpGet({ url, ...LIMITS }).catch((error: unknown) => {
      throw hasCode(error, 'serverUnreachable') ? new WalletError('priceBackendFault') : error;
    });
    if (status !== 200)
      throw new WalletError(status === 404 ? 'priceMissing' : 'priceBackendFault');
    try {
      return schema.parse(JSON.parse(body));
    } catch {
      throw new WalletError('priceBackendFault');
    }
  }

  return {
    async latest(backendUrl, currency) {
      const answer = await get(`${backendUrl}/price?currency=${currency}`, LATEST);
      if (answer.currency !== currency) throw new WalletError('priceBackendFault');
      return { time: answer.asOf, price: answer.price, sample: answer.sample ?? false };
    },
    async history(backendUrl, currency, range) {
      const url = `${backendUrl}/price/history?currency=${currency}&range=${range}`;
      return (await get(url, HISTORY)).sort((first, second) => first.time - second.time);
    },
  };
}
