import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { appStore } from '../appStore';
import { AppProviders } from '../screens/shell/AppProviders';
import { AppShell } from '../screens/shell/AppShell';
import { ScreenStack } from '../screens/shell/ScreenStack';
import { startApp } from '../store/startApp';
import { FONT_FILES } from '../styles/fonts';

void preventAutoHideAsync();
const started = appStore.dispatch(startApp());

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const canDraw = hasFonts || fontError !== null;

  useEffect(() => {
    if (canDraw) void started.then(hideSplash);
  }, [canDraw]);

  if (!canDraw) return null;
  return (
    <AppProviders store={appStore}>
      <AppShell>
        <ScreenStack />
      </AppShell>
    </AppProviders>
  );
}
