import { editTime } from '../../monero/editTime';
import { indexKey, LOOKAHEAD, MAX_LABEL_LENGTH, nextIndex } from '../../monero/ledger/addressBook';
import type { Subaddress, SubaddressIndex, WalletFacts } from '../../monero/ledger/facts';
import { checkMemo } from '../../monero/ledger/memo';
import { WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';
import { changeLedger } from '../ledger/changeLedger';
import { withAddresses } from '../ledger/readChainChanges';
import type { AppThunk } from '../types';

/** The first one that was never handed out, or undefined past the look-ahead. It is not stored. */
export async function nextSubaddress(services: Services, walletId: string, facts: WalletFacts) {
  const index = nextIndex(facts.subaddresses, facts.digest.highestPaidIndex);
  if (index === null) return undefined;
  return (
    await withAddresses(services, walletId, [{ account: 0, index, label: '', used: false }])
  )[0];
}

/** Receive's "New subaddress". Rejects with `subaddressGap` where a restore would miss its payments. */
export const newSubaddress =
  (walletId: string): AppThunk<Promise<Subaddress>> =>
  async (dispatch, _getState, services) => {
    let next: Subaddress | undefined;
    await dispatch(
      changeLedger(walletId, async ({ facts }) => {
        next = await nextSubaddress(services, walletId, facts);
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
