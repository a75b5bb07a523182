import { join, keccak, varint } from './bytes';
import { section, stored } from './portableStorage';

export interface EncodedBlock {
  id: Buffer;
  transactionCount: number;
  /** Its items in the `blocks` and `output_indices` of an answer. */
  entry: Buffer;
  outputIndices: Buffer;
}

export interface IdentifiedTransaction {
  txid: Buffer;
  blob: Buffer;
}

interface BlockParts {
  header: Buffer;
  coinbase: IdentifiedTransaction;
  transactions: IdentifiedTransaction[];
  /** The coinbase's first. */
  outputIndices: number[][];
}

const NO_HASH = Buffer.alloc(32);

/** Pairs off the last ids until a power of two is left, and then all of them. */
function merkleRoot(ids: Buffer[]): Buffer {
  if (ids.length === 1) return ids[0] as Buffer;
  const width = 2 ** Math.ceil(Math.log2(ids.length) - 1);
  const level = ids.slice(0, 2 * width - ids.length);
  for (let pair = level.length; pair < ids.length; pair += 2) {
    level.push(keccak(...ids.slice(pair, pair + 2)));
  }
  return merkleRoot(level);
}

export function encodeBlock(parts: BlockParts): EncodedBlock {
  const { header, coinbase, transactions } = parts;
  const txids = transactions.map(({ txid }) => txid);
  const hashed = join(header, merkleRoot([coinbase.txid, ...txids]), varint(txids.length + 1));
  const blobs = transactions.map(({ blob }) =>
    section({ blob: stored.text(blob), prunable_hash: stored.text(NO_HASH) }),
  );
  const indices = parts.outputIndices.map((list) => section({ indices: stored.numbers(list) }));
  return {
    id: keccak(varint(hashed.length), hashed),
    transactionCount: txids.length,
    entry: section({
      block: stored.text(join(header, coinbase.blob, varint(txids.length), ...txids)),
      pruned: stored.flag(true),
      txs: stored.objects(blobs),
    }),
    outputIndices: section({ indices: stored.objects(indices) }),
  };
}

export function identifyCoinbase(prefix: Buffer): IdentifiedTransaction {
  return { txid: keccak(keccak(prefix), keccak([0]), NO_HASH), blob: join(prefix, [0]) };
}

const GENESIS_COINBASE = Buffer.from(
  '013c01ff0001ffffffffffff03029b2e4c0281c0b02e7c53291a94d1d0cbff8883f8024f5142ee494ffbbd0880712101' +
    '7767aafcde9be00dcfd098715ebcf7f410daebc582fda69d24a28e9d0bc890d1',
  'hex',
);

/** Mainnet's, which wallets know by heart. */
export const GENESIS = encodeBlock({
  header: join([1, 0, 0], NO_HASH, [0x10, 0x27, 0, 0]),
  coinbase: { txid: keccak(GENESIS_COINBASE), blob: GENESIS_COINBASE },
  transactions: [],
  outputIndices: [[0]],
});
