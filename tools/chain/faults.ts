import { setTimeout as sleep } from 'node:timers/promises';
import type { Fault, RelayedReply } from './relay';
import type { RegtestNode } from './RegtestNode';

/** Request names for `relay.on`. A node knows most calls by two spellings. */
export const EVERYTHING = /./;
export const BROADCAST = /^\/send_?raw_?transaction$/;
export const BLOCKS = /^\/get_?blocks\.bin$/;
export const INFO = /^\/?get_?info$/;
export const FEE_ESTIMATE = 'get_fee_estimate';

const never = () => new Promise<never>(() => {});

const jsonReply = (value: object): RelayedReply => ({
  status: 200,
  headers: { 'content-type': 'application/json' },
  body: Buffer.from(JSON.stringify(value)),
});

const changeReply =
  (change: (reply: RelayedReply) => Partial<RelayedReply>): Fault =>
  async (request, forward) => {
    const reply = await forward(request);
    return { ...reply, ...change(reply) };
  };

export const delay =
  (milliseconds: number): Fault =>
  async (request, forward) => {
    await sleep(milliseconds);
    return forward(request);
  };

/** Holds requests back until `gate` resolves. */
export const holdUntil =
  (gate: Promise<unknown>): Fault =>
  async (request, forward) => {
    await gate;
    return forward(request);
  };

/** The node never hears the request, and the connection stays open. */
export const stall = (): Fault => never;

/** The node never hears the request, and the connection closes. */
export const hangUp = (): Fault => () => Promise.reject(new Error('hung up'));

/** The node acts on the request, and the connection closes with no answer. */
export const dropReply = (): Fault => (request, forward) =>
  forward(request).then(() => Promise.reject(new Error('dropped')));

/** The node acts on the request, and the connection stays open with no answer. */
export const swallowReply = (): Fault => (request, forward) => forward(request).then(never);

export const answerStatus =
  (status: number): Fault =>
  async () => ({ status, body: Buffer.alloc(0) });

/** For `BROADCAST`. `flags` are those of the node's answer, such as `double_spend`. */
export const refuse =
  (flags: object = { invalid_input: true }): Fault =>
  async () =>
    jsonReply({ status: 'Failed', reason: '', ...flags });

export const refuseYetRelay =
  (flags?: object): Fault =>
  async (request, forward) => {
    await forward(request);
    return refuse(flags)(request, forward);
  };

/** For `BROADCAST`: says yes, but nothing shows in the pool until `release`. */
export function hideFromPool(node: RegtestNode): Fault & { release(): Promise<void> } {
  const hidden: object[] = [];
  const fault: Fault = async ({ body }) => {
    hidden.push(JSON.parse(`${body}`));
    return jsonReply({ status: 'OK' });
  };
  const release = async () => {
    for (const body of hidden.splice(0)) await node.post('/send_raw_transaction', body);
  };
  return Object.assign(fault, { release });
}

export const rewrite = (change: (body: Buffer) => Buffer): Fault =>
  changeReply(({ body }) => ({ body: change(body) }));

/** Overwrites fields of a JSON answer, or of its `result` where it has one. */
export const rewriteJson = <Answer>(change: (answer: Answer) => Partial<Answer>): Fault =>
  changeReply(({ body }) => {
    const reply = JSON.parse(`${body}`);
    const answer = reply.result ?? reply;
    Object.assign(answer, change(answer));
    return jsonReply(reply);
  });

/** For `FEE_ESTIMATE`. */
export const multiplyFees = (factor: number): Fault =>
  rewriteJson<{ fee: number; fees?: number[] }>(({ fee, fees }) => ({
    fee: fee * factor,
    fees: fees?.map((rate) => rate * factor),
  }));

/** For `get_txpool_backlog`: so many full blocks wait at this rate. */
export function backlog(blocks: number, feeRate: number): Fault {
  const weight = BigInt(blocks * 300_000);
  const entry = Buffer.from(BigUint64Array.of(weight, weight * BigInt(feeRate), 0n).buffer);
  // Monero puts raw bytes into this JSON string.
  const bytes = entry.toString('latin1').replace(/["\\]/g, '\\$&');
  const reply = `{"id":"0","jsonrpc":"2.0","result":{"status":"OK","backlog":"${bytes}"}}`;
  return rewrite(() => Buffer.from(reply, 'latin1'));
}

export const truncate = (share = 0.5): Fault =>
  changeReply(({ body }) => ({ cutAt: Math.floor(body.length * share) }));

/** For each connection. */
export const throttle = (bytesPerSecond: number): Fault => changeReply(() => ({ bytesPerSecond }));
