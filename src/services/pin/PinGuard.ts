import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { HmacSHA256 } from 'crypto-es';

import { stretch, type Stretcher } from '../../monero/seed/KeyMath';
import { WalletError } from '../../monero/WalletError';
import { createQueue } from '../../utils/createQueue';
import type { Clock } from '../clock/Clock';
import type { Keystore } from '../keystore/Keystore';
import type { Random } from '../random/Random';

export const PIN_LENGTH = 6;

/** The set of wallets that the first PIN opens: all of them. */
export const FIRST_SET = '';

const FORMAT = 2;
const FREE_ATTEMPTS = 5;
const FIRST_WAIT_MS = 30_000;
const SAVE_WAIT_EVERY_MS = 10_000;
// No count of rounds protects a million PINs. The keystore and the waits do.
const COST = { rounds: 1000, hash: 'sha256' } as const;

/** One keystore item, so that a change to any part of it is atomic. */
interface StoredPin {
  format: number;
  salt: string;
  hash: string;
  /** Second PINs, outermost first. They share the salt, so one stretch checks them all. */
  further?: { setId: string; hash: string }[];
  failures: number;
  /** What is left to wait. It is never a time of day, which the user could set. */
  waitMs: number;
  /** The phone's uptime when that much was left. Version 0.1.0 did not store it. */
  since?: number;
}

export type PinVerdict = { right: true; setId: string } | { right: false; waitMs: number };

/** Every call but `set` and `clear` rejects with `keysLost` when there is no PIN. */
export interface PinGuard {
  /** Makes it the only PIN. */
  set(pin: string): Promise<void>;
  /**
   * Changes a set's PIN, or adds the set inside the open one. Rejects with `pinsAlike` only for a PIN
   * of the open set or of one inside it: any other refusal would give a PIN away.
   */
  put(setId: string, pin: string, openId: string): Promise<void>;
  /** Removes the second PINs of all other sets, and gives the sets that have one. */
  keepOnly(setIds: string[]): Promise<string[]>;
  /** During a wait, no PIN is looked at and none is counted. A PIN of a set that is left out is wrong. */
  check(pin: string, sets?: { only?: string; except?: string }): Promise<PinVerdict>;
  /** Also saves the time served, so call it now and then while a wait is shown. */
  waitLeft(): Promise<number>;
  clear(): Promise<void>;
}

/**
 * The engine stretches the salted hash, since the rounds would hold up the last digit for a dozen
 * frames. Format 1, which 0.1.0 wrote, stretched the digits themselves.
 */
export async function hashOf(
  math: Stretcher,
  pin: string,
  { format, salt }: Pick<StoredPin, 'format' | 'salt'>,
) {
  const password = format === 1 ? pin : HmacSHA256(pin, salt).toString();
  return bytesToHex(await stretch(math, utf8ToBytes(password), utf8ToBytes(salt), COST));
}

const pinsOf = ({ hash, further = [] }: StoredPin) => [{ setId: FIRST_SET, hash }, ...further];

const waitAfter = (failures: number) =>
  failures < FREE_ATTEMPTS ? 0 : FIRST_WAIT_MS * 2 ** (failures - FREE_ATTEMPTS);

