import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { useActiveWallet } from '../../../hooks/useActiveWallet';
import type { Seed } from '../../../monero/seed/Seed';
import { selectKeysOpen } from '../../../store/security/securitySelectors';
import { revealSeed } from '../../../store/wallets/manageWallets';
import type { Wallet } from '../../../store/wallets/Wallet';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ProblemNotice } from '../../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../../components/Screen/Screen';
import { SecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SeedDetails } from '../../../components/SeedDetails/SeedDetails';
import { Text } from '../../../components/Text/Text';
import { SecretForms } from './SecretForms';

export function ViewSeed() {
  const wallet = useActiveWallet();
  const keysOpen = useAppSelector(selectKeysOpen);
  const [hasAsked, setHasAsked] = useState(false);
  // The key throws the words away when the app is left or the wallet changes.
  return (
    <Reveal
      key={`${wallet.id} ${keysOpen}`}
      wallet={wallet}
      askAtOnce={keysOpen && !hasAsked}
      onAsked={() => setHasAsked(true)}
    />
  );
}

interface RevealProps {
  wallet: Wallet;
  askAtOnce: boolean;
  onAsked: () => void;
}

function Reveal({ wallet, askAtOnce, onAsked }: RevealProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [seed, setSeed] = useState<Seed | null>(null);
  const { run, problem } = useAction();
  const reveal = () => {
    onAsked();
    void run(() => dispatch(revealSeed(wallet.id)).then(setSeed));
  };
  const open = useEffectEvent(() => askAtOnce && reveal());
  useEffect(() => void open(), []);

  if (!seed) {
    return (
      <Screen title={t('viewSeed.title')}>
        {problem && <ProblemNotice problem={problem} />}
        <EmptyState
          icon="key"
          title={wallet.name}
          message={t('viewSeed.message')}
          action={{ label: t('viewSeed.show'), onPress: reveal }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('viewSeed.title')}>
      <Text color="muted" align="center">
        {wallet.name}
      </Text>
      <SecretScreen>
        <SecretForms seed={seed} />
      </SecretScreen>
      <SeedDetails seed={seed} address={wallet.address} restoreHeight={wallet.restoreHeight} />
    </Screen>
  );
}
