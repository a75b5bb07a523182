import type { Services } from '../services/Services';
import { createQueue, type Queue } from '../utils/createQueue';
import { perStore } from './perStore';

type QueueName =
  /** A wallet's facts. Nothing that waits for the network runs in it. */
  | `ledger of ${string}`
  | 'wallet records'
  /** Opening, building and deleting the engine's files. */
  | 'wallet files'
  /** Changes to where scans start. */
  | 'scan starts'
  | 'finding transfers'
  | 'contacts'
  /** Making and importing one. */
  | 'backup'
  /** The engine holds one other wallet's cache at a time. */
  | 'old wallet'
  | 'app start';

const queuesOf = perStore(() => new Map<QueueName, Queue>());

/** Runs a task after the earlier ones of that name. It must not wait for a later one. */
export function inQueue<Result>(services: Services, name: QueueName, task: () => Promise<Result>) {
  const queues = queuesOf(services);
  const queue = queues.get(name) ?? createQueue();
  queues.set(name, queue);
  return queue(task);
}

/** Holds them all at once, taken in this order. */
export function inQueues<Result>(
  services: Services,
  [name, ...others]: readonly QueueName[],
  task: () => Promise<Result>,
): Promise<Result> {
  return name ? inQueue(services, name, () => inQueues(services, others, task)) : task();
}
