import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector } from '../../hooks/store';
import { i18n } from '../../i18n/i18n';
import type { AppStore } from '../../store/createStore';
import { selectPreferences } from '../../store/preferences/preferencesSlice';
import { THEMES } from '../../styles/theme';

export function AppProviders({ store, children }: { store: AppStore; children: ReactNode }) {
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <Appearance>{children}</Appearance>
      </I18nextProvider>
    </Provider>
  );
}

function Appearance({ children }: { children: ReactNode }) {
  const preferences = useAppSelector(selectPreferences);
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[preferences.theme === 'system' ? phoneScheme : preferences.theme];

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView
        style={{ flex: 1, overflow: 'hidden', backgroundColor: theme.colors.page }}
      >
        {children}
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
