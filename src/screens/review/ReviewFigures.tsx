import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useAccountName } from '../../hooks/useAccountName';
import { useFiat } from '../../hooks/useFiat';
import { useFormat } from '../../hooks/useFormat';
import { useSourceNames } from '../../hooks/useSourceNames';
import { selectAccounts } from '../../store/ledger/ledgerSelectors';
import { type PreparedPayment, transactionsOf } from '../../store/payments/paymentsSlice';
import { selectWallet } from '../../store/wallets/walletSelectors';
import { ClaimFeeDetail } from '../../components/ClaimFeeDetail/ClaimFeeDetail';
import { Detail, DetailList } from '../../components/DetailList/DetailList';
import { Column } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { BalanceChange } from './BalanceChange';
import type { Figures } from './figuresOf';
import { RecipientDetail } from './RecipientDetail';
import { StaysDetail } from './StaysDetail';
import { VerifiedName } from './VerifiedName';

/** Every figure is that of the signed transactions. */
export function ReviewFigures({
  prepared,
  figures,
}: {
  prepared: PreparedPayment;
  figures: Figures;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const inFiat = useFiat();
  const { intent, attempt, replaces, targetSubaddress, stays = [] } = prepared;
  const { walletId, targetWalletId } = intent;
  const walletName = useAppSelector((state) => selectWallet(state, walletId)?.name);
  const hasAccounts = useAppSelector((state) => selectAccounts(state, walletId).length > 1);
  const targetId = targetWalletId ?? walletId;
  const hasTargetAccounts = useAppSelector((state) => selectAccounts(state, targetId).length > 1);
  const [accountName, targetAccountName] = [useAccountName(walletId), useAccountName(targetId)];
  const { namesOf } = useSourceNames(walletId);

  const { amount, fee, moved, total, comesIn, isMove, transactions, inputs, parts, joins } =
    figures;
  const worth = inFiat(amount);
  const accounts = [...new Set(transactionsOf(prepared).map((it) => it.intent.account))];
  // The balances already count a payment that this one replaces.
  const showsBalances = targetWalletId !== undefined && replaces === undefined;
  // The app chose the address of a split, a merge or a move between accounts.
  const isInternal = isMove && intent.recipients.every(({ isOwn }) => isOwn);
  const showsRecipients = !comesIn && !showsBalances && !isInternal && intent.kind !== 'link';
  const level = attempt.level ?? 1;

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
          <BalanceChange label={t('review.from')} walletId={walletId} by={-total} />
        )}
        {!comesIn && !showsBalances && <Detail label={t('review.from')} value={walletName} />}
        {!comesIn && hasAccounts && (
          <Detail label={t('payment.fromAccount')} value={accounts.map(accountName).join(', ')} />
        )}
        {showsBalances && <BalanceChange label={t('review.to')} walletId={targetId} by={amount} />}
        {targetSubaddress && hasTargetAccounts && (
          <Detail label={t('accounts.into')} value={targetAccountName(targetSubaddress.account)} />
        )}
        {showsRecipients &&
          attempt.recipients.flatMap((recipient, position) => [
            <RecipientDetail key={position} prepared={prepared} recipient={recipient} />,
            ...(recipient.alias
              ? [<VerifiedName key={`name ${position}`} alias={recipient.alias} />]
              : []),
          ])}
        {joins.length > 0 && (
          <Detail label={t('review.joins')} value={namesOf(joins)} color="warning" />
        )}
        {transactions > 1 && (
          <Detail label={t('review.transactions')} value={format.integer(transactions)} />
        )}
        {(isInternal || transactions > 1) && (
          <Detail label={t('review.spends')} value={t('coins.count', { count: inputs })} />
        )}
        {(isInternal || parts > 1) && (
          <Detail label={t('options.arrivesAs')} value={t('coins.count', { count: parts })} />
        )}
        {intent.memo !== '' && <Detail label={t('payment.memo')} value={intent.memo} />}
        {!!moved && <ClaimFeeDetail amount={amount} moved={comesIn ? moved + fee : moved} />}
        {(level > 1 || intent.level) && (
          <Detail label={t('fees.title')} value={t(`fees.level.${level}`)} />
        )}
        <Detail label={t('review.fee')} value={format.xmr(fee)} />
        {!!moved && comesIn && <ClaimFeeDetail isSweep amount={amount} moved={moved} />}
        {!!moved && comesIn && (
          <Detail strong label={t('links.youGet')} value={format.xmr(moved)} />
        )}
        {!comesIn && <Detail strong label={t('review.total')} value={format.xmr(total)} />}
        {stays.length > 0 && <StaysDetail stays={stays} />}
      </DetailList>
    </>
  );
}
