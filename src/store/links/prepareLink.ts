import { parseAddress } from '../../monero/address';
import { atomicText, sumAtomic } from '../../monero/amount';
import { claimFeeAt } from '../../monero/link/claimFee';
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

/** A link's address comes from the inputs that pay it. This payment to itself finds them, unsigned. */
const buildTrial =
  ({ amount, ...fields }: PaymentFields): AppThunk<Promise<BuiltPayment>> =>
  async (dispatch, getState, { config }) => {
    const address = selectWallet(getState(), fields.walletId)?.address;
    if (!address) throw new WalletError('walletNotOpen');
    const claimFee = claimFeeAt(config.usualFeeRate);
    const held = amount === 'max' ? amount : atomicText(sumAtomic([amount, claimFee]));
    const trial = await dispatch(
      buildPayment({ ...fields, kind: 'link', recipients: [{ address, amount: held }] }),
    );
    const available = sumAtomic(trial.inputs.map((it) => it.amount));
    if (available <= sumAtomic([trial.transaction.fee, claimFee])) {
      throw new WalletError('notEnoughFunds');
    }
    return { ...trial, intent: { ...trial.intent, claimFee } };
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
