/** What the maker fixes when the app is built. */
export interface BuildSettings {
  /** Unset, the app starts on the first public node. */
  readonly defaultNodeUrl?: string;
  /** Unset, the app shows no price until the user names a backend. */
  readonly priceUrl?: string;
  /** Where the claim page is hosted. Unset, links use `scheme`. */
  readonly linkOrigin?: string;
  readonly scheme: string;
  /** The only network that a node may report. */
  readonly nodeNetwork: 'mainnet' | 'fakechain';
  /** For private chains, whose fees and block times are not mainnet's. */
  readonly usualFeeRate?: number;
  readonly pollMs?: number;
  /** Listed after the default, as the public nodes are on mainnet. */
  readonly spareNodeUrls?: string[];
}
