/** The phone's link to the network, as the system reports it. Asking sends nothing. */
export interface Connection {
  isMetered(): Promise<boolean>;
  /** Tells of each change. */
  subscribe(listener: () => void): void;
}
