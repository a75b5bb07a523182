import { getIn, setIn, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AtomicText } from '../../monero/amount';
import { checkMemo } from '../../monero/ledger/memo';
import { type ErrorCode, type Problem, toProblem, WalletError } from '../../monero/WalletError';
import { selectBalance, selectFundedAccounts } from '../../store/ledger/ledgerSelectors';
import type { PaymentFields } from '../../store/payments/preparePayment';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { problemOf } from '../../utils/problemOf';
import { useAppSelector } from '../store';
import { useFormat } from '../useFormat';
import { readAmount } from './AmountEntry';
import {
  EMPTY_PAYMENT,
  NO_PAYEE,
  type PayeeValues,
  type PaymentValues,
  withPayees,
} from './PaymentValues';
import { useAbandonment } from './useAbandonment';

type Field = 'recipient' | 'amount' | 'memo';

export interface Submission {
  /** With the first payee's amount. */
  fields: PaymentFields;
  payees: { recipient: string; amount: AtomicText | 'max' }[];
  values: PaymentValues;
  isWanted: () => boolean;
}

interface PaymentFormOptions {
  walletId: string;
  /** Throws for a recipient that cannot be paid. Left out where the form asks for none. */
  checkRecipient?: (text: string) => unknown;
  /** Max takes every account, and as many transactions as it needs. */
  sweeps?: boolean;
  /** The account that pays, where the form does not leave that to the app. */
  accountOf?: (values: PaymentValues) => number;
  /** Opens Review, or rejects. It must not go on after `isWanted` has turned false. */
  prepare: (submission: Submission) => Promise<void>;
}

/** More typing cannot mend these, so they show at once. */
const FINAL_FAULTS: ErrorCode[] = ['amountTooPrecise', 'memoTooLong'];

const FIELD_OF_REFUSAL: [RegExp, Field][] = [
  [/^(name|address|request|recipient[A-Z])/, 'recipient'],
  [
    /^(amount|notEnoughFunds|funds(?!Reserved)|paymentTooLarge|nothingToSend|onlyDust|coinsShort)/,
    'amount',
  ],
];

const pathOf = (field: Field, position: number) =>
  field === 'memo' ? field : `payees.${position}.${field}`;

export type PaymentForm = ReturnType<typeof usePaymentForm>;

/** The fields and the Continue button that Send, Link and Transfer share. */
export function usePaymentForm(options: PaymentFormOptions) {
  const { walletId, checkRecipient, sweeps = false, accountOf, prepare } = options;
  const format = useFormat();
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const accounts = useAppSelector((state) => selectFundedAccounts(state, walletId));
  const { restart, turn, abandoned } = useAbandonment();

  const payeesOf = ({ payees }: PaymentValues) => (checkRecipient ? payees : payees.slice(0, 1));
  const payingAccount = (values: PaymentValues) =>
    accountOf?.(values) ?? accounts.find(({ account }) => account === values.account)?.account;
  function amountOf({ amount }: PayeeValues, values: PaymentValues) {
    if (amount.isMax && payeesOf(values).length > 1) throw new WalletError('recipientsWithMax');
    return readAmount(amount, format.decimalMark);
  }
  // A key changes one payee, and checking fifteen addresses would take half a frame.
  const [checked] = useState(() => new WeakMap<PayeeValues, Problem | undefined>());
  function recipientFaultOf(payee: PayeeValues) {
    if (!checkRecipient) return undefined;
    if (!checked.has(payee))
      checked.set(
        payee,
        problemOf(() => checkRecipient(payee.recipient)),
      );
    return checked.get(payee);
  }
  const faultsOf = (values: PaymentValues) =>
    payeesOf(values).map((payee) => ({
      recipient: recipientFaultOf(payee),
      amount: problemOf(() => amountOf(payee, values)),
      memo: problemOf(() => checkMemo(values.memo)),
    }));

  const formik = useFormik({
    initialValues: EMPTY_PAYMENT,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      if (faultsOf(values).flatMap(Object.values).some(Boolean)) return;
      const startedIn = turn();
      const isWanted = () => turn() === startedIn;
      const { memo, level, coins } = values;
      const payees = payeesOf(values).map((it) => ({ ...it, amount: amountOf(it, values) }));
      const amount = amountOf(values.payees[0], values);
      const fields = { walletId, account: payingAccount(values), coins, level, amount, memo };
      const preparing = prepare({ fields, payees, values, isWanted }).catch(
        (error) => isWanted() && setStatus(toProblem(error)),
      );
      await Promise.race([preparing, abandoned()]);
    },
  });

  const { values, touched } = formik;
  const faults = faultsOf(values);
  const refusal: Problem | undefined = formik.status;
  const unlocked = useAppSelector((state) => selectBalance(state, walletId).unlocked);
  const forgetShortfall = useEffectEvent(
    () => refusal?.code.startsWith('funds') && formik.setStatus(undefined),
  );
  useEffect(() => void forgetShortfall(), [unlocked]);
  const kind = FIELD_OF_REFUSAL.find(([codes]) => refusal && codes.test(refusal.code))?.[1];
  const number = Number(refusal?.details?.number ?? (faults.length === 1 ? 1 : 0));
  const refusedPath = kind && number > 0 ? pathOf(kind, number - 1) : undefined;

  /** Once for each event, since it starts from the values on screen. It drops a payment that is being prepared. */
  function change(changes: Partial<PaymentValues> = {}) {
    restart();
    formik.setStatus(undefined);
    void formik.setValues({ ...values, ...changes });
  }

  return {
    walletId,
    values,
    payees: payeesOf(values),
    sweeps,
    accounts,
    account: payingAccount(values),
    mayChooseAccount: !accountOf && accounts.length > 1,
    isSynced,
    isDirty: formik.dirty,
    isBusy: formik.isSubmitting,
    refusal,
    /** A refusal that belongs to no field. */
    problem: refusedPath ? undefined : refusal,
    errorOf(field: Field, position = 0): string | undefined {
      const fault = faults[position]?.[field];
      const path = pathOf(field, position);
      if (fault && (getIn(touched, path) || FINAL_FAULTS.includes(fault.code)))
        return format.problem(fault);
      return refusal && refusedPath === path ? format.problem(refusal) : undefined;
    },
    change,
    changePayee: (position: number, changes: Partial<PayeeValues>) =>
      change({
        payees: withPayees(values.payees, position, [
          { ...(values.payees[position] ?? NO_PAYEE), ...changes },
        ]),
      }),
    touch: (field: Field, position = 0, isTouched = true) =>
      void formik.setFieldTouched(pathOf(field, position), isTouched),
    touchPayees: (payees: Record<'recipient' | 'amount', boolean>[]) =>
      void formik.setTouched(setIn({}, 'payees', payees)),
    submit() {
      void formik.submitForm();
    },
  };
}
