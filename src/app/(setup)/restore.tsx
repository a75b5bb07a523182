import { Stack } from 'expo-router';
import { RestoreWallet } from '../../screens/setup/restore/RestoreWallet';

export default function RestoreWalletRoute() {
  return (
    <>
      {/* A swipe would leave every step at once, and lose the words. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RestoreWallet />
    </>
  );
}
