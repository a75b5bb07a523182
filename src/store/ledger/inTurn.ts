import type { Services } from '../../services/Services';
import { createQueue } from '../../utils/createQueue';
import { perStore } from '../perStore';

const queueOf = perStore(createQueue);

/**
 * Every change to ledgers, payments, notes and address books reads, writes and dispatches in one turn,
 * so that none overwrites another. A task must not wait for the network or for another turn.
 */
export function inTurn<Result>(services: Services, task: () => Promise<Result>): Promise<Result> {
  return queueOf(services)(task);
}
