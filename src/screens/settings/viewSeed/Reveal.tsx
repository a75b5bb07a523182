import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { useActiveWallet } from '../../../hooks/useActiveWallet';
import { selectKeysOpen } from '../../../store/security/securitySelectors';
import type { AppThunk } from '../../../store/types';
import type { Wallet } from '../../../store/wallets/Wallet';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ProblemNotice } from '../../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';

interface RevealProps<Secret> {
  ask: (walletId: string) => AppThunk<Promise<Secret | null>>;
  title: string;
  /** These two stand there until the PIN is given. */
  message: string;
  action: string;
  children: (secret: Secret, wallet: Wallet) => ReactNode;
}

/** A screen that asks for the PIN, and then shows a secret of the active wallet. */
export function Reveal<Secret>(props: RevealProps<Secret>) {
  const wallet = useActiveWallet();
  const keysOpen = useAppSelector(selectKeysOpen);
  const [hasAsked, setHasAsked] = useState(false);
  // The key throws the secret away when the app is left or the wallet changes.
  return (
    <RevealOnce
      {...props}
      key={`${wallet.id} ${keysOpen}`}
      wallet={wallet}
      askAtOnce={keysOpen && !hasAsked}
      onAsked={() => setHasAsked(true)}
    />
  );
}

interface RevealOnceProps<Secret> extends RevealProps<Secret> {
  wallet: Wallet;
  askAtOnce: boolean;
  onAsked: () => void;
}

function RevealOnce<Secret>(props: RevealOnceProps<Secret>) {
  const { ask, title, message, action, children, wallet, askAtOnce, onAsked } = props;
  const dispatch = useAppDispatch();
  const [secret, setSecret] = useState<Secret | null>(null);
  const { run, problem } = useAction();
  const reveal = () => {
    onAsked();
    void run(() => dispatch(ask(wallet.id)).then(setSecret));
  };
  const open = useEffectEvent(() => askAtOnce && reveal());
  useEffect(() => void open(), []);

  if (!secret) {
    return (
      <Screen title={title}>
        {problem && <ProblemNotice problem={problem} />}
        <EmptyState
          icon="key"
          title={wallet.name}
          message={message}
          action={{ label: action, onPress: reveal }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <Text color="muted" align="center">
        {wallet.name}
      </Text>
      {children(secret, wallet)}
    </Screen>
  );
}
