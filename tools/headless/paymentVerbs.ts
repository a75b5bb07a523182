import { parseAddress } from '../../src/monero/address';
import { atomicText, sumAtomic } from '../../src/monero/amount';
import { amountOf, isToItself, keyImagesOf } from '../../src/monero/ledger/Payment';
import { isOpen } from '../../src/monero/ledger/paymentState';
import { WalletError } from '../../src/monero/WalletError';
import { selectPayment, selectPayments } from '../../src/store/ledger/ledgerSelectors';
import { checkClaim, openClaimLink, prepareClaim } from '../../src/store/links/claimLink';
import { selectClaim } from '../../src/store/links/linkSelectors';
import { prepareLink } from '../../src/store/links/prepareLink';
import { reclaimLink } from '../../src/store/links/reclaimLink';
import { readLinkUrl } from '../../src/store/links/shareLink';
import { broadcastPayment } from '../../src/store/payments/broadcastPayment';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { reviewClosed, selectReview, transactionsOf } from '../../src/store/payments/paymentsSlice';
import { prepareMerge, prepareSplit } from '../../src/store/payments/prepareMoves';
import { preparePayment } from '../../src/store/payments/preparePayment';
import {
  dropRest,
  prepareRest,
  prepareTransfer,
  type TransferFields,
} from '../../src/store/payments/prepareTransfer';
import { priceLevels } from '../../src/store/payments/quoteFees';
import { readTransactionKey } from '../../src/store/payments/readTransactionKey';
import {
  pauseResending,
  prepareCancel,
  preparePayAgain,
  prepareSafetyMove,
} from '../../src/store/payments/waysOut';
import type { AppThunk } from '../../src/store/types';
import type { HeadlessApp } from './openHeadlessApp';

type Amount = bigint | 'max';

export interface Order {
  /** `alias` is the OpenAlias name that the address was resolved from. */
  to: { address: string; amount: Amount; alias?: string }[];
  memo?: string;
  account?: number;
  level?: 1 | 2 | 3 | 4;
  /** Key images. */
  coins?: string[];
}

const asText = (amount: Amount) => (amount === 'max' ? amount : atomicText(amount));

const fieldsOf = (walletId: string, amount: Amount, memo: string) => ({
  walletId,
  amount: asText(amount),
  memo,
});

