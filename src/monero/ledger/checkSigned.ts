import { type AtomicText, sumAtomic } from '../amount';
import { WalletError } from '../WalletError';
import type { Coin, SubaddressIndex } from './facts';
import type { Attempt, PaymentIntent } from './Payment';

/** Every figure is read back from the signed bytes, and none is repeated from the order. */
export interface SignedTransaction extends Pick<Attempt, 'txid' | 'blob' | 'fee' | 'coins'> {
  /** A secret: it proves the payment to whoever holds it. */
  transactionKey: string;
  /** In the order of its inputs. */
  keyImages: string[];
  unlockTime: number;
  /** What each address that was asked about gets. For one of the wallet's own, any change too. */
  payouts: { amount: AtomicText; owner: SubaddressIndex | null }[];
}

/**
 * The attempt that a signed transaction makes, if it does exactly what was asked: it spends allowed
 * coins, pays each recipient, and pays all the rest but its fee back to the wallet that signed.
 */
export function checkSigned(
  signed: SignedTransaction,
  { recipients: asked }: PaymentIntent,
  allowed: readonly Coin[],
): Attempt {
  const { txid, blob, fee, coins, keyImages, payouts, unlockTime } = signed;
  const spentImages = new Set<string | null>(keyImages);
  const spent = allowed.filter(({ keyImage }) => spentImages.has(keyImage));
  const available = sumAtomic(spent.map(({ amount }) => amount)) - BigInt(fee);

  const recipients = asked.map(({ address, alias, name, amount }, position) => ({
    address,
    alias,
    name,
    amount: amount === 'max' ? (`${available}` as const) : amount,
    isOwn: payouts[position]?.owner ? (true as const) : undefined,
  }));
  const sumFor = (wanted: (recipient: (typeof recipients)[number]) => boolean) =>
    sumAtomic(recipients.filter(wanted).map(({ amount }) => amount));
  const isPaid = recipients.every(({ address, isOwn, amount }, position) => {
    const paid = BigInt(payouts[position]?.amount ?? 0);
    const due = sumFor((other) => other.address === address);
    return BigInt(amount) > 0n && (isOwn ? paid >= due : paid === due);
  });
  const comesBack = sumAtomic(coins.map(({ amount }) => amount));

  const isAsAsked =
    spent.length === keyImages.length &&
    unlockTime === 0 &&
    isPaid &&
    comesBack === available - sumFor(({ isOwn }) => !isOwn);
  if (!isAsAsked) throw new WalletError('paymentMismatch');

  const places = new Map(spent.map(({ keyImage, outputIndex }) => [keyImage, outputIndex]));
  const inputs = keyImages.map((keyImage) => ({ keyImage, outputIndex: places.get(keyImage) }));
  return { txid, blob, fee, inputs, recipients, coins, cancels: false };
}
