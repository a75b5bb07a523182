import { z } from 'zod';

import { MAX_HISTORY_POINTS, readPrice } from '../../monero/price';
import { type ErrorCode, hasCode, WalletError } from '../../monero/WalletError';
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
const DAILY = z.array(z.object({ time, price })).max(366);

/** The transport words its faults as a node's. */
const CAUSES: Record<string, ErrorCode> = {
  nodeNoTls: 'priceServerNoTls',
  nodeCertificate: 'priceServerCertificate',
  nodeBadAnswer: 'priceBackendFault',
  nodeAnswerTooLarge: 'priceBackendFault',
};

function faultOf(error: unknown): unknown {
  if (hasCode(error, 'onionNeedsTor')) return new WalletError('priceServerOnion');
  if (!hasCode(error, 'serverUnreachable')) return error;
  return new WalletError(CAUSES[error.details.cause ?? ''] ?? 'priceServerUnreachable');
}

/** Of all the servers that say "not found", only a price server names the currency as its reason. */
function refusalOf(status: number, body: string): ErrorCode {
  if (status === 404 && /"error":\s*"[^"]* [A-Z]{3} price/.test(body)) return 'priceMissing';
  return status === 404 || Math.floor(status / 100) === 3 ? 'priceServerPath' : 'priceBackendFault';
}

/** Asks through the engine's transport, which knows the Tor setting. */
export function createPriceSource(engine: Pick<WalletEngine, 'httpGet'>): PriceSource {
  async function get<Answer>(url: string, schema: z.ZodType<Answer>): Promise<Answer> {
    const { status, body } = await engine.httpGet({ url, ...LIMITS }).catch((error: unknown) => {
      throw faultOf(error);
    });
    if (status !== 200) throw new WalletError(refusalOf(status, body));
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
    daily: (backendUrl, currency, year) =>
      get(`${backendUrl}/price/daily?currency=${currency}&year=${year}`, DAILY).catch(
        (error: unknown) => {
          // A backend of release 0.1.0 has the other paths, and not this one.
          throw hasCode(error, 'priceServerPath') ? new WalletError('priceServerNoDays') : error;
        },
      ),
  };
}
