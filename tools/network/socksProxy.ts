import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { LOOPBACK } from '../support/loopback';
import { joinSockets, readBytes, startTcpServer } from './tcpServer';

export interface SocksRequest {
  /** A name, or an IPv4 address. */
  host: string;
  port: number;
  /** Tor keeps different logins on different circuits. */
  login: string;
  /** The port that the destination sees it come from. */
  fromPort?: number;
}

const IPV4 = 1;
const PASSWORD_LOGIN = 2;
const HOST_UNREACHABLE = 4;

const readByte = async (socket: Socket) => (await readBytes(socket, 1)).readUInt8();
const readCounted = async (socket: Socket) => readBytes(socket, await readByte(socket));
const reply = (code: number) => Buffer.from([5, code, 0, IPV4, 0, 0, 0, 0, 0, 0]);

async function greet(socket: Socket): Promise<string> {
  await readByte(socket);
  const wantsLogin = (await readCounted(socket)).includes(PASSWORD_LOGIN);
  socket.write(Buffer.from([5, wantsLogin ? PASSWORD_LOGIN : 0]));
  if (!wantsLogin) return '';
  await readByte(socket);
  const login = `${await readCounted(socket)}:${await readCounted(socket)}`;
  socket.write(Buffer.from([1, 0]));
  return login;
}

async function readRequest(socket: Socket): Promise<SocksRequest> {
  const login = await greet(socket);
  const addressType = (await readBytes(socket, 4))[3];
  const host =
    addressType === IPV4 ? (await readBytes(socket, 4)).join('.') : `${await readCounted(socket)}`;
  return { host, port: (await readBytes(socket, 2)).readUInt16BE(), login };
}

/**
 * A SOCKS5 proxy that stands in for Tor. It never leaves the machine: every host is loopback to it,
 * so `node.test:1234` reaches `127.0.0.1:1234`.
 */
export async function startSocksProxy({ port = 0 } = {}) {
  const requests: SocksRequest[] = [];
  const behaviour = {
    /** Runs before each tunnel. It may wait, and a number that it returns is the SOCKS refusal. */
    beforeConnect: (_request: SocksRequest): number | void | Promise<number | void> => {},
  };

  const server = await startTcpServer(async (client) => {
    const request = await readRequest(client);
    requests.push(request);
    const refusal = await behaviour.beforeConnect(request);
    if (refusal) return client.end(reply(refusal));
    if (client.destroyed) return;

    const target = connect({ host: LOOPBACK, port: request.port, noDelay: true });
    try {
      await once(target, 'connect');
    } catch {
      return client.end(reply(HOST_UNREACHABLE));
    }
    request.fromPort = target.localPort;
    client.write(reply(0));
    joinSockets(client, target);
  }, port);

  return Object.assign(behaviour, server, { requests });
}
