import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useFormat } from '../../hooks/useFormat';
import type { AtomicText } from '../../monero/amount';
import { withoutClaimFee } from '../../monero/ledger/Payment';
import { claimFeeAt } from '../../monero/link/claimFee';
import { prepareClaim } from '../../store/links/claimLink';
import type { Claim } from '../../store/links/linksSlice';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconBadge } from '../../components/Icon/Icon';
import { Column } from '../../components/Layout/Layout';
import { LinkScan } from '../../components/LinkScan/LinkScan';
import { OptionPicker } from '../../components/OptionPicker/OptionPicker';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { SyncBar } from '../../components/SyncBar/SyncBar';
import { Text } from '../../components/Text/Text';
import type { ClaimFrame } from './ClaimFrame';
import { NoFunds } from './NoFunds';

interface ClaimFundsProps {
  frame: ClaimFrame;
  claim: Claim;
  activeId: string;
}

export function ClaimFunds({ frame, claim: { finding }, activeId }: ClaimFundsProps) {
  // Kept here, so that the choice outlasts a finding that comes and goes.
  const [walletId, setWalletId] = useState(activeId);
  if (finding === null) {
    return (
      <Screen {...frame}>
        <Card>
          <LinkScan />
        </Card>
      </Screen>
    );
  }
  if ('problem' in finding) return <NoFunds frame={frame} problem={finding.problem} />;
  return (
    <Claimable frame={frame} held={finding.amount} walletId={walletId} onChoose={setWalletId} />
  );
}

interface ClaimableProps {
  frame: ClaimFrame;
  held: AtomicText;
  walletId: string;
  onChoose: (walletId: string) => void;
}

function Claimable({ frame, held, walletId, onChoose }: ClaimableProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const wallets = useAppSelector(selectWallets);
  const claimFee = claimFeeAt(useServices().config.usualFeeRate);
  const amount = withoutClaimFee(BigInt(held), claimFee);
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const claiming = useReviewAction();

  return (
    <Screen
      {...frame}
      footer={
        <>
          {claiming.problem && <ProblemNotice problem={claiming.problem} />}
          <Button
            label={t('claim.submit')}
            disabled={!isSynced}
            busy={claiming.busy}
            onPress={() => claiming.run(() => dispatch(prepareClaim(walletId)))}
          />
        </>
      }
    >
      <Column $center $gap="sm">
        <IconBadge name="link" size={56} />
        <Text variant="heading" align="center" testID="claim-amount">
          {format.xmr(amount)}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {amount === held
            ? t('claim.beforeFee')
            : t('claim.prepaid', { fee: format.xmr(claimFee) })}
        </Text>
      </Column>
      <OptionPicker
        icon="wallet"
        label={t('claim.destination')}
        options={wallets.map(({ id, name }) => ({ value: id, label: name }))}
        value={walletId}
        onChange={onChoose}
      />
      {!isSynced && (
        <Card>
          <SyncBar walletId={walletId} />
        </Card>
      )}
    </Screen>
  );
}
