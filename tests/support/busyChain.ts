import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { Payee, type OwnedOutput } from '../../tools/generatedChain/Payee';

export const payee = new Payee('payee');

/** A chain that pays and sweeps at random, and knows the balance that any reorg leaves. */
export function busyChain(seed: string, height: number, blocksPerStep = 20) {
  const chain = new GeneratedChain({ seed, transactionsPerBlock: 1 });
  let outputs: { output: OwnedOutput; paidAt: number; spentAt: number }[] = [];
  const unspent = () => outputs.filter(({ spentAt }) => spentAt === Infinity);

  function grow(to: number) {
    while (chain.height < to) {
      const oldest = unspent()[0];
      const dice = chain.random.below(3 * blocksPerStep);
      if (dice === 0 && oldest) {
        oldest.spentAt = chain.height;
        chain.mine([chain.sweep(oldest.output)]);
      } else if (dice < 3 || chain.height === to - 1) {
        const payment = chain.payment(payee, { amount: BigInt(1 + chain.random.below(1e9)) });
        outputs.push({ output: payment.output, paidAt: chain.height, spentAt: Infinity });
        chain.mine([payment]);
      } else chain.mine();
    }
  }
  function reorg(from: number, to: number) {
    chain.dropFrom(from);
    outputs = outputs.filter(({ paidAt }) => paidAt < from);
    for (const output of outputs) if (output.spentAt >= from) output.spentAt = Infinity;
    grow(to);
  }
  grow(height);
  const balance = () => unspent().reduce((sum, { output }) => sum + output.amount, 0n);
  return { chain, grow, reorg, balance };
}
