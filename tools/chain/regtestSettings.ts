import type { BuildSettings } from '../../src/config/BuildSettings.types';

/** Regtest's fees are some 60 times mainnet's, and its blocks come when they are asked for. */
export const REGTEST_SETTINGS = {
  scheme: 'tacit',
  nodeNetwork: 'fakechain',
  usualFeeRate: 1_200_000,
  pollMs: 1000,
} satisfies BuildSettings;
