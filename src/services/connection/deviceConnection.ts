import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Connection } from './Connection';

export const deviceConnection: Connection = {
  isMetered: () =>
    getNetworkStateAsync().then(
      ({ type }) => type === NetworkStateType.CELLULAR || type === NetworkStateType.BLUETOOTH,
      () => true,
    ),
  subscribe(listener) {
    // Android also reports each change of signal strength.
    let lastType: NetworkStateType | undefined;
    addNetworkStateListener(({ type }) => {
      if (type !== lastType) listener();
      lastType = type;
    });
  },
};
