import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tacit',
  slug: 'tacit-wallet',
  scheme: ['tacit', 'monero'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: [['expo-router', { root: './src/app' }]],
  extra: {
    buildSettings: {
      defaultNodeUrl: process.env.TACIT_NODE_URL || undefined,
      priceUrl: process.env.TACIT_PRICE_URL || undefined,
      linkOrigin: process.env.TACIT_LINK_ORIGIN || undefined,
    },
  },
};

export default config;
