import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useCounterparty } from '../../hooks/useCounterparty';
import { useFiat } from '../../hooks/useFiat';
import { useFormat } from '../../hooks/useFormat';
import { sumAtomic } from '../../monero/amount';
import { BLOCK_SECONDS, UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { amountOf, isOutgoing, isToItself } from '../../monero/ledger/Payment';
import type { PreparedPayment } from '../../store/payments/paymentsSlice';
import { selectWallet } from '../../store/wallets/walletSelectors';
import { AddressText } from '../../components/AddressText/AddressText';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Column } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { VerifiedName } from './VerifiedName';
import { BalanceChange } from './BalanceChange';

/** Every figure is that of the signed transaction. */
export function ReviewFigures({
  prepared: { intent, attempt, replaces },
}: {
  prepared: PreparedPayment;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const walletName = useAppSelector((state) => selectWallet(state, intent.walletId)?.name);
  const nameOf = useCounterparty();

  const fee = BigInt(attempt.fee);
  const staysHere = amountOf({ recipients: attempt.recipients.filter(({ isOwn }) => isOwn) });
  const total = amountOf(attempt) - staysHere + fee;
  const change = isOutgoing({ intent })
    ? sumAtomic(attempt.coins.map((coin) => coin.amount)) - staysHere
    : 0n;
  const claimFee = BigInt(intent.claimFee ?? 0);
  const amount = amountOf(attempt) - claimFee;
  const worth = useFiat()(amount);
  const comesIn = attempt.cancels || !isOutgoing({ intent });
  const isMove = !comesIn && isToItself(attempt);
  // The balances already count a payment that this one replaces.
  const showsBalances = intent.targetWalletId !== undefined && replaces === undefined;
  const duration = format.duration(UNLOCK_CONFIRMATIONS * BLOCK_SECONDS);

  return (
    <>
      <Column $gap="none">
        <Text
          variant={format.amount(amount).length > 10 ? 'heading' : 'title'}
          align="center"
          testID="review-amount"
        >
          {format.xmr(amount)}
        </Text>
        {worth && <Text variant="caption" color="muted" align="center">{`≈ ${worth}`}</Text>}
      </Column>
      <DetailList>
        {comesIn && <Detail label={t('review.to')} value={walletName} />}
        {showsBalances && (
          <BalanceChange label={t('review.from')} walletId={intent.walletId} by={-total} />
        )}
        {showsBalances && intent.targetWalletId && (
          <BalanceChange label={t('review.to')} walletId={intent.targetWalletId} by={amount} />
        )}
        {!comesIn && !showsBalances && <Detail label={t('review.from')} value={walletName} />}
        {!comesIn &&
          !showsBalances &&
          intent.kind !== 'link' &&
          attempt.recipients.flatMap((recipient, position) => {
            const { address, alias, isOwn } = recipient;
            const name = isOwn
              ? walletName
              : nameOf({ recipients: [recipient], otherWalletId: intent.targetWalletId });
            return [
              <Detail
                key={position}
                label={t('review.to')}
                value={name === alias ? undefined : name}
              >
                <AddressText value={address} />
                {attempt.recipients.length > 1 && (
                  <Text variant="captionBold">{format.xmr(recipient.amount)}</Text>
                )}
              </Detail>,
              ...(alias ? [<VerifiedName key={`name ${position}`} alias={alias} />] : []),
            ];
          })}
        {intent.memo !== '' && <Detail label={t('payment.memo')} value={intent.memo} />}
        {claimFee > 0n && <Detail label={t('review.claimFee')} value={format.xmr(claimFee)} />}
        <Detail label={t('review.fee')} value={format.xmr(fee)} />
        {!comesIn && <Detail strong label={t('review.total')} value={format.xmr(total)} />}
      </DetailList>
      {isMove && <Remark text={t('review.ownAddress')} />}
      {(comesIn || showsBalances || isMove) && (
        <Remark text={t('review.arrivalLocked', { duration })} />
      )}
      {change > 0n && (
        <Remark text={t('review.changeLocked', { amount: mask(format.xmr(change)), duration })} />
      )}
      {replaces !== undefined && (
        <Remark text={t(attempt.cancels ? 'review.cancelRace' : 'review.onlyOnce')} />
      )}
    </>
  );
}

function Remark({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}
