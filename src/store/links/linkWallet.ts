import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { type Atomic, sumAtomic } from '../../monero/amount';
import { confirmationsOf } from '../../monero/chain';
import { isFarOff, type OwnedCoin, unspentCoins } from '../../monero/ledger/coins';
import type { ChainChanges } from '../../monero/ledger/facts';
import { keyImagesOf, newestAttempt, type PaymentIntent } from '../../monero/ledger/Payment';
import { isUnseen } from '../../monero/ledger/paymentState';
import { type ClaimLink, searchEndOf } from '../../monero/link/claimLink';
import { hasCode, WalletError } from '../../monero/WalletError';
import { selectPayments } from '../ledger/ledgerSelectors';
import type { PreparedPayment } from '../payments/paymentsSlice';
import { buildFrom, signPayment } from '../payments/signPayment';
import { selectKeysOpen } from '../security/securitySelectors';
import { scanGuest } from '../sync/scanGuest';
import { guestLeft } from '../sync/syncSlice';
import { reachNode } from '../sync/syncRound';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { linkScanMoved } from './linksSlice';
import { notReady } from './shareLink';

interface LinkFunds {
  amount: Atomic;
  coins: OwnedCoin[];
  height: number;
}

/** The engine's id for a link's wallet. It gives nothing of the secret away. */
export function linkWalletIdOf({ secret }: ClaimLink): string {
  return `link-${bytesToHex(sha256(hexToBytes(secret)).slice(0, 16))}`;
}

/** Also ends its scan. */
export const closeLinkWallet =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { engine }) => {
    dispatch(guestLeft(walletId));
    // A failure leaves nothing behind but a wallet in memory.
    return engine.deleteWallet({ walletId }).catch(() => undefined);
  };

/**
 * All that a link's address holds, also of later payments to it, which only a scan from its start can
 * see. Rejects with `linkInvalid`, `linkNotReady`, or `linkUsed` and the `txid` that emptied it.
 */
export const scanLink =
  (link: ClaimLink): AppThunk<Promise<LinkFunds>> =>
  async (dispatch, getState, { engine, clock }) => {
    const walletId = linkWalletIdOf(link);
    const { secret, startHeight } = link;
    if (startHeight >= (await dispatch(reachNode())).height) throw new WalletError('linkInvalid');
    if (!selectKeysOpen(getState())) throw new WalletError('walletLocked');
    await engine.openLink({ walletId, secret, height: startHeight });

    const read = async () => {
      const found = await engine.readChanges({ walletId });
      if (!found.hasKeyImages) throw new WalletError('walletLocked');
      refuseDeadLink(link, found);
      return found;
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
      const scanned = dispatch(
        scanGuest(walletId, (await engine.readChanges({ walletId })).height),
      );
      await Promise.race([scanned, foundDead]);
      const { added, pool, height } = await read();
      const present = { height, asOf: clock.now() };
      const coins = unspentCoins([...added, ...pool], present).filter(
        ({ unlockHeight }) => !isFarOff(unlockHeight, present),
      );
      // A coin that the sweep left behind would stay there for good.
      const locked = coins.filter(({ unlockHeight }) => unlockHeight > height).at(-1);
      if (locked || coins.length === 0) {
        throw notReady(confirmationsOf(locked?.height ?? null, height));
      }
      return { amount: sumAtomic(coins.map(({ amount }) => amount)), coins, height };
    } catch (error) {
      if (hasCode(error, 'linkInvalid', 'linkUsed')) await dispatch(closeLinkWallet(walletId));
      throw error;
    } finally {
      unsubscribe();
      dispatch(linkScanMoved(null));
    }
  };

function refuseDeadLink(link: ClaimLink, { added, pool, height }: ChainChanges): void {
  const all = [...added, ...pool];
  const sweep = all.filter(({ spends }) => spends).at(-1);
  if (sweep && unspentCoins(all, { height, asOf: null }).length === 0) {
    throw new WalletError('linkUsed', { txid: sweep.txid });
  }
  if (all.length === 0 && height > searchEndOf(link)) throw new WalletError('linkInvalid');
}

/** Signs the payment that empties a link into one of our wallets. */
export const signSweep =
  (
    link: ClaimLink,
    intent: Pick<PaymentIntent, 'kind' | 'walletId' | 'memo' | 'linkId' | 'claimFee'>,
  ): AppThunk<Promise<PreparedPayment>> =>
  async (dispatch, getState, { engine }) => {
    const { walletId } = intent;
    const sourceWalletId = linkWalletIdOf(link);
    const { coins, height } = await dispatch(scanLink(link));
    const sign = async (sweep: PaymentIntent, from: OwnedCoin[]) => {
      const built = await dispatch(buildFrom(sweep, from)).catch((error: unknown) => {
        throw hasCode(error, 'notEnoughFunds') ? new WalletError('linkTooSmall') : error;
      });
      return withSweptCoin(await dispatch(signPayment(built)));
    };

    const earlier = selectPayments(getState()).find(
      ({ payment, state }) => payment.intent.sourceWalletId === sourceWalletId && isUnseen(state),
    );
    if (earlier) {
      const { payment, state } = earlier;
      if (state.status !== 'checking' || payment.intent.walletId !== walletId) {
        throw new WalletError('linkBeingClaimed');
      }
      // Nodes may refuse its bytes for ever. Both sweeps spend the same coin, so one at most is mined.
      const inputs: (string | null)[] = keyImagesOf(newestAttempt(payment));
      const again = await sign(
        payment.intent,
        coins.filter(({ keyImage }) => inputs.includes(keyImage)),
      );
      return { ...again, replaces: payment.id };
    }

    // Nobody learns this address, so the primary one spares a subaddress.
    const address = selectWallet(getState(), walletId)?.address;
    if (!address) throw new WalletError('walletNotOpen');
    const recipients = [{ address, amount: 'max' as const }];
    const prepared = await sign({ ...intent, recipients, account: 0, sourceWalletId }, coins);
    // The receiving wallet follows the link's coin from here on, and so sees who wins a race.
    const watching = await engine.watchCoins({
      walletId,
      keyImages: keyImagesOf(prepared.attempt),
    });
    // A rival's claim may be in a block that came while this one was built.
    if (watching.height > height) await dispatch(scanLink(link));
    return prepared;
  };

/** The link's wallet has signed, and the payment is kept by the wallet that it pays. */
function withSweptCoin({ attempt, ...prepared }: PreparedPayment): PreparedPayment {
  const coins = attempt.recipients.map(({ amount }) => ({ amount, account: 0, index: 0 }));
  return { ...prepared, attempt: { ...attempt, coins } };
}
