import { ringsOf } from './rings';

/** What a node learns that compares the rings of all the transactions that it is shown. */
export function watchRings() {
  const transactions = new Map();
  const latestRings = new Map();
  const changes = [];

  return {
    /** The coins whose ring changed with no reorg to excuse it. */
    changes,
    /** Whether the transaction spends coins that had a ring together with coins that had none. */
    note(blob: string, txid?: string): boolean {
      if (transactions.has(blob)) return false;
      const inputs = Object.entries(ringsOf(blob)).map(([keyImage, ring]) => ({
        keyImage,
        ring,
        isUndercut: false,
      }));
      transactions.set(blob, { txid, inputs });
      const known = inputs.filter(
        ({ keyImage }) => latestRings.get(keyImage)?.isUndercut === false,
      );
      for (const { keyImage, ring } of known) {
        const before = latestRings.get(keyImage).ring;
        const kept = ring.filter((index) => before.includes(index)).length;
        if (`${ring}` !== `${before}`) changes.push({ keyImage, kept, of: before.length });
      }
      const hasNewCoin = inputs.some(({ keyImage }) => !latestRings.has(keyImage));
      for (const input of inputs) latestRings.set(input.keyImage, input);
      return known.length > 0 && hasNewCoin;
    },
    /** A reorg has left this many outputs. Later indices, perhaps a coin's own, now mean others. */
    cutTo(outputCount: number) {
      for (const { inputs } of transactions.values()) {
        for (const input of inputs) input.isUndercut ||= input.ring.at(-1) >= outputCount;
      }
    },
    /** The ids of transactions whose signatures a reorg may have voided. */
    undercut: () =>
      [...transactions.values()]
        .filter(({ inputs }) => inputs.some(({ isUndercut }) => isUndercut))
        .map(({ txid }) => txid),
  };
}
