import { router } from 'expo-router';
import { memo } from 'react';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useRowWording } from '../../hooks/useRowWording';
import { indexKey } from '../../monero/ledger/addressBook';
import type { HistoryRow } from '../../monero/ledger/rows';
import { selectLabels } from '../../store/receive/receiveSelectors';
import { shorten } from '../../utils/shorten';
import { Row } from '../Row/Row';

export const TransactionRow = memo(function TransactionRow({
  walletId,
  row,
}: {
  walletId: string;
  row: HistoryRow;
}) {
  const format = useFormat();
  const { title, progress, amount, icon, iconColor, amountColor } = useRowWording(walletId, row);
  const paidTo =
    row.kind === 'normal' ? row.recipients.map(({ address }) => shorten(address)).join(', ') : '';
  const labels = useAppSelector((state) =>
    [...new Set(row.subaddresses.map((it) => selectLabels(state, walletId).get(indexKey(it))))]
      .filter(Boolean)
      .join(', '),
  );
  return (
    <Row
      icon={icon}
      iconColor={iconColor}
      title={title}
      caption={row.memo || paidTo || labels || undefined}
      captionLines={1}
      value={amount}
      valueColor={amountColor}
      valueCaption={progress ?? format.moment(row.time)}
      valueCaptionColor={progress && row.status !== 'notPaid' ? 'warning' : 'muted'}
      onPress={() => router.navigate({ pathname: ROUTES.transaction, params: { txid: row.txid } })}
    />
  );
});
