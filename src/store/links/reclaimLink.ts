import { addListener } from '@reduxjs/toolkit';

import { WalletError } from '../../monero/WalletError';
import { changeLedger } from '../ledger/changeLedger';
import { reviewClosed, selectReview } from '../payments/paymentsSlice';
import { reviewPayment } from '../payments/preparePayment';
import type { AppThunk } from '../types';
import { readClaimLink } from './shareLink';
import { selectLink } from './linkSelectors';
import { closeLinkWallet, linkWalletIdOf, signSweep } from './linkWallet';

export const setReclaimWanted =
  (linkId: string, reclaimWanted: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const link = selectLink(getState(), linkId);
    if (link)
      await dispatch(
        changeLedger(link.walletId, () => ({ notes: { [link.txid]: { reclaimWanted } } })),
      );
  };

/** Opens Review on the sweep of a link back to its wallet. Before its funds unlock, it notes the wish. */
export const reclaimLink =
  (linkId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const link = selectLink(getState(), linkId);
    if (!link) throw new WalletError('linkInvalid');
    if (link.state === 'funding') return dispatch(setReclaimWanted(linkId, true));

    const { walletId, memo, claimFee } = link;
    return dispatch(
      reviewPayment(async () => {
        const key = await dispatch(readClaimLink(linkId));
        const close = () => dispatch(closeLinkWallet(linkWalletIdOf(key)));
        // The scan of an old link is a large download. It ends when the user leaves, and after a
        // lock or a fault the next try goes on from where it is.
        dispatch(
          addListener({
            predicate: () => selectReview(getState())?.step !== 'preparing',
            effect(action, { unsubscribe }) {
              unsubscribe();
              if (reviewClosed.match(action)) void close();
            },
          }),
        );
        const sweep = await dispatch(
          signSweep(key, { kind: 'reclaim', walletId, memo, linkId, claimFee }),
        );
        await close();
        return sweep;
      }),
    );
  };
