import { type Problem, toProblem } from '../monero/WalletError';

/** Why a parser refuses its input, or undefined if it takes it. */
export function problemOf(parse: () => unknown): Problem | undefined {
  try {
    parse();
    return undefined;
  } catch (error) {
    return toProblem(error);
  }
}
