import type { SignedTransaction } from '../../monero/ledger/checkSigned';
import type { SignerRequest } from '../../monero/signer/request';

interface Asked {
  /** From `buildPayment`. */
  unsigned: string;
  /** Those whose payouts are reported. */
  addresses: string[];
}

/**
 * Offline signing. Each `file` is one of `wallet2`'s own messages, in hex. Reading one rejects with
 * `signerWrongStep` or `signerOtherWallet`. `cancelPayments` ends any of these calls.
 */
export interface SignerCalls {
  /** For a watch-only wallet: what `signPayment` would report, with no bytes, no key and a made-up id. */
  outlinePayment(params: { walletId: string } & Asked): Promise<SignedTransaction>;

  /** Asks for these signatures, or with none for the key images that the wallet lacks. */
  askSigner(params: { walletId: string; transactions: Asked[] }): Promise<{ file: string }>;

  /** Each is checked against its proof. Rejects with `signerStale`. */
  takeKeyImages(params: { walletId: string; file: string }): Promise<void>;

  /**
   * Those of `transactions` that the file has signed, with the rings and outputs that were asked for.
   * A payout is read from the signed bytes if the signer gave the transaction's key, and is else the
   * signer's word. Rejects with `signerNotAsked` or `paymentMismatch`.
   */
  takeSigned(params: {
    walletId: string;
    file: string;
    transactions: Asked[];
  }): Promise<{ position: number; signed: SignedTransaction }[]>;

  /** For the signer. Rejects with `signerTimeLock` or `signerUnaccounted`. */
  readRequest(params: { walletId: string; file: string }): Promise<SignerRequest>;

  /** Needs the spend key. Rejects as `readRequest` does, or with `signerNeedsOutputs`. */
  answerRequest(params: { walletId: string; file: string }): Promise<{ file: string }>;
}
