import { AppState } from 'react-native';

import type { Presence, PresenceState } from './Presence';

const presenceOf = (status: string | null | undefined): PresenceState =>
  status === 'active' || status === 'inactive' ? status : 'background';

export const devicePresence: Presence = {
  current: () => presenceOf(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(presenceOf(status)),
    );
    return () => subscription.remove();
  },
};
