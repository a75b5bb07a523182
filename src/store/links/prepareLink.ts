import { parseAddress } from '../../monero/address';
import { atomicText, sumAtomic } from '../../monero/amount';
import { atMostNormal } from '../../monero/ledger/fees';
import type { PaymentIntent } from '../../monero/ledger/Payment';
import { claimFeeFor } from '../../monero/link/claimFee';
import { WalletError } from '../../monero/WalletError';
import { type PaymentFields, reviewPayment } from '../payments/preparePayment';
import { buildPayment } from '../payments/buildPayment';
import { buildFrom, type BuiltPayment, signPayment } from '../payments/signPayment';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';

/** Opens Review on the payment that funds a new link. */
export const prepareLink =
  (fields: PaymentFields): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      reviewPayment(async () => {
        const trial = await dispatch(buildTrial(fields));
        const funding = await dispatch(buildFunding(trial));
        return dispatch(signPayment({ ...funding, stays: trial.stays }));
      }),
    );

/**
 * A link's address comes from the inputs that pay it, and its claim fee from their fee rate. This
 * payment to the wallet itself finds both, and is never signed.
 */
const buildTrial =
  ({ amount, ...fields }: PaymentFields): AppThunk<Promise<BuiltPayment>> =>
  async (dispatch, getState) => {
    const address = selectWallet(getState(), fields.walletId)?.address;
    if (!address) throw new WalletError('walletNotOpen');
    const trial = await dispatch(
      buildPayment({ ...fields, kind: 'link', recipients: [{ address, amount }] }),
    );

    const [fee, change] = [BigInt(trial.transaction.fee), BigInt(trial.transaction.change)];
    const claimFee = claimFeeFor(
      atMostNormal(fee, trial.transaction.level),
      trial.transaction.weight,
    );
    const intent: PaymentIntent = {
      ...trial.intent,
      recipients: [
        { address, amount: amount === 'max' ? amount : atomicText(BigInt(amount) + claimFee) },
      ],
      claimFee: atomicText(claimFee),
    };
    if (amount === 'max' && sumAtomic(trial.inputs.map((it) => it.amount)) - fee <= claimFee) {
      throw new WalletError('notEnoughFunds');
    }
    const inputsSuffice = amount === 'max' || change >= claimFee + fee;
    return inputsSuffice
      ? { ...trial, intent }
      : dispatch(buildPayment({ ...intent, account: fields.account, coins: fields.coins }));
  };

const buildFunding =
  ({ intent, inputs, transaction }: BuiltPayment): AppThunk<Promise<BuiltPayment>> =>
  async (dispatch, _getState, { engine }) => {
    const [linkId = ''] = transaction.keyImages;
    const address = parseAddress(
      (await engine.linkKey({ walletId: intent.walletId, linkId })).address,
    );
    const recipients = intent.recipients.map(({ amount }) => ({ address, amount }));
    const funding = await dispatch(buildFrom({ ...intent, recipients, linkId }, inputs));
    // It did without that input, so a restore would not find this link. Fewer inputs remain each time.
    return funding.transaction.keyImages[0] === linkId ? funding : dispatch(buildFunding(funding));
  };
