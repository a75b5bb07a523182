import { atomicText } from '../amount';
import { minutesUntil } from '../chain';
import { WalletError } from '../WalletError';
import { isFarOff, type OwnedCoin, unspentCoins } from './coins';
import { amountOf, payingAttempt, type PaymentIntent } from './Payment';
import type { WalletView } from './view';

export interface FeeQuote {
  /** With one input. */
  fee: bigint;
  feePerInput: bigint;
}

/** Tells "not enough" from "not yet". `coins` are all that the payment could use in time. */
export function explainShortfall(
  view: WalletView,
  coins: readonly OwnedCoin[],
  { recipients, account }: PaymentIntent,
  quote: FeeQuote,
): WalletError {
  const { head, digest } = view.facts;
  const asked = recipients.reduce(
    (sum, { amount }) => sum + (amount === 'max' ? 1n : BigInt(amount)),
    0n,
  );
  const canPay = (usable: readonly OwnedCoin[]) =>
    usable.reduce((sum, { amount }) => {
      const worth = BigInt(amount) - quote.feePerInput;
      return worth > 0n ? sum + worth : sum;
    }, quote.feePerInput) >=
    asked + quote.fee;

  const free = coins.filter((coin) => !view.holderOf(coin));
  const soon = free.filter(({ unlockHeight }) => !isFarOff(unlockHeight, head));
  const steps = [...new Set(soon.map(({ unlockHeight }) => unlockHeight))].sort((a, b) => a - b);
  const enoughAt = steps.find(
    (step) => step > head.height && canPay(soon.filter(({ unlockHeight }) => unlockHeight <= step)),
  );
  if (enoughAt !== undefined) {
    const isAll = view.balance.unlocked === 0n;
    const minutes = minutesUntil(enoughAt, head.height);
    return new WalletError(isAll ? 'fundsAllLocked' : 'fundsLocked', { minutes });
  }

  // A payment in doubt gives its coins back if it is cancelled.
  const holding = view.payments.filter(
    ({ state }) => state.status === 'checking' || state.status === 'cancelling',
  );
  const holds = (txid: string) =>
    unspentCoins(digest.transactions, head).filter(
      (coin) => coin.account === account && view.holderOf(coin) === txid,
    );
  const holders = holding
    .map(({ payment }) => payingAttempt(payment))
    .filter(({ txid }) => holds(txid).length > 0);
  const [holder] = holders;
  if (holder && canPay([...soon, ...holders.flatMap(({ txid }) => holds(txid))])) {
    const amount = atomicText(amountOf(holder));
    return new WalletError('fundsReserved', { txid: holder.txid, amount });
  }
  return new WalletError(
    soon.length < free.length && canPay(free) ? 'fundsTimeLocked' : 'notEnoughFunds',
  );
}
