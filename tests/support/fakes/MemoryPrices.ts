import { priceText, type Currency, type PriceRange } from '../../../src/monero/price';
import { WalletError, type ErrorCode } from '../../../src/monero/WalletError';
import { createPriceSource } from '../../../src/services/prices/createPriceSource';
import { generatedPrice } from './generatedPrice';
import type { PriceSource } from '../../../src/services/prices/PriceSource';

const HOUR = 3_600_000;

/** A backend in memory, behind the real reader of answers. Tests set its public fields. */
export class MemoryPrices implements PriceSource {
  price: unknown = '200';
  /** Unset, each answer is as of its moment. */
  asOf?: number;
  /** Such as 429 or 503. */
  status = 200;
  fault: ErrorCode | null = null;
  /** Answers wait for this. */
  delay: Promise<unknown> = Promise.resolve();
  readonly requests: string[] = [];

  latest(backendUrl: string, currency: Currency) {
    const asOf = new Date(this.asOf ?? Date.now());
    return this.answering({ currency, price: this.price, asOf }).latest(backendUrl, currency);
  }

  history(backendUrl: string, currency: Currency, range: PriceRange) {
    const points = Array.from({ length: 25 }, (_, step) => {
      const time = Date.now() - step * HOUR;
      return { time: new Date(time), price: priceText(generatedPrice(time)) };
    });
    return this.answering(points).history(backendUrl, currency, range);
  }

  /** Each day but the first of a month has `price`. */
  daily(backendUrl: string, currency: Currency, year: number) {
    const points = Array.from({ length: 366 }, (_, day) => new Date(Date.UTC(year, 0, 1 + day, 23)))
      .filter((time) => time.getUTCDate() > 1)
      .map((time) => ({ time, price: this.price }));
    return this.answering(points).daily(backendUrl, currency, year);
  }

  private answering(answer: object): PriceSource {
    return createPriceSource({
      httpGet: async ({ url }) => {
        this.requests.push(url);
        await this.delay;
        if (this.fault) throw new WalletError(this.fault);
        return { status: this.status, body: JSON.stringify(answer) };
      },
    });
  }
}
