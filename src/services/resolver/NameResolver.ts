export interface TxtAnswer {
  /** Each record's DNS strings, joined. */
  readonly records: readonly string[];
  /** DNSSEC's verdict, reached on this device. */
  readonly validated: boolean;
}

export interface NameResolver {
  /**
   * Asks the phone's own resolver, or through Tor `torResolvers`, where empty means Monero's list.
   * Rejects with `nameTimedOut`, `nameLookupFailed` or the proxy's fault.
   */
  lookUp(name: string, torResolvers: readonly string[]): Promise<TxtAnswer>;
}
