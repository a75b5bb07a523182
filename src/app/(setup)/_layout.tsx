import { Stack } from 'expo-router';
import { ScreenStack } from '../../screens/shell/ScreenStack';

export default function SetupLayout() {
  return (
    <>
      {/* A swipe that a screen in here refuses goes to the outer stack, and would close them all. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenStack />
    </>
  );
}
