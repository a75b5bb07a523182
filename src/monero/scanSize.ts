/** A pruned mainnet block with about 40 transactions. Older blocks hold fewer, so this errs high. */
const BYTES_PER_BLOCK = 19_000;

/** About 18 days of blocks. From here on a scan shows its download and may wait for Wi-Fi. */
export const LARGE_DOWNLOAD_BYTES = 250_000_000;

export function downloadBytes(fromHeight: number, chainHeight: number): number {
  return Math.max(0, chainHeight - fromHeight) * BYTES_PER_BLOCK;
}
