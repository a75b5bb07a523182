import type { KeyMath } from '../../monero/seed/KeyMath';
import type { FileCalls } from './fileCalls';
import type { LinkCalls } from './linkCalls';
import type { NetworkCalls } from './networkCalls';
import type { PaymentCalls } from './paymentCalls';
import type { ProofCalls } from './proofCalls';
import type { QrCalls } from './qrCalls';
import type { SignerCalls } from './signerCalls';
import type { SyncCalls, SyncEvent } from './syncCalls';
import type { WalletCalls } from './walletCalls';

/**
 * Monero's wallet library and the one transport, behind asynchronous calls.
 *
 * Each call takes at most one JSON object and rejects with a `WalletError`. Amounts are atomic units
 * in decimal strings. A "height" of a chain or wallet is a count of blocks, so the newest block is
 * `height - 1` and a transaction has `height - transaction.height` confirmations.
 */
export interface WalletEngine
  extends
    KeyMath,
    NetworkCalls,
    WalletCalls,
    SyncCalls,
    PaymentCalls,
    SignerCalls,
    LinkCalls,
    ProofCalls,
    FileCalls,
    QrCalls {
  /** Returns the function that ends the subscription. */
  subscribe(listener: (event: EngineEvent) => void): () => void;
}

export type EngineEvent = SyncEvent;
