import { MAX_LABEL_LENGTH } from '../../monero/ledger/addressBook';
import { editOf } from '../../monero/ledger/choices';
import { checkMemo } from '../../monero/ledger/memo';
import type { AppThunk } from '../types';
import { changeLedger } from './changeLedger';

/** No new payment spends a frozen coin. */
export const freezeCoins =
  (walletId: string, keyImages: readonly string[], isFrozen: boolean): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      changeLedger(walletId, ({ facts: { choices } }) => {
        const edits = keyImages.map((it) => [
          it,
          editOf(choices.frozen[it], isFrozen, clock.now()),
        ]);
        return { choices: { frozen: Object.fromEntries(edits) } };
      }),
    );

/** An empty name gives the account its number again. */
export const nameAccount =
  (walletId: string, account: number, text: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      changeLedger(walletId, ({ facts: { choices } }) => {
        const name = checkMemo(text, MAX_LABEL_LENGTH);
        const edit = editOf(choices.accountNames[account], name, clock.now());
        return { choices: { accountNames: { [account]: edit } } };
      }),
    );
