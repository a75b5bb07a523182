import type { AtomicText } from '../../monero/amount';

export interface PaymentOrder {
  walletId: string;
  account: number;
  address: string;
  /** `'max'` sends all that may be used, less the fee. */
  amount: AtomicText | 'max';
  /** Never spent. Outputs that are spent in the pool are left alone too. */
  reservedKeyImages: string[];
  /** Spend from these alone, even where they are reserved or spent in the pool. */
  onlyKeyImages?: string[];
  /** Atomic units a byte. A dearer node is refused with `feeTooHigh`. */
  maxFeeRate: number;
}

/** Every figure is read back from the transaction that was built. */
export interface SignedTransaction {
  txid: string;
  /** The bytes to broadcast, in hex. */
  blob: string;
  /** A secret: it proves the payment to whoever holds it. */
  transactionKey: string;
  address: string;
  amount: AtomicText;
  fee: AtomicText;
  change: AtomicText;
  weight: number;
  /** In the order of its inputs. */
  keyImages: string[];
}

export type BroadcastAnswer =
  { accepted: true } | { accepted: false; reason: 'doubleSpend' | 'feeTooLow' | 'invalid' };

export interface PaymentCalls {
  /**
   * Builds and signs exactly one transaction and changes nothing in the wallet. Rejects with
   * `notEnoughFunds` (details: `fee`, where it is known), `paymentTooLarge`, `feeTooHigh`,
   * `walletLocked`, or the node's fault.
   */
  preparePayment(order: PaymentOrder): Promise<SignedTransaction>;

  /**
   * Posts the bytes, ahead of the feed. Needs no wallet. Neither a refusal nor a rejection
   * proves that the transaction did not reach the network.
   */
  broadcast(params: { blob: string }): Promise<BroadcastAnswer>;
}
