import type { BuildSettings } from '../../config/BuildSettings.types';
import { PUBLIC_NODES } from '../../constants/publicNodes';
import { parseNodeUrl } from '../../monero/nodeUrl';
import type { NetworkState, SavedNode } from './networkSlice';

/** The default comes first. A build for a private chain lists no public node. */
export function shippedUrls({
  defaultNodeUrl,
  nodeNetwork,
  spareNodeUrls = [],
}: BuildSettings): string[] {
  const maker = defaultNodeUrl ? [parseNodeUrl(defaultNodeUrl).url] : [];
  return [...new Set([...maker, ...(nodeNetwork === 'mainnet' ? PUBLIC_NODES : spareNodeUrls)])];
}

/** A chosen node stays in use even if a later release no longer lists it. */
export function nodeInUse(network: NetworkState, config: BuildSettings): SavedNode | undefined {
  const url = network.selectedUrl ?? network.fallbackUrl ?? shippedUrls(config)[0];
  if (url === undefined) return undefined;
  return network.customNodes.find((node) => node.url === url) ?? { url };
}
