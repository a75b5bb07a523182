import { Redirect, Stack } from 'expo-router';
import { ScreenStack } from '../../screens/shell/ScreenStack';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { selectActiveWallet } from '../../store/wallets/walletSelectors';

// These only move like modals. A native modal would stand above the lock.
const RISES = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function UnlockedLayout() {
  const hasWallet = useAppSelector((state) => selectActiveWallet(state) !== undefined);
  if (!hasWallet) return <Redirect href={ROUTES.welcome} />;
  return (
    <ScreenStack>
      <Stack.Screen name="index" />
      <Stack.Screen name="send" options={RISES} />
      <Stack.Screen name="receive/index" options={RISES} />
      <Stack.Screen name="transfer" options={RISES} />
      <Stack.Screen name="scan" options={RISES} />
    </ScreenStack>
  );
}
