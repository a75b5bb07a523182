export interface NodeEndpoint {
  /** `http://host:port` or `https://host:port`. The scheme alone decides TLS. */
  url: string;
  login?: { username: string; password: string };
  /** SHA-256, in hex, of a self-signed certificate that the user accepted. */
  fingerprint?: string;
}

export interface ProxyEndpoint {
  host: string;
  port: number;
}

export interface NodeStatus {
  height: number;
  /** False while the node is still catching up with the network. */
  synchronized: boolean;
  network: 'mainnet' | 'testnet' | 'stagenet' | 'fakechain';
  /** True when the chain has passed a hard fork that this build does not know. */
  forkUnknown: boolean;
  latencyMs: number;
}

export interface NetworkCalls {
  /**
   * Chooses where bytes go, and closes every open connection if that changes. Until the first call,
   * and with `offline`, everything that needs the network rejects with `offline`.
   */
  setNetwork(params: {
    node: NodeEndpoint | null;
    proxy: ProxyEndpoint | null;
    offline?: true;
  }): Promise<void>;

  /** Asks the given node, or else the chosen one, through the client that sync uses. */
  probeNode(params: { node?: NodeEndpoint }): Promise<NodeStatus>;

  /**
   * With a proxy, the time limit counts from when the proxy has connected. Follows no redirect.
   * Rejects with `serverUnreachable` or the proxy's fault.
   */
  httpGet(params: {
    url: string;
    timeoutMs: number;
    maxBytes: number;
  }): Promise<{ status: number; body: string }>;

  /**
   * Each record is its DNS strings joined, in hex. `validated` is DNSSEC's verdict on this device.
   * Rejects with `nameTimedOut`, `nameLookupFailed` or the proxy's fault.
   */
  lookUpTxt(params: {
    name: string;
    /** `host:port` of the resolvers to ask through the proxy. Empty means Monero's own list. */
    resolvers: string[];
    /** The phone's own DNS servers, which are asked when there is no proxy. */
    phoneResolvers?: string[];
  }): Promise<{ records: string[]; validated: boolean }>;
}
