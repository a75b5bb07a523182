import { parseAddress } from '../../monero/address';
import { atomicText } from '../../monero/amount';
import { claimFeeFor } from '../../monero/link/claimFee';
import { WalletError } from '../../monero/WalletError';
import type { PaymentIntent, PreparedPayment } from '../payments/Payment';
import { reviewPayment } from '../payments/preparePayment';
import { signPayment } from '../payments/signPayment';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { linkChange, secretChange } from './linkRecords';
import type { PaymentLink } from './PaymentLink';

type LinkOrder = Pick<PaymentIntent, 'walletId' | 'account' | 'amount' | 'memo'>;

/** Opens Review on the payment that funds a new link. Confirm stores the link with it. */
export const prepareLink =
  (order: LinkOrder): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(reviewPayment(async () => dispatch(signFunding(await dispatch(signDraft(order))))));

/**
 * A link's address comes from the inputs that pay it, and its claim fee from their fee rate. This
 * payment to the wallet itself finds both, and is never sent.
 */
const signDraft =
  ({ walletId, account, amount, memo }: LinkOrder): AppThunk<Promise<PreparedPayment>> =>
  async (dispatch, getState) => {
    const wallet = selectWallet(getState(), walletId);
    if (!wallet) throw new WalletError('walletNotOpen');
    const address = parseAddress(wallet.address);
    const asked = { kind: 'link', walletId, account, amount, memo, address } as const;
    const draft = await dispatch(signPayment(asked));

    const { fee, change, blob } = draft.attempt;
    const claimFee = claimFeeFor(BigInt(fee), blob.length / 2);
    const intent: PaymentIntent = {
      ...draft.intent,
      amount: amount === 'max' ? amount : atomicText(BigInt(amount) + claimFee),
      claimFee: atomicText(claimFee),
    };
    if (amount === 'max' && BigInt(draft.attempt.amount) <= claimFee) {
      throw new WalletError('notEnoughFunds');
    }
    const inputsSuffice = amount === 'max' || BigInt(change) >= claimFee + BigInt(fee);
    return inputsSuffice ? { ...draft, intent } : dispatch(signPayment(intent));
  };

const signFunding =
  (draft: PreparedPayment): AppThunk<Promise<PreparedPayment>> =>
  async (dispatch, _getState, services) => {
    const { walletId, memo, claimFee = '0' } = draft.intent;
    const [id = ''] = draft.attempt.keyImages;
    const key = await services.engine.linkKey({ walletId, sourceKeyImage: id });
    const intent = { ...draft.intent, address: parseAddress(key.address), linkId: id };
    const funding = await dispatch(signPayment(intent, draft.attempt.keyImages));
    // It did without that input, so a restore would not find this link. Fewer inputs remain each time.
    if (funding.attempt.keyImages[0] !== id) return dispatch(signFunding(funding));

    const link: PaymentLink = {
      id,
      walletId,
      txid: funding.attempt.txid,
      amount: atomicText(BigInt(funding.attempt.amount) - BigInt(claimFee)),
      memo,
      createdAt: services.clock.now(),
      height: null,
      confirmations: 0,
      spentBy: null,
      cameBack: false,
      reclaimWanted: false,
    };
    return {
      ...funding,
      alsoStore: [linkChange(link), await secretChange(services, link, key.secret)],
    };
  };
