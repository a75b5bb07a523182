import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { useSourceNames } from '../../hooks/useSourceNames';
import { confirmationsOf } from '../../monero/chain';
import { selectContactNameOf } from '../../store/contacts/contactsSlice';
import { setMemo } from '../../store/history/setMemo';
import type { HistoryRow } from '../../monero/ledger/rows';
import { indexKey } from '../../monero/ledger/addressBook';
import { selectSubaddresses } from '../../store/receive/receiveSelectors';
import { selectHead } from '../../store/ledger/ledgerSelectors';
import { AddressText } from '../../components/AddressText/AddressText';
import { Button } from '../../components/Button/Button';
import { ClaimFeeDetail } from '../../components/ClaimFeeDetail/ClaimFeeDetail';
import { CopyButton } from '../../components/CopyButton/CopyButton';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Text } from '../../components/Text/Text';
import { TextSheet } from '../../components/TextSheet/TextSheet';
import { useDayValue } from './useDayValue';

export function TransactionFacts({ walletId, row }: { walletId: string; row: HistoryRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const height = useAppSelector((state) => selectHead(state, walletId).height);
  const paidKeys = row.subaddresses.map(indexKey);
  const paid = useAppSelector((state) => selectSubaddresses(state, walletId)).filter(
    (entry) =>
      paidKeys.includes(indexKey(entry)) &&
      !row.recipients.some((it) => it.address === entry.address),
  );
  const { placeOf } = useSourceNames(walletId);
  const contactNameOf = useAppSelector(selectContactNameOf);
  const dayValue = useDayValue(row);
  const isNotPaid = row.status === 'notPaid';
  // A link's address is not to be paid again: it is swept only once.
  const recipients = row.kind === 'link' ? [] : row.recipients;

  return (
    <>
      <DetailList>
        <Detail label={t('transaction.date')} value={format.dateTime(row.time)} />
        {dayValue && !isNotPaid && (
          <Detail label={t('transaction.dayValue')} value={mask(dayValue)} />
        )}
        {!isNotPaid && (
          <Detail
            label={t('transaction.confirmations')}
            value={format.integer(confirmationsOf(row.height, height))}
          />
        )}
        {row.height !== null && (
          <Detail label={t('transaction.block')} value={format.integer(row.height)} />
        )}
        {!!row.linkAmount && !isNotPaid && (
          <ClaimFeeDetail
            amount={BigInt(row.linkAmount)}
            moved={BigInt(row.amount)}
            isSweep={row.direction === 'in'}
            mask={mask}
          />
        )}
        {!!row.linkAmount && !isNotPaid && row.direction === 'in' && (
          <Detail label={t('links.youGet')} value={mask(format.xmr(row.amount))} />
        )}
        {row.fee !== '0' && !isNotPaid && (
          <Detail label={t('review.fee')} value={mask(format.xmr(row.fee))} />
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
        {recipients.map(
          ({ address, alias, name = contactNameOf({ address, alias }), amount }, position) => (
            <Detail key={position} label={t('review.to')} action={<CopyButton text={address} />}>
              {recipients.length > 1 && !!name && <Text variant="captionBold">{name}</Text>}
              {!!alias && <Text variant="captionBold">{alias}</Text>}
              <AddressText value={address} />
              {(row.kind === 'move' || recipients.length > 1) && (
                <Text variant="captionBold">{mask(format.xmr(amount))}</Text>
              )}
            </Detail>
          ),
        )}
        {paid.map(({ account, index, address, label }) => (
          <Detail
            key={address}
            label={placeOf({ account, index })}
            action={<CopyButton text={address} />}
          >
            {label !== '' && <Text variant="captionBold">{label}</Text>}
            <AddressText value={address} />
          </Detail>
        ))}
        {!row.hasNoId && (
          <Detail label={t('transaction.id')} action={<CopyButton text={row.txid} />}>
            <AddressText value={row.txid} />
          </Detail>
        )}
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
