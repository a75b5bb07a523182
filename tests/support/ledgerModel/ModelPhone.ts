// The store's and the engine's parts in a few lines each, around the real ledger.
import { applyChanges, needsWholeChain, withNotes } from '../../../src/monero/ledger/changes';
import { confirmationChanges } from '../../../src/monero/ledger/confirm';
import { NO_FACTS } from '../../../src/monero/ledger/facts';
import { trackPayments } from '../../../src/monero/ledger/paymentState';
import { viewOf } from '../../../src/monero/ledger/view';
import type { ModelChain, ModelTransaction } from './ModelChain';

export const WALLETS = ['first', 'second'];
export const FEE = 3n;

export class ModelPhone {
  now = 1e12;
  readonly wallets = Object.fromEntries(
    WALLETS.map((id) => [id, { facts: NO_FACTS, chain: [], scanned: [] }]),
  );

  constructor(private readonly node: ModelChain) {}

  view(id: string, facts = this.wallets[id].facts) {
    return viewOf(id, facts, this.transfersTo(id));
  }

  views() {
    return WALLETS.map((id) => this.view(id));
  }

  commit(id: string, changes): void {
    const wallet = this.wallets[id];
    const kept = wallet.chain.slice(0, changes.chain?.kept);
    const { facts, added } = applyChanges(wallet.facts, changes, {
      now: this.now,
      transfersIn: this.transfersTo(id).map(({ payment }) => payment),
      wholeChain: needsWholeChain(wallet.facts, changes) ? kept : undefined,
    });
    wallet.chain = kept.concat(added);
    wallet.facts = { ...facts, notes: withNotes(facts.notes, changes.notes ?? {}) };
  }

  sync(id: string): void {
    const wallet = this.wallets[id];
    const owned = new Map();
    const seenBy = (transaction) => {
      const { txid, height = null, firstIndex, fee, unlockTime, inputs, outputs } = transaction;
      const spends = inputs.flatMap(({ keyImage }) => owned.get(keyImage) ?? []);
      const coins = outputs.flatMap(({ owner, amount, ...coin }, position) => {
        const place = height === null ? {} : { outputIndex: firstIndex + position };
        return owner === id ? { ...coin, ...place, amount: `${amount}` } : [];
      });
      for (const { keyImage, amount, account } of height === null ? [] : coins) {
        owned.set(keyImage, { keyImage, amount, account });
      }
      if (spends.length + coins.length === 0) return [];
      const timestamp = Math.floor(this.now / 1000);
      const facts = { txid, height, timestamp, fee: `${fee}`, coins, unlockTime };
      return { source: transaction, facts: spends.length > 0 ? { ...facts, spends } : facts };
    };
    const found = this.node.mined.flatMap(seenBy);
    const pool = this.node.pool.flatMap((it) => seenBy({ ...it, height: null }));
    let kept = 0;
    while (kept < found.length && found[kept].source === wallet.scanned[kept]) kept++;
    wallet.scanned = found.map(({ source }) => source);
    this.commit(id, {
      chain: {
        ...{ cursor: '', height: this.node.height, kept, hasKeyImages: true, atTip: true },
        added: found.slice(kept).map(({ facts }) => facts),
        pool: pool.map(({ facts }) => facts),
      },
    });
  }

  /** Signs, and stores what Confirm stores. Throws the app's refusal. */
  confirm(intent, coins, { order = undefined, replaces = undefined, cancels = false }) {
    const { walletId, targetWalletId } = intent;
    const all = `${coins.reduce((sum, coin) => sum + BigInt(coin.amount), -FEE)}`;
    const recipients = intent.recipients.map((it) =>
      it.amount === 'max' ? { ...it, amount: all } : it,
    );
    const inputs = coins.map(({ keyImage, outputIndex }) => ({ keyImage, outputIndex }));
    const output = (owner, value, index) => {
      return { owner, amount: value, account: 0, index, keyImage: this.node.newId() };
    };
    const sumOf = (items) => items.reduce((sum, { amount }) => sum + BigInt(amount), 0n);
    const parts = BigInt(intent.parts ?? 1);
    const shares = ({ address, amount }) =>
      Array.from({ length: Number(parts) }, (_, part) => {
        const share = BigInt(amount) / parts + (part < BigInt(amount) % parts ? 1n : 0n);
        return output(address, share, 1);
      });
    const change = output(walletId, sumOf(coins) - FEE - sumOf(recipients), 0);
    const outputs = [...recipients.flatMap(shares), change].filter((it) => it.amount > 0n);
    const signed: ModelTransaction = { txid: this.node.newId(), inputs, outputs, fee: FEE, order };
    const attempt = {
      ...{ txid: signed.txid, blob: signed.txid, fee: `${FEE}`, inputs, recipients, cancels },
      coins: outputs
        .filter(({ owner }) => owner === walletId)
        .map(({ account, index, ...coin }) => ({ account, index, amount: `${coin.amount}` })),
    };
    const confirmation = { intent, attempt, replaces };
    const changes = confirmationChanges(
      this.view(walletId),
      this.wallets[walletId].chain,
      this.views(),
      confirmation,
      this.now,
    );
    if (targetWalletId && !cancels) {
      const notes = { [signed.txid]: { kind: 'transfer', otherWalletId: walletId } };
      this.commit(targetWalletId, { notes });
    }
    this.commit(walletId, changes);
    return { signed, payment: changes.payment };
  }

  private transfersTo(id: string) {
    return WALLETS.flatMap((from) => trackPayments(this.wallets[from].facts)).filter(
      ({ payment }) => payment.intent.targetWalletId === id,
    );
  }
}
