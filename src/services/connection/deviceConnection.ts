import { addNetworkStateListener } from 'expo-network';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import type { Connection } from './Connection';

const isMetered = () => phoneSupport.isMetered().catch(() => true);

export const deviceConnection: Connection = {
  isMetered,
  subscribe(listener) {
    // Android also reports each change of signal strength.
    let last: string | undefined;
    addNetworkStateListener(async ({ type }) => {
      const now = `${type} ${await isMetered()}`;
      if (now !== last) listener();
      last = now;
    });
  },
};
