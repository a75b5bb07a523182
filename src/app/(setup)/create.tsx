import { Stack } from 'expo-router';
import { CreateWallet } from '../../screens/setup/create/CreateWallet';

export default function CreateWalletRoute() {
  return (
    <>
      {/* A swipe would leave every step at once, and lose the words. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <CreateWallet />
    </>
  );
}
