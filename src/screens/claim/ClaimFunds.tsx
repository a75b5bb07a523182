import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useFormat } from '../../hooks/useFormat';
import type { AtomicText } from '../../monero/amount';
import { prepareClaim } from '../../store/links/claimLink';
import type { Claim } from '../../store/links/linksSlice';
import { selectIsSynced } from '../../store/sync/syncSelectors';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconBadge } from '../../components/Icon/Icon';
import { Column } from '../../components/Layout/Layout';
import { LongScanNotice } from '../../components/LongScanNotice/LongScanNotice';
import { OptionPicker } from '../../components/OptionPicker/OptionPicker';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { SyncBar } from '../../components/SyncBar/SyncBar';
import { Text } from '../../components/Text/Text';
import type { ClaimFrame } from './ClaimFrame';
import { LinkScanBar } from './LinkScanBar';
import { NoFunds } from './NoFunds';

interface ClaimFundsProps {
  frame: ClaimFrame;
  claim: Claim;
  activeId: string;
}

export function ClaimFunds({ frame, claim: { id, finding }, activeId }: ClaimFundsProps) {
  if (finding === null) {
    return (
      <Screen {...frame}>
        <Card>
          <LinkScanBar />
        </Card>
        <LongScanNotice walletId={id} />
      </Screen>
    );
  }
  if ('problem' in finding) return <NoFunds frame={frame} problem={finding.problem} />;
  return <Claimable frame={frame} amount={finding.amount} activeId={activeId} />;
}

function Claimable({
  frame,
  amount,
  activeId,
}: Omit<ClaimFundsProps, 'claim'> & { amount: AtomicText }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const wallets = useAppSelector(selectWallets);
  const [walletId, setWalletId] = useState(activeId);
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
          {t('claim.beforeFee')}
        </Text>
      </Column>
      <OptionPicker
        icon="wallet"
        label={t('claim.destination')}
        options={wallets.map(({ id, name }) => ({ value: id, label: name }))}
        value={walletId}
        onChange={setWalletId}
      />
      {!isSynced && (
        <Card>
          <SyncBar walletId={walletId} />
        </Card>
      )}
    </Screen>
  );
}
