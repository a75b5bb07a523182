import type { Presence, PresenceState } from '../../../src/services/presence/Presence';

export class MemoryPresence implements Presence {
  private state: PresenceState = 'active';
  private readonly listeners = new Set<(state: PresenceState) => void>();

  current() {
    return this.state;
  }

  subscribe(listener: (state: PresenceState) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  set(state: PresenceState) {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }
}
