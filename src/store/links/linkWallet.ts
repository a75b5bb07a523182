import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { parseAddress } from '../../monero/address';
import { type Atomic, atomic } from '../../monero/amount';
import { confirmationsOf } from '../../monero/chain';
import { type ClaimLink, searchEndOf } from '../../monero/link/claimLink';
import { hasCode, WalletError } from '../../monero/WalletError';
import type { LinkCalls } from '../../services/engine/linkCalls';
import type { WalletSnapshot } from '../../services/engine/walletCalls';
import { checkNode } from '../network/checkNode';
import {
  isChecking,
  isUnseen,
  newestAttempt,
  type PaymentIntent,
  type PreparedPayment,
} from '../payments/Payment';
import { selectPayments } from '../payments/paymentSelectors';
import { signPayment } from '../payments/signPayment';
import { selectKeysOpen } from '../security/securitySelectors';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { notReady } from './linkRecords';
import { linkScanMoved } from './linksSlice';

type LinkMaker = Parameters<LinkCalls['openLink']>[0]['madeBy'];

/** The engine's id for a link's wallet. It gives nothing of the secret away. */
export function linkWalletIdOf({ secret }: ClaimLink): string {
  return `link-${bytesToHex(sha256(hexToBytes(secret)).slice(0, 16))}`;
}

/** Also ends its scan. */
export const closeLinkWallet =
  (walletId: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { engine }) =>
    // It has no files, so a failure leaves nothing behind.
    engine.deleteWallet({ walletId }).catch(() => undefined);

/** What a link can give now. Rejects with `linkInvalid`, `linkNotReady` or `linkUsed`. */
export const scanLink =
  (link: ClaimLink, madeBy?: LinkMaker): AppThunk<Promise<{ amount: Atomic; height: number }>> =>
  async (dispatch, getState, { engine }) => {
    const walletId = linkWalletIdOf(link);
    const { secret, startHeight } = link;
    if (startHeight >= (await dispatch(checkNode())).height) throw new WalletError('linkInvalid');
    if (!selectKeysOpen(getState())) throw new WalletError('walletLocked');
    await engine.openLink({ walletId, secret, height: startHeight, madeBy });

    const read = async () => {
      const snapshot = await engine.readWallet({ walletId, fromHeight: 0, reservedKeyImages: [] });
      refuseDeadLink(link, snapshot);
      return snapshot;
    };
    let unsubscribe = () => {};
    // A link that is used or was never funded shows that long before the scan is at the tip.
    const foundDead = new Promise<never>((_resolve, reject) => {
      unsubscribe = engine.subscribe((event) => {
        if (event.walletId !== walletId || event.event !== 'syncProgress') return;
        dispatch(linkScanMoved(event.fraction));
        read().catch(reject);
      });
    });

    try {
      await Promise.race([engine.sync({ walletIds: [walletId] }), foundDead]);
      const { accounts, transactions, height } = await read();
      const amount = atomic(accounts[0]?.unlocked ?? '0');
      if (amount === 0n) throw notReady(confirmationsOf(transactions[0]?.height ?? null, height));
      return { amount, height };
    } catch (error) {
      if (hasCode(error, 'linkInvalid', 'linkUsed')) await dispatch(closeLinkWallet(walletId));
      throw error;
    } finally {
      unsubscribe();
      dispatch(linkScanMoved(null));
    }
  };

function refuseDeadLink(link: ClaimLink, { transactions, pool, height }: WalletSnapshot): void {
  const all = [...transactions, ...pool];
  if (all.some(({ spent }) => spent !== '0')) throw new WalletError('linkUsed');
  if (all.length === 0 && height > searchEndOf(link)) throw new WalletError('linkInvalid');
}

/** Signs the payment that empties a link into one of our wallets. */
export const signSweep =
  (
    link: ClaimLink,
    intent: Pick<PaymentIntent, 'kind' | 'walletId' | 'memo' | 'linkId'>,
  ): AppThunk<Promise<PreparedPayment>> =>
  async (dispatch, getState, { engine }) => {
    const { walletId, linkId } = intent;
    const madeBy = linkId === undefined ? undefined : { walletId, sourceKeyImage: linkId };
    const sourceWalletId = linkWalletIdOf(link);
    const { height } = await dispatch(scanLink(link, madeBy));
    const earlier = selectPayments(getState()).find(
      (payment) => payment.intent.sourceWalletId === sourceWalletId && isUnseen(payment),
    );
    if (earlier) {
      if (!isChecking(earlier) || earlier.intent.walletId !== walletId) {
        throw new WalletError('linkBeingClaimed');
      }
      // Nodes may refuse its bytes for ever. Both sweeps spend the same output, so one at most is mined.
      const again = await dispatch(signPayment(earlier.intent, newestAttempt(earlier).keyImages));
      return { ...again, replaces: earlier.id };
    }
    const wallet = selectWallet(getState(), walletId);
    if (!wallet) throw new WalletError('walletNotOpen');

    // Nobody learns this address, so the primary one spares a subaddress.
    const address = parseAddress(wallet.address);
    const prepared = await dispatch(
      signPayment({ ...intent, address, account: 0, amount: 'max', sourceWalletId }),
    ).catch((error: unknown) => {
      throw hasCode(error, 'notEnoughFunds') ? new WalletError('linkTooSmall') : error;
    });
    // The receiving wallet follows the link's output from here on, and so sees who wins a race.
    const { keyImages } = prepared.attempt;
    await engine.watchOutputs({ walletId, keyImages, fromHeight: height });
    return prepared;
  };
