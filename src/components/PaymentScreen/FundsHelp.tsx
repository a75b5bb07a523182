import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAccountName } from '../../hooks/useAccountName';
import { useCoins } from '../../hooks/useCoins';
import { hasLockedChange, paymentsPossible } from '../../monero/ledger/purse';
import { selectView } from '../../store/ledger/ledgerSelectors';
import { prepareMerge } from '../../store/payments/prepareMoves';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { openSignerExchange } from '../SignerNotice/SignerNotice';
import { Text } from '../Text/Text';

/** The way on when the money is there and its coins are in the way. Otherwise it shows nothing. */
export function FundsHelp({ form }: { form: PaymentForm }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { walletId, refusal } = form;
  const accountName = useAccountName(walletId);
  const hasPaid = useAppSelector((state) => hasLockedChange(selectView(state, walletId)));
  const { run, busy, problem } = useReviewAction();
  const account = Number(refusal?.details?.account ?? 0);
  const openCoins = () => router.push({ pathname: ROUTES.coins, params: { walletId } });

  switch (refusal?.code) {
    case 'paymentTooLarge':
      return (
        <>
          <Button
            compact
            variant="secondary"
            icon="merge"
            label={t('coins.mergeSmall')}
            busy={busy}
            onPress={() => run(() => dispatch(prepareMerge(walletId, { account })))}
          />
          {problem && <ProblemNotice problem={problem} />}
        </>
      );
    case 'fundsInOtherAccount':
      return (
        form.mayChooseAccount && (
          <Button
            compact
            variant="secondary"
            label={t('payment.useAccount', { name: accountName(account) })}
            onPress={() => form.change({ account })}
          />
        )
      );
    case 'fundsUnseen':
      return (
        <Button
          compact
          variant="secondary"
          icon="eye"
          label={t('signer.update')}
          onPress={() => openSignerExchange(walletId)}
        />
      );
    case 'fundsFrozen':
      return (
        <Button
          compact
          variant="secondary"
          icon="coins"
          label={t('coins.title')}
          onPress={openCoins}
        />
      );
  }
  if (!hasPaid) return null;
  return (
    <PaymentsPossible
      walletId={walletId}
      isRefused={/^funds(All)?Locked/.test(refusal?.code ?? '')}
      onSplit={openCoins}
    />
  );
}

interface PaymentsPossibleProps {
  walletId: string;
  isRefused: boolean;
  onSplit: () => void;
}

function PaymentsPossible({ walletId, isRefused, onSplit }: PaymentsPossibleProps) {
  const { t } = useTranslation();
  const { value } = useCoins(walletId);
  if (!value) return null;
  const count = paymentsPossible(value.view, value.coins);
  const possible = count === 0 ? t('coins.nonePossible') : t('coins.possible', { count });
  return count === 0 || isRefused ? (
    <Notice
      icon="split"
      title={possible}
      message={t('coins.whySplit')}
      action={{ label: t('coins.splitOne'), onPress: onSplit }}
    />
  ) : (
    <Text variant="caption" color="muted">
      {possible}
    </Text>
  );
}
