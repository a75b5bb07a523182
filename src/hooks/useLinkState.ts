import { useTranslation } from 'react-i18next';
import { UNLOCK_CONFIRMATIONS } from '../monero/chain';
import type { PaymentLink } from '../monero/ledger/links';

/** Returns a function that words how a link stands. */
export function useLinkState() {
  const { t } = useTranslation();
  return ({ state, doubt, confirmations }: PaymentLink): string =>
    doubt
      ? t(`history.status.${doubt}`)
      : t(`links.state.${state}`, { confirmations, needed: UNLOCK_CONFIRMATIONS });
}
