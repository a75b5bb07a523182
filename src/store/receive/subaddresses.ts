import { editTime } from '../../monero/editTime';
import {
  indexKey,
  LOOKAHEAD,
  MAX_LABEL_LENGTH,
  nextIndices,
} from '../../monero/ledger/addressBook';
import type { Subaddress, SubaddressIndex, WalletFacts } from '../../monero/ledger/facts';
import { checkMemo } from '../../monero/ledger/memo';
import { WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';
import { changeLedger } from '../ledger/changeLedger';
import { withAddresses } from '../ledger/readChainChanges';
import type { AppThunk } from '../types';

/** The first ones that were never handed out: fewer or none past the look-ahead. They are not stored. */
export function nextSubaddresses(
  services: Services,
  walletId: string,
  { subaddresses, digest }: WalletFacts,
  account: number,
  count = 1,
): Promise<Subaddress[]> {
  const entries = nextIndices(subaddresses, digest.highestPaid, account, count).map((index) => ({
    account,
    index,
    label: '',
    used: false,
  }));
  return withAddresses(services, walletId, entries);
}

/** Receive's "New subaddress". Rejects with `subaddressGap` where a restore would miss its payments. */
export const newSubaddress =
  (walletId: string, account = 0): AppThunk<Promise<Subaddress>> =>
  async (dispatch, _getState, services) => {
    let next: Subaddress | undefined;
    await dispatch(
      changeLedger(walletId, async ({ facts }) => {
        [next] = await nextSubaddresses(services, walletId, facts, account);
        return next ? { subaddresses: [next] } : null;
      }),
    );
    if (!next) throw new WalletError('subaddressGap', { limit: LOOKAHEAD.indices - 1 });
    return next;
  };

export const labelSubaddress =
  (walletId: string, subaddress: SubaddressIndex, text: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      changeLedger(walletId, ({ facts }) => ({
        subaddresses: facts.subaddresses
          .filter((entry) => indexKey(entry) === indexKey(subaddress))
          .map((entry) => ({
            ...entry,
            label: checkMemo(text, MAX_LABEL_LENGTH),
            editedAt: editTime(clock.now(), entry.editedAt),
          })),
      })),
    );
