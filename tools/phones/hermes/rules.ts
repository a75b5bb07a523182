// The rules that a user's typing meets. This file runs both in Node and on Hermes.
import { parseAddress } from '../../../src/monero/address';
import { formatXmr } from '../../../src/monero/amount';
import { parseAmount } from '../../../src/monero/amountInput';
import { parseRestorePoint } from '../../../src/monero/restoreHeight/parseRestorePoint';
import { deriveSeed } from '../../../src/monero/seed/deriveSeed';
import type { KeyMath } from '../../../src/monero/seed/KeyMath';
import { parsePhrase } from '../../../src/monero/seed/readPhrase';
import type { Derivation } from '../../../src/monero/seed/Seed';
import { indexWordLists, type WordLists } from '../../../src/monero/seed/wordLists';
import { parsePaymentRequest } from '../../../src/monero/uri';
import { WalletError } from '../../../src/monero/WalletError';
import { hashOf } from '../../../src/services/pin/PinGuard';
import addresses from '../../../tests/vectors/addresses.json';
import seeds from '../../../tests/vectors/seeds.json';
import uris from '../../../tests/vectors/uris.json';

export type Engine = KeyMath & {
  seedWordLists(): Promise<Parameters<typeof indexWordLists>[0]>;
};

interface SeedVector {
  id: string;
  phrase?: string;
  input?: string;
  passphrase?: string;
  derivation?: string;
  primaryAddress?: string;
}

export const SEEDS: SeedVector[] = [
  ...[...seeds.words25, ...seeds.polyseed16, ...seeds.withPassphrase, ...seeds.words24.vectors],
  ...[...seeds.typed.cases, ...seeds.alteredButValid.cases, ...seeds.invalid.cases],
];

const AMOUNTS = [
  ...['0,024', '1,234.5', '1.234,5', '.5', '5.', ' xmr 2 ', '1\u202f234,5', '1’234.5', '１．５'],
  ...['٠٫٥', '1,234', '1.0000000000001', '18446744.073709551615', '18446744.073709551616', '1e3'],
];

const DATES = [
  ...['2,500,000', '２５０００００', '٢٥٠٠٠٠٠', '2023-05-14', '14.05.2023', 'May 14th, 2023'],
  ...['2023年5月14日', '2023. 5. 14.', '9 января 2024', '9 Mai 2024', '2023-02-30', '2099-01-01'],
];

const ROUNDS = 7;
const PRESENT = { clock: Date.UTC(2027, 2, 10) / 1000, chainHeight: null };

async function restore(vector: SeedVector, lists: WordLists, engine: Engine) {
  const phrase = parsePhrase(vector.phrase ?? vector.input ?? '', lists);
  const derivation = (vector.derivation?.split('-')[1] ?? 'direct') as Derivation;
  const options = { passphrase: vector.passphrase ?? '', derivation };
  const { spendKey } = await deriveSeed(phrase, options, engine);
  return (await engine.primaryAddress({ spendKey })).address;
}

const hashPin = (engine: Engine) => hashOf(engine, '739154', { format: 2, salt: '0'.repeat(32) });

/** A refusal is a result too. Any other error is a fault. */
async function outcomeOf(rule: () => unknown) {
  try {
    return await rule();
  } catch (error) {
    if (error instanceof WalletError) return error.code;
    throw error;
  }
}

/** The result of every vector, by its name. */
export async function runVectors(engine: Engine) {
  const lists = await indexWordLists(await engine.seedWordLists());
  const results: Record<string, unknown> = {};
  const check = async (name: string, rule: () => unknown) =>
    (results[name] = await outcomeOf(rule));

  for (const seed of SEEDS) await check(`seed ${seed.id}`, () => restore(seed, lists, engine));
  for (const { id, address } of [...addresses.valid, ...addresses.invalid]) {
    await check(`address ${id}`, () => parseAddress(address));
  }
  for (const { id, uri } of uris.parse) await check(`uri ${id}`, () => parsePaymentRequest(uri));
  for (const text of AMOUNTS) {
    await check(`amount ${text}`, () => formatXmr(parseAmount(text, '.')));
  }
  for (const text of DATES) await check(`date ${text}`, () => parseRestorePoint(text, PRESENT));
  await check('pin', () => hashPin(engine));
  return results;
}

/** For each thing that a user waits for, its cases. */
async function waits(engine: Engine) {
  const lists = await indexWordLists(await engine.seedWordLists());
  const whole = [...seeds.words25, ...seeds.polyseed16, ...seeds.words24.vectors];
  const each = <Input>(inputs: Input[], rule: (input: Input) => unknown) =>
    inputs.map((input) => () => outcomeOf(() => rule(input)));
  return {
    'A key in a date': each(DATES, (text) => parseRestorePoint(text, PRESENT)),
    'The verdict on a PIN': [() => hashPin(engine)],
    'Continue on Restore': each([...whole, ...seeds.withPassphrase], (seed) =>
      restore(seed, lists, engine),
    ),
  };
}

/** The time of each wait's slowest case, with the engine's share, as the best of some rounds. */
export async function timeWaits(engine: Engine & { spentMs: number }) {
  const times: Record<string, number> = {};
  for (const [wait, cases] of Object.entries(await waits(engine))) {
    const best = cases.map(() => Infinity);
    for (let round = 0; round < ROUNDS; round++) {
      for (const [index, run] of cases.entries()) {
        const started = Date.now() + engine.spentMs;
        await run();
        best[index] = Math.min(best[index]!, Date.now() + engine.spentMs - started);
      }
    }
    times[wait] = Math.max(...best);
  }
  return times;
}
