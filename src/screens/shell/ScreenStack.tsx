import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

/** Each screen draws its own header. */
export function ScreenStack({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      {children}
    </Stack>
  );
}
