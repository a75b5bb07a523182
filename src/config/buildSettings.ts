import Constants from 'expo-constants';
import type { BuildSettings } from './BuildSettings.types';

/** app.config.ts checks these when the app is built. */
const chosen = Constants.expoConfig?.extra?.buildSettings as Pick<
  BuildSettings,
  'defaultNodeUrl' | 'priceUrl' | 'linkOrigin'
>;

export const buildSettings: BuildSettings = { ...chosen, scheme: 'tacit', nodeNetwork: 'mainnet' };
