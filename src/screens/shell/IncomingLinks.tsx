import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOpenLink } from '../../hooks/useOpenLink';
import { describeProblem } from '../../i18n/describeProblem';
import { incomingLinks } from '../../services/incomingLinks/incomingLinks';
import { reviewClosed } from '../../store/payments/paymentsSlice';
import { problemOf } from '../../utils/problemOf';
import { showToast } from '../../components/Toast/Toast';

/** Opens the links that other apps hand over, once the lock is open and no payment is being confirmed. */
export function IncomingLinks() {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink('otherApp');
  const isFree = useAppSelector(
    ({ security, payments }) =>
      !security.locked &&
      security.presence === 'active' &&
      security.approval === null &&
      payments.review?.step !== 'sending',
  );

  const open = useEffectEvent((link: string) => {
    const problem = problemOf(() => openLink(link, () => dispatch(reviewClosed())));
    if (problem) showToast(describeProblem(problem), 'danger');
  });
  useEffect(() => (isFree ? incomingLinks.deliverTo(open) : undefined), [isFree]);

  return null;
}
