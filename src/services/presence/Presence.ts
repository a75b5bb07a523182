/** `inactive` is visible but not in front, as in the iOS app switcher or under a system prompt. */
export type PresenceState = 'active' | 'inactive' | 'background';

export interface Presence {
  current(): PresenceState;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (state: PresenceState) => void): () => void;
}
