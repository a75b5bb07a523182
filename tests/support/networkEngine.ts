import { connect } from 'node:net';
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import type { NodeEngineOptions } from '../../modules/wallet-engine/node/openNodeEngine';
import { WalletError } from '../../src/monero/WalletError';
import { joinSockets, startTcpServer } from '../../tools/network/tcpServer';
import { LOOPBACK } from '../../tools/support/loopback';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';

/** Returns a function that keeps a server until the current test ends. */
export function stoppedAfterEach() {
  const running: { stop(): unknown }[] = [];
  afterEach(async () => {
    for (const server of running.splice(0).reverse()) await server.stop();
  });
  return async <Server extends { stop(): unknown }>(starting: Promise<Server>) => {
    running.push(await starting);
    return starting;
  };
}

export async function startEngine(network?: NodeEngineOptions['network']) {
  const directory = temporaryDirectory('engine');
  const engine = await openNodeEngine({ directory, regtest: true, network });
  return { ...engine, stop: engine.close };
}

/** Resolves to the code that the call was rejected with, or to "none". */
export async function faultOf(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'none';
  } catch (error) {
    if (error instanceof WalletError) return error.code;
    throw error;
  }
}

/** Closes at once any connection past `most`, as monerod does. */
export async function startGate(port: number, most: number) {
  const gate = await startTcpServer((socket) => {
    if (gate.openConnections() > most) socket.destroy();
    else joinSockets(socket, connect(port, LOOPBACK));
  });
  return gate;
}
