import { configure } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), clearInitialURL() {} }));
jest.mock('expo-localization', () => {
  // Tests change the region by writing to this object.
  const locales = [{ languageTag: 'en-US', decimalSeparator: '.' }];
  return { getLocales: () => locales, useLocales: () => locales };
});

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
// Generous, since tests wait on conditions and must pass on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
