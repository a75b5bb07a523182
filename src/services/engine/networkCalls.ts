/** In place of a fingerprint: the connection is encrypted, and nothing shows who is at its end. */
export const ANY_CERTIFICATE = 'any';

export interface NodeEndpoint {
  /** `http://host:port` or `https://host:port`. The scheme alone decides TLS. */
  url: string;
  login?: { username: string; password: string };
  /** SHA-256, in hex, of a self-signed certificate that the user accepted, or `ANY_CERTIFICATE`. */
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
  /** The version of the newest fork that this build knows. */
  newestKnownFork: number;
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
   * Fetches that node's newest block as a scan would, and rejects as a scan would. `blockTime` is in
   * seconds since 1970, or null if another node behind a balancer lacked the block.
   */
  probeBlocks(params: { node?: NodeEndpoint }): Promise<{ blockTime: number | null }>;

  /**
   * With a proxy, the time limit counts from when the proxy has connected. Follows no redirect.
   * Rejects with the proxy's fault, or with `serverUnreachable`, whose `cause` is a node's fault.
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
    /**
     * The phone's own DNS servers, which are asked when there is no proxy. `tls://name` is a private
     * DNS server that must prove its name, and `tls://address` one that need not.
     */
    phoneResolvers?: string[];
  }): Promise<{ records: string[]; validated: boolean }>;
}