export function createPinGuard({
  keystore,
  random,
  clock,
  math,
}: {
  keystore: Keystore;
  random: Random;
  clock: Clock;
  math: Stretcher;
}): PinGuard {
  const queue = createQueue();

  async function read(): Promise<StoredPin> {
    const text = await keystore.get('pin');
    if (text === null) throw new WalletError('keysLost');
    const stored = JSON.parse(text) as StoredPin;
    if (stored.format > FORMAT) throw new WalletError('storageTooNew');
    return stored;
  }

  const write = (stored: StoredPin) =>
    keystore.set(
      'pin',
      JSON.stringify({ ...stored, since: stored.waitMs > 0 ? clock.elapsed() : undefined }),
    );

  /**
   * Uptime below `since` proves a reboot, and then all of it was served. A reboot that it does not
   * prove counts for less than was served, never for more. A mark of the boot would be exact, but
   * Android's can be set over USB, and would then end any wait.
   */
  async function timeLeft(stored: StoredPin) {
    const now = clock.elapsed();
    const { since = now, waitMs } = stored;
    const served = now < since ? now : now - since;
    const left = Math.max(0, Math.ceil(waitMs - served));
    // Saved now and then, so that a reboot does not bring back what was served.
    const worthSaving = left === 0 || served >= SAVE_WAIT_EVERY_MS || now <= since;
    if (waitMs > 0 && worthSaving) await write({ ...stored, waitMs: left }).catch(() => undefined);
    return left;
  }

  /** A failed write may yet take effect, and the user is told that nothing has changed. */
  async function replace(stored: StoredPin) {
    const before = await keystore.get('pin');
    try {
      await write(stored);
    } catch (error) {
      if (before !== null) await keystore.set('pin', before).catch(() => undefined);
      throw error;
    }
  }

  async function hashOfNew(pin: string, recipe: Parameters<typeof hashOf>[2]) {
    if (pin.length !== PIN_LENGTH || /\D/.test(pin)) throw new WalletError('unexpected');
    return hashOf(math, pin, recipe);
  }

  async function set(pin: string) {
    const recipe = { format: FORMAT, salt: await random.hex(16) };
    await replace({ ...recipe, hash: await hashOfNew(pin, recipe), failures: 0, waitMs: 0 });
  }

  return {
    set: (pin) => queue(() => set(pin)),

    put: (setId, pin, openId) =>
      queue(async () => {
        const stored = await read();
        if (setId === FIRST_SET && !stored.further?.length) return set(pin);
        const hash = await hashOfNew(pin, stored);
        const pins = pinsOf(stored);
        const depth = pins.findIndex((it) => it.setId === openId);
        const isNew = !pins.some((it) => it.setId === setId);
        const kept = isNew && depth >= 0 ? pins.slice(0, depth + 1) : pins;
        const known = depth >= 0 ? kept.slice(depth) : [];
        if (known.some((it) => it.setId !== setId && it.hash === hash)) {
          throw new WalletError('pinsAlike');
        }
        const further = kept.slice(1).map((it) => (it.setId === setId ? { setId, hash } : it));
        if (isNew) further.push({ setId, hash });
        const firstHash = setId === FIRST_SET ? hash : stored.hash;
        await replace({ ...stored, hash: firstHash, further, waitMs: await timeLeft(stored) });
      }),

    keepOnly: (setIds) =>
      queue(async () => {
        const stored = await read();
        const further = stored.further?.filter(({ setId }) => setIds.includes(setId)) ?? [];
        if (further.length < (stored.further?.length ?? 0)) {
          await replace({ ...stored, further, waitMs: await timeLeft(stored) });
        }
        return further.map(({ setId }) => setId);
      }),

    check: (pin, { only, except } = {}) =>
      queue(async () => {
        const stored = await read();
        const left = await timeLeft(stored);
        if (left > 0) return { right: false, waitMs: left };

        const hash = await hashOf(math, pin, stored);
        // Counted before it is compared: killing the app at the sight of the verdict gains nothing.
        const failures = stored.failures + 1;
        const waitMs = waitAfter(failures);
        await write({ ...stored, failures, waitMs });
        // The innermost wins, or changing a second PIN would be a free guess at the first.
        const match = pinsOf(stored)
          .filter(({ setId }) => setId === (only ?? setId) && setId !== except)
          .filter((it) => it.hash === hash)
          .at(-1);
        if (!match) return { right: false, waitMs };
        // A second PIN takes back its own attempt and no other.
        const isFirst = match.setId === FIRST_SET;
        await write({ ...stored, failures: isFirst ? 0 : stored.failures, waitMs: 0 });
        return { right: true, setId: match.setId };
      }),

    waitLeft: () => queue(async () => timeLeft(await read())),

    clear: () => queue(() => keystore.remove('pin')),
  };
}
