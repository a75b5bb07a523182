import { seedOfKeys, watchOnlySeed } from '../../monero/oldWallet/fitKeys';
import { lookaheadFor, type WalletCache } from '../../monero/oldWallet/WalletCache';
import {
  MAX_WALLET_FILE_BYTES,
  passwordsFor,
  type WalletFile,
  walletFileTooLarge,
} from '../../monero/oldWallet/walletFiles';
import { parseRestorePoint } from '../../monero/restoreHeight/parseRestorePoint';
import { deriveSeed } from '../../monero/seed/deriveSeed';
import { parsePhrase } from '../../monero/seed/readPhrase';
import type { Seed } from '../../monero/seed/Seed';
import { hasCode, WalletError } from '../../monero/WalletError';
import type { WalletEngine } from '../../services/engine/WalletEngine';
import { inQueue } from '../queues';
import { withoutLeaving } from '../security/leaving';
import type { AppThunk } from '../types';
import { draftOf, loadWordLists, readPresent, type RestoredDraft } from './draftWallet';

/** Each is one message to the engine, and the screen draws between them. */
const PART_BYTES = 1 << 20;
/** Few enough to be the arguments of one call. */
const RUN_BYTES = 1 << 13;

/** Nothing if the user cancels. */
export const pickWalletFiles =
  (): AppThunk<Promise<Uint8Array[]>> =>
  (dispatch, _getState, { files }) =>
    dispatch(withoutLeaving(files.pick({ maxBytes: MAX_WALLET_FILE_BYTES, multiple: true }))).catch(
      (error: unknown) =>
        Promise.reject(hasCode(error, 'fileTooLarge') ? walletFileTooLarge() : error),
    );

/** The file's own start is sure, so a typed point can only make it earlier. */
export const draftFromFile =
  (file: WalletFile, password: string, restorePoint: string): AppThunk<Promise<RestoredDraft>> =>
  async (dispatch, _getState, services) => {
    const present = dispatch(readPresent());
    const typed = parseRestorePoint(restorePoint, present);
    const { spendKey, publicSpendKey, viewKey, restoreHeight, lookahead, cache } = await inQueue(
      services,
      'old wallet',
      () => openFile(services.engine, file, password),
    );
    const fromKeys = spendKey
      ? seedOfKeys(spendKey, viewKey)
      : watchOnlySeed(publicSpendKey, viewKey);
    const seed = (cache && (await dispatch(wordsIn(cache, fromKeys)))) ?? fromKeys;
    const start = Math.min(restoreHeight, typed ?? Infinity, cache?.firstHeight ?? Infinity);
    // A wallet that was made offline has guessed its height.
    const height = start > (present.chainHeight ?? start) ? 0 : start;
    const wider = lookaheadFor(lookahead, cache);
    return { ...(await dispatch(draftOf(seed, height, cache ?? undefined))), lookahead: wider };
  };

async function openFile(engine: WalletEngine, { keys, cache }: WalletFile, typed: string) {
  for (const password of passwordsFor(typed)) {
    const params = { keys: toBase64(keys), password };
    // The keys alone first, so that a wrong password does not wait for a large cache.
    const alone = await engine.openWalletFile({ ...params, withCache: false });
    if ('refusal' in alone && alone.refusal === 'walletFilePassword') continue;
    if ('refusal' in alone) throw new WalletError(alone.refusal);
    if (!cache) return alone;

    for (let start = 0; start < cache.length; start += PART_BYTES) {
      const part = toBase64(cache.subarray(start, start + PART_BYTES));
      await engine.holdCachePart({ part, isFirst: start === 0 });
    }
    const both = await engine.openWalletFile({ ...params, withCache: true });
    if (!('refusal' in both)) return both;
    // A second keys file differs from the first by a few bytes, and a cache by many thousands.
    throw new WalletError(cache.length < 2 * keys.length ? 'walletSeveral' : both.refusal);
  }
  throw new WalletError('walletFilePassword');
}

/** Both steps are native, where a library's loop over 100 MB would take Hermes minutes. */
function toBase64(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += RUN_BYTES) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + RUN_BYTES));
  }
  return btoa(text);
}

/** The words that Feather has kept, if they give these very keys. */
const wordsIn =
  ({ seed: { words, passphrase } }: WalletCache, keys: Seed): AppThunk<Promise<Seed | null>> =>
  async (dispatch, _getState, { engine }) => {
    if (words === '' || keys.viewKey) return null;
    try {
      const phrase = parsePhrase(words, await dispatch(loadWordLists()));
      const seed = await deriveSeed(phrase, { passphrase, derivation: 'direct' }, engine);
      return seed.spendKey === keys.spendKey ? seed : null;
    } catch {
      // Such as its 14-word seeds. The keys are all that a restore needs.
      return null;
    }
  };
