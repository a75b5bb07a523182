import type { Price } from '../../../src/monero/price';

/** A made-up price near 200 times `scale`, for tests and the demo: waves of minutes to years. */
export function generatedPrice(time: number, scale = 1): Price {
  let swing = 0;
  for (let period = 60_000, size = 0.001; period < 3e10; period *= 2.3, size *= 1.42) {
    swing += size * Math.sin(time / period);
  }
  return (Math.round(20_000 * scale * Math.exp(swing)) * 10_000) as Price;
}
