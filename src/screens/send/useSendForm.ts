import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { isClaimLink } from '../../monero/link/claimLink';
import { readPayees } from '../../monero/payees';
import { WalletError } from '../../monero/WalletError';
import { prepareLink } from '../../store/links/prepareLink';
import { resolveRecipient } from '../../store/names/resolveRecipient';
import { preparePayment } from '../../store/payments/preparePayment';
import { problemOf } from '../../utils/problemOf';
import { sendOpenings, type SendOpening } from '../../hooks/payTo';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useOpenLink } from '../../hooks/useOpenLink';
import { EMPTY_PAYMENT, NO_PAYEE, withPayees } from '../../hooks/payment/PaymentValues';
import { usePaymentForm } from '../../hooks/payment/usePaymentForm';
import { needsSpreading, spread, withRecipient } from './spread';

const PASTED_LENGTH = 12;

export type SendForm = ReturnType<typeof useSendForm>;

export function useSendForm(walletId: string) {
  const dispatch = useAppDispatch();
  const { decimalMark } = useFormat();
  const openLink = useOpenLink();
  const [tab, setTab] = useState<'address' | 'link'>('address');
  const [openings, setOpenings] = useState(0);

  const form = usePaymentForm({
    walletId,
    checkRecipient: tab === 'address' ? readPayees : undefined,
    async prepare({ fields, payees, isWanted }) {
      if (tab === 'link') return dispatch(prepareLink(fields));
      const recipients = [];
      for (const { recipient, amount } of payees) {
        const number = recipients.length + 1;
        const { address, alias } = await dispatch(resolveRecipient(recipient)).catch((error) => {
          throw error instanceof WalletError
            ? new WalletError(error.code, { ...error.details, number })
            : error;
        });
        if (!isWanted()) return;
        recipients.push({ address, amount, alias });
      }
      const { account, coins, level, memo } = fields;
      await dispatch(preparePayment({ walletId, account, coins, level, memo, recipients }));
    },
  });
  const { payees } = form.values;

  /** For a whole text: pasted, scanned, picked or opened. It spreads over the fields. */
  function takeRecipient(position: number, text: string, base = form.values) {
    if (isClaimLink(text) && !problemOf(() => openLink(text))) return;
    const values = spread(base, position, text, decimalMark);
    form.change(values);
    // A slip on any line of a list shows at once.
    form.touchPayees(
      values.payees.map(({ recipient, amount }) => ({
        recipient: recipient !== '',
        amount: amount.text !== '',
      })),
    );
  }

  const receive = useEffectEvent((opening: SendOpening) => {
    setOpenings((count) => count + 1);
    setTab(opening.tab);
    if (opening.tab === 'link') return form.change();
    if (opening.startsAfresh) return takeRecipient(0, opening.text, EMPTY_PAYMENT);
    // Among several recipients, a scan adds one and replaces none.
    const blank = payees.findIndex(({ recipient }) => recipient === '');
    takeRecipient(blank >= 0 ? blank : payees.length > 1 ? payees.length : 0, opening.text);
  });
  // A Send further down the stack would take the request unseen, and show it as the next one.
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? sendOpenings.deliverTo(receive) : undefined), [isFocused]);

  return {
    ...form,
    tab,
    openings,
    takeRecipient: (position: number, text: string) => takeRecipient(position, text),
    chooseTab(chosen: typeof tab) {
      form.change();
      setTab(chosen);
    },
    addPayee() {
      form.change({ payees: [...payees, NO_PAYEE] });
    },
    removePayee(position: number) {
      form.touchPayees([]);
      form.change({ payees: withPayees(payees, position, []) });
    },
    editRecipient(position: number, text: string) {
      // A request is read only when whole: `tx_amount=1` may be on its way to 1.5.
      if (isPasted(payees[position]?.recipient ?? '', text)) return takeRecipient(position, text);
      form.touch('recipient', position, false);
      form.change(withRecipient(form.values, position, text, decimalMark));
    },
    leaveRecipient(position: number) {
      const recipient = payees[position]?.recipient ?? '';
      if (needsSpreading(recipient) || isClaimLink(recipient)) takeRecipient(position, recipient);
      else form.touch('recipient', position, recipient !== '');
    },
    /** Shows what a typed request asks for before anything is prepared from it. */
    submit() {
      const position = payees.findIndex(({ recipient }) => needsSpreading(recipient));
      const typed = payees[position];
      if (tab === 'address' && typed) takeRecipient(position, typed.recipient);
      else form.submit();
    },
  };
}

/** Keys change a text in one place, a few characters at a time. A paste brings a long new stretch. */
function isPasted(before: string, after: string): boolean {
  let kept = 0;
  while (kept < after.length && before[kept] === after[kept]) kept += 1;
  return after.length - kept > PASTED_LENGTH && !before.endsWith(after.slice(kept + 1));
}
