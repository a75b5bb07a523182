import { useEffect, useEffectEvent, useState } from 'react';
import { isClaimLink } from '../../monero/link/claimLink';
import { parsePaymentRequest } from '../../monero/uri';
import { prepareLink } from '../../store/links/prepareLink';
import { resolveRecipient } from '../../store/names/resolveRecipient';
import { preparePayment } from '../../store/payments/preparePayment';
import { problemOf } from '../../utils/problemOf';
import { sendOpenings, type SendOpening } from '../../hooks/payTo';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { checkRecipient, useOpenLink } from '../../hooks/useOpenLink';
import { entryOf, knownAmount, NO_AMOUNT } from '../../hooks/payment/AmountEntry';
import {
  EMPTY_PAYMENT,
  type PaymentValues,
  usePaymentForm,
} from '../../hooks/payment/usePaymentForm';

const PASTED_LENGTH = 12;

export type SendForm = ReturnType<typeof useSendForm>;

export function useSendForm(walletId: string) {
  const dispatch = useAppDispatch();
  const { decimalMark } = useFormat();
  const openLink = useOpenLink();
  const [tab, setTab] = useState<'address' | 'link'>('address');

  const form = usePaymentForm({
    walletId,
    checkRecipient: tab === 'address' ? checkRecipient : undefined,
    async prepare(fields, recipient, isWanted) {
      if (tab === 'link') return dispatch(prepareLink(fields));
      const { address, alias } = await dispatch(resolveRecipient(recipient));
      const { amount, ...order } = fields;
      if (isWanted())
        await dispatch(preparePayment({ ...order, recipients: [{ address, amount, alias }] }));
    },
  });

  /** What an earlier request asked for goes when its recipient does, unless the user has changed it. */
  function withoutRequest(values: PaymentValues): PaymentValues {
    const { request, amount, memo } = values;
    const isRequested = !!request?.amount && request.amount === knownAmount(amount, decimalMark);
    return {
      ...values,
      request: null,
      amount: isRequested ? NO_AMOUNT : amount,
      memo: memo === request?.description ? '' : memo,
    };
  }

  /** For a whole text: pasted, scanned, picked or opened. A request spreads over the fields. */
  function takeRecipient(text: string, base = form.values) {
    if (isClaimLink(text) && !problemOf(() => openLink(text))) return;
    form.touch('recipient', text !== '');
    const request = problemOf(() => parsePaymentRequest(text)) ? null : parsePaymentRequest(text);
    form.change({
      ...withoutRequest(base),
      recipient: request?.address ?? text,
      request,
      ...(request?.amount && { amount: entryOf(request.amount, decimalMark) }),
      ...(request?.description && { memo: request.description }),
    });
  }

  const receive = useEffectEvent((opening: SendOpening) => {
    setTab(opening.tab);
    if (opening.tab === 'link') return form.change();
    takeRecipient(opening.text, opening.startsAfresh ? EMPTY_PAYMENT : form.values);
  });
  useEffect(() => sendOpenings.deliverTo(receive), []);

  const { recipient } = form.values;
  /** A request that was typed by hand has not been spread yet. */
  const holdsRequest =
    tab === 'address' && /[:?]/.test(recipient) && !problemOf(() => parsePaymentRequest(recipient));

  return {
    ...form,
    tab,
    takeRecipient: (text: string) => takeRecipient(text),
    chooseTab(chosen: typeof tab) {
      form.change();
      setTab(chosen);
    },
    editRecipient(text: string) {
      // A request is read only when whole: `tx_amount=1` may be on its way to 1.5.
      if (isPasted(recipient, text)) return takeRecipient(text);
      form.touch('recipient', false);
      form.change({ ...withoutRequest(form.values), recipient: text });
    },
    leaveRecipient() {
      if (holdsRequest) takeRecipient(recipient);
      else form.touch('recipient', recipient !== '');
    },
    /** Shows what a typed request asks for before anything is prepared from it. */
    submit: () => (holdsRequest ? takeRecipient(recipient) : form.submit()),
  };
}

/** Keys change a text in one place, a few characters at a time. A paste brings a long new stretch. */
function isPasted(before: string, after: string): boolean {
  let kept = 0;
  while (kept < after.length && before[kept] === after[kept]) kept += 1;
  return after.length - kept > PASTED_LENGTH && !before.endsWith(after.slice(kept + 1));
}
