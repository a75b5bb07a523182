import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { confirmationsOf } from '../../monero/chain';
import { setMemo } from '../../store/history/annotate';
import type { HistoryRow } from '../../store/history/HistoryRow';
import { indexKey } from '../../store/receive/AddressBook';
import { selectSubaddresses } from '../../store/receive/receiveSelectors';
import { selectSettledHeight } from '../../store/sync/syncSelectors';
import { AddressText } from '../../components/AddressText/AddressText';
import { Button } from '../../components/Button/Button';
import { CopyButton } from '../../components/CopyButton/CopyButton';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Text } from '../../components/Text/Text';
import { TextSheet } from '../../components/TextSheet/TextSheet';

export function TransactionFacts({ walletId, row }: { walletId: string; row: HistoryRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const height = useAppSelector((state) => selectSettledHeight(state, walletId));
  const paidKeys = row.subaddresses.map(indexKey);
  const paid = useAppSelector((state) => selectSubaddresses(state, walletId)).filter((entry) =>
    paidKeys.includes(indexKey(entry)),
  );
  const isDropped = row.status === 'dropped';

  return (
    <>
      <DetailList>
        <Detail label={t('transaction.date')} value={format.dateTime(row.time)} />
        {!isDropped && (
          <Detail
            label={t('transaction.confirmations')}
            value={format.integer(confirmationsOf(row.height, height))}
          />
        )}
        {row.height !== null && (
          <Detail label={t('transaction.block')} value={format.integer(row.height)} />
        )}
        {row.fee !== '0' && !isDropped && (
          <Detail label={t('review.fee')} value={format.xmr(row.fee)} />
        )}
        <Detail
          label={t('payment.memo')}
          action={
            <Button
              compact
              variant="text"
              label={t(row.memo ? 'common.edit' : 'common.add')}
              onPress={() => setIsEditing(true)}
            />
          }
        >
          {row.memo !== '' && <Text variant="caption">{row.memo}</Text>}
        </Detail>
      </DetailList>
      <DetailList>
        {row.address && (
          <Detail label={t('review.to')} action={<CopyButton text={row.address} />}>
            {!!row.alias && <Text variant="captionBold">{row.alias}</Text>}
            <AddressText value={row.address} />
          </Detail>
        )}
        {paid.map(({ account, index, address, label }) => (
          <Detail
            key={address}
            label={
              account > 0
                ? t('transaction.accountSubaddress', { account, index })
                : index > 0
                  ? t('receive.subaddress', { index })
                  : t('transaction.primaryAddress')
            }
            action={<CopyButton text={address} />}
          >
            {label !== '' && <Text variant="captionBold">{label}</Text>}
            <AddressText value={address} />
          </Detail>
        ))}
        <Detail label={t('transaction.id')} action={<CopyButton text={row.txid} />}>
          <AddressText value={row.txid} />
        </Detail>
      </DetailList>
      <TextSheet
        open={isEditing}
        title={t('transaction.editMemo')}
        label={t('payment.memo')}
        hint={t('payment.memoHint')}
        initialText={row.memo}
        onSave={(text) => dispatch(setMemo(walletId, row.txid, text))}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
