import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK } from '../support/loopback';

/** A loopback server that counts its connections. One whose handler throws is closed. */
export async function startTcpServer(serve: (socket: Socket) => unknown, port = 0) {
  const open = new Set<Socket>();
  let accepted = 0;
  const server = createServer({ noDelay: true }, async (socket) => {
    accepted += 1;
    open.add(socket.on('error', () => {}).once('close', () => open.delete(socket)));
    try {
      await serve(socket);
    } catch {
      socket.destroy();
    }
  });
  const address = { host: LOOPBACK, port: await listenOnLoopback(server, port) };

  return {
    ...address,
    address,
    url: `http://${LOOPBACK}:${address.port}`,
    accepted: () => accepted,
    openConnections: () => open.size,
    async stop(): Promise<void> {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      for (const socket of open) socket.destroy();
      await closed;
    },
  };
}

/** Never settles if the peer leaves first. */
export async function readBytes(socket: Socket, count: number): Promise<Buffer> {
  for (;;) {
    const bytes: Buffer | null = socket.read(count);
    if (bytes) return bytes;
    await once(socket, 'readable');
  }
}

/** Joins two sockets until either closes. */
export function joinSockets(one: Socket, other: Socket): void {
  for (const [from, to] of [
    [one, other],
    [other, one],
  ] as const) {
    from.on('error', () => to.destroy()).pipe(to);
  }
  one.once('close', () => other.destroy());
}