/** Every way to Review, and on from it. Each review replaces the last. */
export function paymentVerbs(app: HeadlessApp, { taps }: { taps: number }) {
  const { dispatch, getState } = app;
  const tap = <Result>(button: AppThunk<Promise<Result>>) =>
    Promise.all(Array.from({ length: taps }, () => dispatch(button)));
  const closeReview = () => void dispatch(reviewClosed());

  /** Null while Review is closed. */
  function reviewed() {
    const review = selectReview(getState());
    if (!review) return null;
    if (review.step === 'preparing') throw new Error('Review is still being prepared');
    const { attempt, intent, stays = [] } = review.prepared;
    const all = transactionsOf(review.prepared);
    return {
      txid: attempt.txid,
      blob: attempt.blob,
      /** This and the next two are of all its transactions. */
      amount: sumAtomic(all.map((it) => amountOf(it.attempt))) as bigint,
      fee: sumAtomic(all.map((it) => it.attempt.fee)) as bigint,
      keyImages: all.flatMap((it) => keyImagesOf(it.attempt)),
      txids: all.map((it) => it.attempt.txid),
      account: intent.account,
      level: attempt.level,
      /** The sources that it joins, as `account/index`. */
      joins: [...new Set(all.flatMap(({ joins }) => joins))].sort(),
      stays: Object.fromEntries(stays.map(({ cause, amount }) => [cause, BigInt(amount)])),
      recipients: attempt.recipients.map(({ address }) => address as string),
      isOwn: isToItself(attempt),
      linkId: intent.linkId,
      /** The part of a link's amount that prepays its claim. */
      claimFee: BigInt(intent.claimFee ?? 0),
    };
  }

  async function open(preparing: AppThunk<Promise<void>>) {
    closeReview();
    await tap(preparing);
    const review = reviewed();
    if (!review) throw new Error('Review was closed before it was ready');
    return review;
  }

  function paymentIdOf(txid: string): string {
    const tracked = selectPayment(getState(), txid);
    if (!tracked) throw new WalletError('paymentSettled');
    return tracked.payment.id;
  }

  return {
    async review(walletId: string, { to, memo = '', account, level, coins }: Order) {
      const recipients = to.map(({ address, amount, alias }) => ({
        address: parseAddress(address),
        amount: asText(amount),
        alias,
      }));
      return open(preparePayment({ walletId, account, recipients, memo, level, coins }));
    },
    reviewTransfer: async (
      id: string,
      targetWalletId: string,
      amount: Amount,
      memo = '',
      options: Partial<TransferFields> = {},
    ) => open(prepareTransfer({ ...fieldsOf(id, amount, memo), targetWalletId, ...options })),
    reviewRest: async (id: string) => open(prepareRest(id)),
    dropRest: (id: string) => dispatch(dropRest(id)),
    reviewSplit: async (id: string, keyImage: string, parts: number) =>
      open(prepareSplit(id, keyImage, parts)),
    /** Without coins, the first account's source that has the most. */
    reviewMerge: async (id: string, coins?: string[]) =>
      open(prepareMerge(id, coins ? { coins } : { account: 0 })),
    feeLevels: (walletId: string, amount: Amount, outputs = 2) =>
      dispatch(priceLevels({ walletId, amount: asText(amount), outputs })),
    reviewLink: async (id: string, amount: Amount, memo = '', level?: Order['level']) =>
      open(prepareLink({ ...fieldsOf(id, amount, memo), level })),
    reviewCancel: async (txid: string) => open(prepareCancel(paymentIdOf(txid))),
    reviewPayAgain: async (txid: string, level?: Order['level']) =>
      open(preparePayAgain(paymentIdOf(txid), level)),
    reviewSafetyMove: async (id: string) => open(prepareSafetyMove(id)),
    async reviewClaim(id: string, url: string) {
      dispatch(openClaimLink(url));
      return open(prepareClaim(id));
    },
    /** Null where the link is not ready, and the app has only noted the wish. */
    async reviewReclaim(linkId: string) {
      closeReview();
      await tap(reclaimLink(linkId));
      return reviewed();
    },
    reviewed,
    closeReview,

    /** `declined`: there was nothing to confirm. */
    async confirm() {
      const outcomes = await app.approve(tap(confirmPayment()));
      return outcomes.find((outcome) => outcome !== 'declined') ?? 'declined';
    },
    /** Taps Confirm, and leaves the question for the PIN unanswered. */
    confirmWithoutPin: () => dispatch(confirmPayment()),
    resend: async (txid: string) => void (await tap(broadcastPayment(paymentIdOf(txid)))),
    pauseResending: (txid: string, isPaused: boolean) =>
      dispatch(pauseResending(paymentIdOf(txid), isPaused)),
    /** The first transaction of each payment that no block has decided. */
    openPayments: () =>
      selectPayments(getState())
        .filter(({ state }) => isOpen(state))
        .map(({ payment }) => payment.id),
    transactionKey: (id: string, txid: string) => dispatch(readTransactionKey(id, txid)),

    linkUrl: (linkId: string) => app.approve(dispatch(readLinkUrl(linkId))),
    /** Opens a link as its receiver does, and gives what it holds. */
    async openLink(text: string): Promise<bigint> {
      dispatch(openClaimLink(text));
      await dispatch(checkClaim());
      const finding = selectClaim(getState())?.finding;
      if (!finding) throw new Error('The search for the link was cut short');
      if ('amount' in finding) return BigInt(finding.amount);
      throw new WalletError(finding.problem.code, finding.problem.details);
    },
  };
}
