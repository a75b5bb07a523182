import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';

/** Atomic amounts outgrow a double, so whole numbers that large are read as decimal strings. */
const parseExactly = (json: string) =>
  JSON.parse(json, (_key, value, context?: { source: string }) =>
    Number.isInteger(value) && !Number.isSafeInteger(value) ? context?.source : value,
  );

const { rawJSON } = JSON as unknown as { rawJSON(digits: string): object };

const stringifyExactly = (body: object) =>
  JSON.stringify(body, (_key, value) => (typeof value === 'bigint' ? rawJSON(`${value}`) : value));

/** A public node allows an address three connections, and counts one for a moment after it closes. */
const anyLoopbackAddress = () => `127.0.1.${randomInt(1, 255)}`;

export async function postJson<Reply>(url: string, body: object): Promise<Reply> {
  // Told to close the connection, Monero's programs can do so before a long answer is out.
  const agent = new Agent({ keepAlive: true });
  const sent = request(url, { method: 'POST', agent, localAddress: anyLoopbackAddress() }).end(
    stringifyExactly(body),
  );
  const [response] = await once(sent, 'response');
  const reply = await text(response).finally(() => agent.destroy());
  if (response.statusCode !== 200) throw new Error(`${url} answered ${response.statusCode}`);
  return parseExactly(reply);
}

export async function callJsonRpc<Result>(url: string, method: string, params: object = {}) {
  const { result, error } = await postJson<{ result: Result; error?: { message: string } }>(
    `${url}/json_rpc`,
    { jsonrpc: '2.0', id: 0, method, params },
  );
  if (error) throw new Error(`${method}: ${error.message}`);
  return result;
}
