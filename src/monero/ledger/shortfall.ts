import { atomicText } from '../amount';
import { minutesUntil } from '../chain';
import { WalletError } from '../WalletError';
import { isFrozen } from './choices';
import { isFarOff, isUnseenCoin, type OwnedCoin, unspentCoins } from './coins';
import { amountOf, payingAttempt } from './Payment';
import { askedBy, byAccount, type Order, type Purse } from './purse';
import { isDust, reachOf, type Terms, yieldOf } from './selection';
import { isSpendable, type WalletView } from './view';

/** Why no offer can pay the order: "not enough", "not yet", or "not from these coins". */
export function explainShortfall(purse: Purse, order: Order, terms: Terms): WalletError {
  const { view, coins, allowed, spendable } = purse;
  const { head, choices } = view.facts;
  const asked = askedBy(order);
  const least = BigInt(terms.outputs);
  const amount = asked === 'max' ? least : asked;
  const worthOf = (some: readonly OwnedCoin[]) =>
    yieldOf(
      some.filter((coin) => !isDust(coin, terms.quote)),
      terms.quote,
    );
  const canPay = (some: readonly OwnedCoin[]) =>
    byAccount(some).some((it) => worthOf(it) >= amount);

  const crowded = byAccount(spendable).find((it) => worthOf(it) >= amount);
  const most = crowded ? reachOf(crowded, terms) : 0n;
  if (most > 0n && most < amount) {
    const account = crowded?.[0]?.account ?? 0;
    return new WalletError('paymentTooLarge', { amount: atomicText(most), account });
  }
  const allSpendable = coins.filter((coin) => isSpendable(view, coin));
  const [able] = byAccount(allSpendable).find((it) => reachOf(it, terms) >= amount) ?? [];
  if (able && !order.coins && able.account !== (order.account ?? able.account)) {
    return new WalletError('fundsInOtherAccount', { account: able.account });
  }

  const free = allowed.filter((coin) => !view.holderOf(coin) && !isUnseenCoin(coin));
  const thawed = free.filter((coin) => !isFrozen(choices, coin));
  const soon = thawed.filter(({ unlockHeight }) => !isFarOff(unlockHeight, head));
  const enoughAt = [...new Set(soon.map(({ unlockHeight }) => unlockHeight))]
    .filter((step) => step > head.height)
    .sort((a, b) => a - b)
    .find((step) => canPay(soon.filter(({ unlockHeight }) => unlockHeight <= step)));
  if (enoughAt !== undefined) {
    const minutes = minutesUntil(enoughAt, head.height);
    const isAll = view.balance.unlocked === 0n;
    return new WalletError(isAll ? 'fundsAllLocked' : 'fundsLocked', { minutes });
  }
  if (order.coins) {
    return new WalletError(worthOf(spendable) >= amount ? 'fundsAcrossAccounts' : 'coinsShort');
  }

  const holders = holdersOf(view, order.account);
  const [holder] = holders;
  if (holder && canPay([...soon, ...holders.flatMap((it) => it.coins)])) {
    const { attempt } = holder;
    return new WalletError('fundsReserved', {
      txid: attempt.txid,
      amount: atomicText(amountOf(attempt)),
    });
  }
  const unseen = allowed.filter(isUnseenCoin);
  if (unseen.length > 0 && canPay(soon.concat(unseen))) return new WalletError('fundsUnseen');
  if (soon.length < thawed.length && canPay(thawed)) return new WalletError('fundsTimeLocked');
  if (thawed.length < free.length && canPay(free)) return new WalletError('fundsFrozen');
  if (
    byAccount(coins).length > 1 &&
    asked !== 'max' &&
    !canPay(coins) &&
    worthOf(coins) >= amount
  ) {
    return new WalletError('fundsAcrossAccounts');
  }
  if (allowed.length === 0) return new WalletError('nothingToSend');
  return new WalletError(worthOf(allowed) < least ? 'onlyDust' : 'notEnoughFunds');
}

/** A payment in doubt gives its coins back if it is cancelled. */
function holdersOf(view: WalletView, account: number | undefined) {
  const { digest, head } = view.facts;
  const unspent = unspentCoins(digest.transactions, head).filter(
    (coin) => coin.account === (account ?? coin.account),
  );
  return view.payments
    .filter(({ state }) => state.status === 'checking' || state.status === 'cancelling')
    .map(({ payment }) => payingAttempt(payment))
    .map((attempt) => ({
      attempt,
      coins: unspent.filter((it) => view.holderOf(it) === attempt.txid),
    }))
    .filter(({ coins }) => coins.length > 0);
}
