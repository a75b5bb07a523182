import type { Address } from '../../monero/address';
import { parseRestorePoint } from '../../monero/restoreHeight/parseRestorePoint';
import {
  defaultRestoreHeight,
  newWalletHeight,
  newWalletTime,
  type Present,
} from '../../monero/restoreHeight/scanStart';
import { createSeed, deriveSeed, type SeedOptions } from '../../monero/seed/deriveSeed';
import { POLYSEED_ENTROPY_BYTES } from '../../monero/seed/polyseed';
import { phraseBirthday, type Phrase } from '../../monero/seed/readPhrase';
import { indexWordLists, type WordLists } from '../../monero/seed/wordLists';
import { WalletError } from '../../monero/WalletError';
import { perStore } from '../perStore';
import { selectChainHeight } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import type { NewWallet } from '../wallets/manageWallets';
import type { Wallet } from '../wallets/Wallet';
import { selectWallets } from '../wallets/walletSelectors';

/** A wallet that is not stored yet. It holds the seed, so it stays out of the store. */
export type WalletDraft = Omit<NewWallet, 'name'>;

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

/** Rejects with `walletExists` before the user goes any further. */
export const draftRestoredWallet =
  (
    phrase: Phrase,
    options: SeedOptions & { restorePoint: string },
  ): AppThunk<Promise<RestoredDraft>> =>
  async (dispatch, getState, { engine }) => {
    const height = dispatch(restoreHeightFor(phrase, options.restorePoint));
    const seed = await deriveSeed(phrase, options, engine);
    const { address } = await engine.primaryAddress({ spendKey: seed.spendKey });
    const twin = selectWallets(getState()).find((wallet) => wallet.address === address);
    if (twin) throw new WalletError('walletExists', { name: twin.name });
    return { seed, address, restoreHeight: height, startCheck: 'restored' };
  };
