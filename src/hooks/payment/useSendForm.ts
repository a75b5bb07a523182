import { useEffect, useEffectEvent, useState } from 'react';
import { isClaimLink } from '../../monero/link/claimLink';
import { parsePaymentRequest } from '../../monero/uri';
import { prepareLink } from '../../store/links/prepareLink';
import { resolveRecipient } from '../../store/names/resolveRecipient';
import { preparePayment } from '../../store/payments/preparePayment';
import { problemOf } from '../../utils/problemOf';
import { recipientsForSend } from '../payTo';
import { useAppDispatch } from '../store';
import { useFormat } from '../useFormat';
import { checkRecipient, useOpenLink } from '../useOpenLink';
import { entryOf } from './AmountEntry';
import { usePaymentForm } from './usePaymentForm';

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
    async prepare(draft, recipient, isWanted) {
      if (tab === 'link') return dispatch(prepareLink(draft));
      const { address, alias } = await dispatch(resolveRecipient(recipient));
      if (isWanted()) await dispatch(preparePayment({ ...draft, address, alias }));
    },
  });

  /** For a whole text: pasted, scanned, picked or opened. A request spreads over the fields. */
  function takeRecipient(text: string) {
    if (isClaimLink(text) && !problemOf(() => openLink(text))) return;
    form.touch('recipient', text !== '');
    if (problemOf(() => parsePaymentRequest(text)))
      return form.change({ recipient: text, claimedName: null });
    const { address, amount, description, recipientName } = parsePaymentRequest(text);
    form.change({
      recipient: address,
      claimedName: recipientName,
      ...(amount && { amount: entryOf(amount, decimalMark) }),
      ...(description && { memo: description }),
    });
  }

  const receive = useEffectEvent((text: string) => {
    setTab('address');
    takeRecipient(text);
  });
  useEffect(() => recipientsForSend.deliverTo(receive), []);

  const { recipient } = form.values;
  /** A request that was typed by hand has not been spread yet. */
  const holdsRequest =
    tab === 'address' && /[:?]/.test(recipient) && !problemOf(() => parsePaymentRequest(recipient));

  return {
    ...form,
    tab,
    takeRecipient,
    chooseTab(chosen: typeof tab) {
      form.change();
      setTab(chosen);
    },
    editRecipient(text: string) {
      // A request is read only when whole: `tx_amount=1` may be on its way to 1.5.
      if (isPasted(recipient, text)) return takeRecipient(text);
      form.touch('recipient', false);
      form.change({ recipient: text, claimedName: null });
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
