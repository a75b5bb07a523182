import type { AtomicText } from '../../monero/amount';
import type { SignedTransaction } from '../../monero/ledger/checkSigned';
import type { FeeLevel, FeeQuotes } from '../../monero/ledger/fees';

export interface PaymentOrder {
  walletId: string;
  /** The key images of the coins that it may spend: unlocked, and all of one account. */
  coins: string[];
  /** Up to 15. `'max'` sends all of the coins, less the fee. It and a payment id stand alone. */
  recipients: { address: string; amount: AtomicText | 'max' }[];
  /** Pays the only recipient in this many equal outputs. */
  parts?: number;
  /** Unset, `wallet2` chooses by how full the blocks are. */
  level?: FeeLevel;
  /** For each level, in atomic units a byte. A dearer node is refused with `feeTooHigh`. */
  maxFeeRates: number[];
}

export interface UnsignedTransaction {
  /** For `signPayment`. It shows which ring members are real, so it is stored only while it awaits a signer. */
  unsigned: string;
  /** In the order of its inputs. */
  keyImages: string[];
  fee: AtomicText;
  change: AtomicText;
  weight: number;
  level: FeeLevel;
}

export type BroadcastAnswer =
  { accepted: true } | { accepted: false; reason: 'doubleSpend' | 'feeTooLow' | 'invalid' };

export interface PaymentCalls {
  /** Asks the node what a transaction with this many outputs costs. `cancelPayments` ends it. */
  quoteFees(params: {
    walletId: string;
    outputs: number;
    maxFeeRates: number[];
  }): Promise<FeeQuotes>;

  /**
   * Has `wallet2` choose the inputs, decoys and fee of exactly one transaction. It needs the node and
   * the view key, holds up no other call, and stores only the rings. Rejects with `notEnoughFunds`,
   * `paymentTooLarge`, `feeTooHigh`, or the node's fault.
   */
  buildPayment(order: PaymentOrder): Promise<UnsignedTransaction>;

  /** Needs the spend key and no node. It reports what the result pays to each of `addresses`. */
  signPayment(params: {
    walletId: string;
    unsigned: string;
    addresses: string[];
  }): Promise<SignedTransaction>;

  /** Every build and signing that was asked for earlier rejects with `stopped`. */
  cancelPayments(): Promise<void>;

  /**
   * Posts the bytes, ahead of the feed. Needs no wallet. Neither a refusal nor a rejection
   * proves that the transaction did not reach the network.
   */
  broadcast(params: { blob: string }): Promise<BroadcastAnswer>;
}
