import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { WebSocket } from 'ws';
import type { NodeEngineOptions } from '../../modules/wallet-engine/node/openNodeEngine';
import { createEngineClient } from '../../modules/wallet-engine/src/createEngineClient';
import { toProblem } from '../../src/monero/WalletError';
import { openSqlFile } from '../support/openSqlFile';
import { endChild, spawnScript } from '../support/spawnChild';
import { regtestOnly } from './regtestOnly';

export type EngineSetup = Pick<NodeEngineOptions, 'network'>;

/**
 * Gives one page what a phone gives the app: an engine and a SQLite file.
 * Returns the function that kills them, as a phone kills an app.
 */
export function serveProfile(socket: WebSocket, directory: string, setup: EngineSetup) {
  const options = { network: setup.network, directory: join(directory, 'wallets'), regtest: true };
  mkdirSync(options.directory, { recursive: true });
  const database = openSqlFile(join(directory, 'records.db'));
  const child = spawnScript(join(__dirname, 'engineProcess.ts'), [JSON.stringify(options)]);
  const engine = regtestOnly(
    createEngineClient({
      send: (json) => child.send(json, () => {}),
      listen: (onMessage) => child.on('message', onMessage),
    }),
  );
  const calls: Record<string, (params: never) => unknown> = {
    ...engine,
    sql: database.run,
    setDatabaseAside: database.setAside,
  };
  const send = (message: object) => socket.send(JSON.stringify(message));

  engine.subscribe(send);
  socket.on('message', async (json) => {
    const { id, method, params } = JSON.parse(`${json}`);
    try {
      send({ id, result: await calls[method]?.(params as never) });
    } catch (error) {
      send({ id, error: toProblem(error) });
    }
  });
  const ended = new Promise((resolve) => child.once('exit', resolve)).then(() => {
    socket.removeAllListeners('message').close();
    database.close();
  });
  socket.once('close', () => endChild(child));

  return () => endChild(child).then(() => ended);
}
