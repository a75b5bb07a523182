import type { AtomicText } from '../../monero/amount';

interface Signed {
  address: string;
  /** Its UTF-8 bytes in hex, since a signature is of exact bytes. */
  message: string;
  signature: string;
}

export type PaymentVerdict =
  | { verdict: 'unknownTransaction' | 'invalid' }
  | {
      verdict: 'valid';
      /** A proof can hold and show that nothing was paid. */
      received: AtomicText;
      /** The node's word, and 0 in the pool. */
      confirmations: number;
      unlockTime: number;
    };

/** Proofs and signatures in `wallet2`'s formats. */
export interface ProofCalls {
  /** An `OutProofV2`, from the main key and any additional ones. Needs no wallet and no node. */
  provePayment(
    params: Omit<Signed, 'signature'> & { txid: string; transactionKeys: string[] },
  ): Promise<{ signature: string }>;

  /** Takes an `OutProof` or an `InProof`. It asks the node for that one transaction. */
  checkPayment(params: Signed & { txid: string }): Promise<PaymentVerdict>;

  /** A `SigV2`. Needs the spend key. Null if the address is not the wallet's. */
  signMessage(
    params: Omit<Signed, 'signature'> & { walletId: string },
  ): Promise<{ signature: string | null }>;

  /** Null for a signature that does not hold. */
  verifyMessage(params: Signed): Promise<{ signedWith: 'spendKey' | 'viewKey' | null }>;
}
