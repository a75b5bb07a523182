import { type Address, addressKind } from '../../monero/address';
import { keysIn } from '../../monero/keys';
import { fitKeys, parseOwnAddress, type TypedKeys } from '../../monero/oldWallet/fitKeys';
import type { WalletCache } from '../../monero/oldWallet/WalletCache';
import { readWalletText } from '../../monero/oldWallet/walletText';
import { parseRestorePoint } from '../../monero/restoreHeight/parseRestorePoint';
import {
  defaultRestoreHeight,
  newWalletHeight,
  newWalletTime,
  type Present,
} from '../../monero/restoreHeight/scanStart';
import { createSeed, deriveSeed, type SeedOptions } from '../../monero/seed/deriveSeed';
import { moneroWordsOf } from '../../monero/seed/moneroWords';
import { POLYSEED_ENTROPY_BYTES } from '../../monero/seed/polyseed';
import { parsePhrase, phraseBirthday, type Phrase } from '../../monero/seed/readPhrase';
import type { Seed } from '../../monero/seed/Seed';
import { indexWordLists, type WordLists } from '../../monero/seed/wordLists';
import { WalletError } from '../../monero/WalletError';
import { selectIsSigner } from '../network/networkSelectors';
import { perStore } from '../perStore';
import { selectChainHeight } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import type { NewWallet } from '../wallets/manageWallets';
import type { Wallet } from '../wallets/Wallet';
import { selectWalletAt } from '../wallets/walletSelectors';

/** A wallet that is not stored yet. It holds the seed, so it stays out of the store. */
export type WalletDraft = Omit<NewWallet, 'name'> & { address?: Address; cache?: WalletCache };

export type RestoredDraft = WalletDraft & { address: Address };

const wordListsOf = perStore(() => ({ lists: null as WordLists | null }));

export const loadWordLists =
  (): AppThunk<Promise<WordLists>> => async (_dispatch, _getState, services) =>
    (wordListsOf(services).lists ??= await indexWordLists(await services.engine.seedWordLists()));

export const readPresent =
  (): AppThunk<Present> =>
  (_dispatch, getState, { clock }) => ({
    clock: Math.floor(clock.now() / 1000),
    chainHeight: selectChainHeight(getState()),
  });

/** Dated by what is known now, before anyone has seen its words and could pay it. */
export const draftNewWallet =
  (): AppThunk<Promise<WalletDraft>> =>
  async (dispatch, _getState, { random, engine }) => {
    const present = dispatch(readPresent());
    const seed = await createSeed(
      await random.bytes(POLYSEED_ENTROPY_BYTES),
      newWalletTime(present),
      engine,
    );
    return { seed, restoreHeight: newWalletHeight(present), startCheck: 'created' };
  };

/** The height for a typed restore point. A Polyseed's birthday is certain, so no guess overrides it. */
export const restoreHeightFor =
  (phrase: Phrase | null, restorePoint: string): AppThunk<number> =>
  (dispatch) => {
    const typed = parseRestorePoint(restorePoint, dispatch(readPresent()));
    const birthday = phrase && phraseBirthday(phrase);
    const own = defaultRestoreHeight(birthday);
    return birthday === null ? (typed ?? own) : Math.min(typed ?? own, own);
  };

/** The height for a typed point. Blank means the wallet's own start. */
export const rescanHeightFor =
  ({ restoreHeight }: Wallet, text: string): AppThunk<number> =>
  (dispatch) => {
    const height = parseRestorePoint(text, dispatch(readPresent())) ?? restoreHeight;
    if (height > restoreHeight) throw new WalletError('rescanTooLate');
    return height;
  };

interface WordOptions extends SeedOptions {
  restorePoint: string;
  /** One that came with the words, or empty. */
  address?: string;
}

export const draftRestoredWallet =
  (phrase: Phrase, options: WordOptions): AppThunk<Promise<RestoredDraft>> =>
  async (dispatch, _getState, { engine }) => {
    const height = dispatch(restoreHeightFor(phrase, options.restorePoint));
    const given = parseOwnAddress(options.address ?? '');
    const draft = await dispatch(draftOf(await deriveSeed(phrase, options, engine), height));
    if (given && addressKind(given) === 'standard' && given !== draft.address) {
      throw new WalletError('seedOtherAddress');
    }
    return draft;
  };

export const draftFromKeys =
  (keys: TypedKeys, restorePoint: string): AppThunk<Promise<RestoredDraft>> =>
  async (dispatch, _getState, { engine }) => {
    const height = dispatch(restoreHeightFor(null, restorePoint));
    return dispatch(draftOf(await fitKeys(keys, engine), height));
  };

/** A wallet in any form of text, with no form to edit it in. Of two starts, the earlier counts. */
export const draftFromText =
  (text: string, options: Omit<WordOptions, 'address'>): AppThunk<Promise<RestoredDraft>> =>
  async (dispatch) => {
    const found = readWalletText(text);
    const given = parseRestorePoint(options.restorePoint, dispatch(readPresent()));
    const own = found.restorePoint === '' ? null : Number(found.restorePoint.replace(/\D/g, ''));
    const isOwnEarlier = own !== null && (given === null || own < given);
    const restorePoint = isOwnEarlier ? found.restorePoint : options.restorePoint;
    if (found.form === 'keys') return dispatch(draftFromKeys(found.keys, restorePoint));
    const phrase = parsePhrase(found.words, await dispatch(loadWordLists()));
    const passphrase = found.passphrase || options.passphrase;
    const { address } = found;
    return dispatch(draftRestoredWallet(phrase, { ...options, passphrase, address, restorePoint }));
  };

/** Rejects with `walletExists` before the user goes any further, unless a cache can add to that wallet. */
export const draftOf =
  (seed: Seed, restoreHeight: number, cache?: WalletCache): AppThunk<Promise<RestoredDraft>> =>
  async (_dispatch, getState, { engine }) => {
    if (!seed.spendKey && selectIsSigner(getState())) throw new WalletError('watchOnlyCannotSign');
    const { address } = await engine.primaryAddress(keysIn(seed));
    const twin = selectWalletAt(getState(), address);
    if (twin && !cache) throw new WalletError('walletExists', { name: twin.name });
    return { seed, address, restoreHeight, startCheck: 'restored', cache };
  };

/** The 25 English words of a spend key, which every Monero wallet reads. */
export const equalWordsOf =
  (spendKey: string): AppThunk<Promise<string[]>> =>
  async (_dispatch, _getState, { engine }) => {
    const english = (await engine.seedWordLists()).find(({ language }) => language === 'English');
    if (!english) throw new WalletError('unexpected');
    return moneroWordsOf(english, spendKey);
  };
