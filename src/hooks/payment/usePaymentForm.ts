import { useIsFocused } from 'expo-router';
import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import type { PaymentRequest } from '../../monero/uri';
import { type ErrorCode, type Problem, toProblem } from '../../monero/WalletError';
import { checkMemo } from '../../monero/ledger/memo';
import { selectFundedAccounts } from '../../store/ledger/ledgerSelectors';
import { reviewClosed } from '../../store/payments/paymentsSlice';
import type { PaymentFields } from '../../store/payments/preparePayment';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { problemOf } from '../../utils/problemOf';
import { useAppDispatch, useAppSelector } from '../store';
import { useFormat } from '../useFormat';
import { type AmountEntry, NO_AMOUNT, readAmount } from './AmountEntry';

export interface PaymentValues {
  recipient: string;
  /** The request that filled the form, for as long as its recipient stands. */
  request: PaymentRequest | null;
  amount: AmountEntry;
  account: number | null;
  memo: string;
}

type Field = 'recipient' | 'amount' | 'memo';

interface PaymentFormOptions {
  walletId: string;
  /** Throws for a recipient that cannot be paid. Left out where the form asks for none. */
  checkRecipient?: (text: string) => unknown;
  /** Opens Review, or rejects. It must not go on after `isWanted` has turned false. */
  prepare: (fields: PaymentFields, recipient: string, isWanted: () => boolean) => Promise<void>;
}

export const EMPTY_PAYMENT: PaymentValues = {
  recipient: '',
  request: null,
  amount: NO_AMOUNT,
  account: null,
  memo: '',
};

/** More typing cannot mend these, so they show at once. */
const FINAL_FAULTS: ErrorCode[] = ['amountTooPrecise', 'memoTooLong'];

const FIELD_OF_REFUSAL: [RegExp, Field][] = [
  [/^(name|address|request)/, 'recipient'],
  [/^(amount|notEnoughFunds|funds(All|Time)?Locked|paymentTooLarge)/, 'amount'],
];

export type PaymentForm = ReturnType<typeof usePaymentForm>;

/** The fields and the Continue button that Send, Link and Transfer share. */
export function usePaymentForm({ walletId, checkRecipient, prepare }: PaymentFormOptions) {
  const format = useFormat();
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const accounts = useAppSelector((state) => selectFundedAccounts(state, walletId));
  const { restart, turn } = useAbandonment();

  const accountOf = (values: PaymentValues) =>
    accounts.find(({ account }) => account === values.account) ?? accounts[0];
  const faultsOf = (values: PaymentValues): Record<Field, Problem | undefined> => ({
    recipient: problemOf(() => checkRecipient?.(values.recipient)),
    amount: problemOf(() => readAmount(values.amount, format.decimalMark)),
    memo: problemOf(() => checkMemo(values.memo)),
  });

  const formik = useFormik({
    initialValues: EMPTY_PAYMENT,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      if (Object.values(faultsOf(values)).some(Boolean)) return;
      const startedIn = turn();
      const isWanted = () => turn() === startedIn;
      const amount = readAmount(values.amount, format.decimalMark);
      const fields = {
        walletId,
        account: accountOf(values)?.account ?? 0,
        amount,
        memo: values.memo,
      };
      await prepare(fields, values.recipient, isWanted).catch(
        (error) => isWanted() && setStatus(toProblem(error)),
      );
    },
  });

  const { values, touched } = formik;
  const faults = faultsOf(values);
  const refusal: Problem | undefined = formik.status;
  const refusedField = FIELD_OF_REFUSAL.find(([codes]) => refusal && codes.test(refusal.code))?.[1];

  return {
    walletId,
    values,
    accounts,
    account: accountOf(values),
    isSynced,
    isDirty: formik.dirty,
    isBusy: formik.isSubmitting,
    /** A refusal that belongs to no field. */
    problem: refusedField ? undefined : refusal,
    errorOf(field: Field): string | undefined {
      const fault = faults[field];
      if (fault && (touched[field] || FINAL_FAULTS.includes(fault.code)))
        return format.problem(fault);
      return refusal && refusedField === field ? format.problem(refusal) : undefined;
    },
    /** Also drops a payment that is being prepared from the old values. */
    change(changes: Partial<PaymentValues> = {}) {
      restart();
      formik.setStatus(undefined);
      void formik.setValues((current) => ({ ...current, ...changes }));
    },
    touch: (field: Field, isTouched = true) => void formik.setFieldTouched(field, isTouched),
    submit() {
      void formik.submitForm();
    },
  };
}

/** Review must not rise later for a form that the user has changed or left. */
function useAbandonment() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const turn = useRef(0);

  useEffect(() => {
    if (!isFocused) return;
    return () => {
      turn.current += 1;
      dispatch(reviewClosed());
    };
  }, [dispatch, isFocused]);

  return {
    turn: () => turn.current,
    restart() {
      turn.current += 1;
      dispatch(reviewClosed());
    },
  };
}
