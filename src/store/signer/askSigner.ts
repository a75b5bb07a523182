// The watching phone's half of offline signing. What it asks follows from its ledger, so there is no
// state of its own to lose.
import { checkSigned } from '../../monero/ledger/checkSigned';
import { withoutRequests } from '../../monero/ledger/Payment';
import { awaitsSignature, indexChain, notInDoubt } from '../../monero/ledger/paymentState';
import { kindOf } from '../../monero/signer/messages';
import { WalletError } from '../../monero/WalletError';
import { changeLedger } from '../ledger/changeLedger';
import { selectFacts, selectPayment, selectView } from '../ledger/ledgerSelectors';
import { settleWallet } from '../ledger/settleWallet';
import { transactionKeyId } from '../payments/readTransactionKey';
import { sendPayment } from '../payments/sendPayment';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk, RootState } from '../types';

const selectUnsigned = (state: RootState, walletId: string) =>
  selectView(state, walletId).payments.filter((it) => awaitsSignature(it.state));

const askedOf = (unsigned: ReturnType<typeof selectUnsigned>) =>
  unsigned.map(({ state: { attempt } }) => ({
    unsigned: attempt.unsigned ?? '',
    addresses: attempt.recipients.map(({ address }) => address),
  }));

/** Changes whenever there is something else to ask. Empty when there is nothing. */
export function selectQuestion(state: RootState, walletId: string): string {
  const txids = selectUnsigned(state, walletId).map((it) => it.state.attempt.txid);
  return txids.join() || (selectView(state, walletId).balance.unseen > 0n ? 'key images' : '');
}

/** For every payment that awaits its signature, or with none for the missing key images. */
export const askSigner =
  (walletId: string): AppThunk<Promise<string>> =>
  async (_dispatch, getState, { engine }) => {
    const transactions = askedOf(selectUnsigned(getState(), walletId));
    return (await engine.askSigner({ walletId, transactions })).file;
  };

export type AnswerOutcome = 'updated' | 'sent' | 'checking';

export const takeAnswer =
  (walletId: string, file: string): AppThunk<Promise<AnswerOutcome>> =>
  async (dispatch, _getState, { engine }) => {
    const outcome =
      kindOf(file) === 'xmr-txsigned'
        ? await dispatch(sendSigned(walletId, file))
        : await engine.takeKeyImages({ walletId, file }).then(() => 'updated' as const);
    // The next round does the same, so a failure here must not read as the answer's.
    await dispatch(settleWallet(walletId, null)).catch(() => undefined);
    dispatch(syncRequested());
    return outcome;
  };

/** The PIN approved each when it was asked for. All are checked before any is stored. */
const sendSigned =
  (walletId: string, file: string): AppThunk<Promise<'sent' | 'checking'>> =>
  async (dispatch, getState, { engine, vault }) => {
    const unsigned = selectUnsigned(getState(), walletId);
    const answers = await engine.takeSigned({ walletId, file, transactions: askedOf(unsigned) });
    const chain = indexChain(selectFacts(getState(), walletId));
    const payments = await Promise.all(
      answers.map(async ({ position, signed }) => {
        const tracked = unsigned[position];
        if (!tracked) throw new WalletError('unexpected');
        const { unsigned: _bytes, ...asked } = tracked.state.attempt;
        const intent = { ...tracked.payment.intent, memo: tracked.memo };
        const coins = asked.inputs.flatMap((input) => chain.coinFor(input) ?? []);
        const { txid, blob, fee } = checkSigned(
          signed,
          { ...intent, recipients: asked.recipients },
          coins,
        );
        if (fee !== asked.fee) throw new WalletError('paymentMismatch');
        const key = signed.transactionKey;
        return {
          intent,
          attempt: { ...asked, txid, blob },
          replaces: tracked.payment.id,
          sealedTransactionKey: key ? await vault.seal(transactionKeyId(txid), key) : undefined,
        };
      }),
    );
    const outcomes = [];
    for (const payment of payments) outcomes.push(await dispatch(sendPayment(payment)));
    return outcomes.includes('checking') ? 'checking' : 'sent';
  };

/** Its coins are free again. The signer may have signed it, so a second try must spend one of them. */
export const dropUnsigned =
  (paymentId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const walletId = selectPayment(getState(), paymentId)?.payment.intent.walletId ?? '';
    await dispatch(
      changeLedger(walletId, () => {
        const tracked = selectPayment(getState(), paymentId);
        if (!tracked || !awaitsSignature(tracked.state)) throw notInDoubt(tracked?.state);
        return { payment: withoutRequests(tracked.payment) };
      }),
    );
  };
