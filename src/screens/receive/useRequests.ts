import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useLedgerReading } from '../../hooks/useLedgerReading';
import { formatFiat } from '../../i18n/formatFiat';
import { atomicText } from '../../monero/amount';
import { indexKey } from '../../monero/ledger/addressBook';
import type { Subaddress } from '../../monero/ledger/facts';
import { missingOf, NO_TAKINGS } from '../../monero/ledger/requests';
import { centsOf } from '../../monero/price';
import { readTakings } from '../../store/receive/requests';

/** Returns a function that says how the request of one of these subaddresses stands, if it has one. */
export function useRequests(walletId: string, subaddresses: readonly Subaddress[]) {
  const { t } = useTranslation();
  const format = useFormat();
  const heights = subaddresses.flatMap(({ request }) => request?.height ?? []);
  const since = heights.reduce((lowest, height) => Math.min(lowest, height), Infinity);
  const { value, extent = Infinity } = useLedgerReading(readTakings, walletId, since);

  return (subaddress: Subaddress) => {
    const { request } = subaddress;
    if (!request) return undefined;
    const { amount, rate } = request;
    const read = extent <= request.height ? value : undefined;
    const takings = read?.get(indexKey(subaddress)) ?? NO_TAKINGS;
    const missing = missingOf(request, takings);
    const hasCome = takings.amount > 0n;
    const figures = { amount: format.xmr(takings.amount), missing: format.xmr(missing) };
    const came = t(missing > 0n ? 'receive.partlyPaid' : 'receive.fullyPaid', figures);
    const worth =
      amount && rate && formatFiat(centsOf(amount, rate.price), rate.currency, format.decimalMark);
    return {
      /** With the sum in its currency, if it was made in one. */
      asked: amount ? format.xmr(amount) + (worth ? ` (${worth})` : '') : undefined,
      /** What its code asks for now. */
      due: missing > 0n ? atomicText(missing) : null,
      /** Something has come, and how much is still being read. */
      isUnread: subaddress.used && !read,
      isPaid: hasCome && missing === 0n,
      isPending: takings.isPending,
      came: hasCome ? came : undefined,
    };
  };
}

export type RequestStanding = NonNullable<ReturnType<ReturnType<typeof useRequests>>>;
