import { createAdaptorServer } from '@hono/node-server';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { priceApi } from './priceApi';
import type { PriceDatabase } from './PriceDatabase';

/** Port 0 takes any free one. */
export async function servePrices(database: PriceDatabase, port = 0, host = '127.0.0.1') {
  const server = createAdaptorServer({ fetch: priceApi(database).fetch }) as Server;
  await once(server.listen(port, host), 'listening');
  const bound = (server.address() as AddressInfo).port;
  return {
    port: bound,
    url: `http://${host.includes(':') ? `[${host}]` : host}:${bound}`,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
