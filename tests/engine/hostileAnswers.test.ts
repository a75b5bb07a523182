import type { Socket } from 'node:net';
import { Readable } from 'node:stream';
import { startTcpServer } from '../../tools/network/tcpServer';
import { faultOf, startEngine, stoppedAfterEach } from '../support/networkEngine';

const keep = stoppedAfterEach();

type Answer = (socket: Socket) => unknown;

const OK = 'HTTP/1.1 200 OK\r\n';
const CHUNKED = `${OK}Transfer-Encoding: chunked\r\n\r\n`;

const raw =
  (text: string): Answer =>
  (socket) =>
    socket.end(text, 'latin1');
const body = (text: string) => raw(`${OK}Content-Length: ${text.length}\r\n\r\n${text}`);
const info = (fields: object) =>
  body(
    JSON.stringify({
      result: { status: 'OK', height: 5, nettype: 'mainnet', version: 16, ...fields },
    }),
  );

function endless(head: string, piece: string): Answer {
  function* pieces() {
    yield head;
    for (;;) yield piece.repeat(1000);
  }
  return (socket) => Readable.from(pieces()).pipe(socket);
}

const trickle: Answer = (socket) => {
  socket.write(`${OK}Content-Length: 60000\r\n\r\n`);
  const timer = setInterval(() => socket.write(' '), 20);
  socket.once('close', () => clearInterval(timer));
};

async function engineBefore(answer: Answer, speedUp = 1) {
  const server = await keep(startTcpServer((socket) => socket.once('data', () => answer(socket))));
  const engine = await keep(startEngine({ speedUp }));
  await engine.setNetwork({ node: { url: server.url }, proxy: null });
  return { engine, server };
}

test.each<[string, string, Answer]>([
  ['a sound answer', 'none', info({})],
  ['no answer', 'nodeUnreachable', raw('')],
  ['another protocol', 'nodeBadAnswer', raw('SSH-2.0-OpenSSH\r\n\r\n')],
  ['half a header', 'nodeBadAnswer', raw(`${OK}Content-Le`)],
  ['half a body', 'nodeBadAnswer', raw(`${OK}Content-Length: 100\r\n\r\n{}`)],
  ['half a chunk', 'nodeBadAnswer', raw(`${CHUNKED}ff\r\n{}`)],
  ['a negative length', 'nodeBadAnswer', raw(`${OK}Content-Length: -1\r\n\r\n`)],
  ['a promised terabyte', 'nodeAnswerTooLarge', raw(`${OK}Content-Length: ${1e12}\r\n\r\n{}`)],
  ['a chunk of a terabyte', 'nodeAnswerTooLarge', raw(`${CHUNKED}e8d4a51000\r\n{}`)],
  ['an endless body', 'nodeAnswerTooLarge', endless(`${OK}\r\n`, ' ')],
  ['endless chunks', 'nodeAnswerTooLarge', endless(CHUNKED, '1\r\n \r\n')],
  ['endless headers', 'nodeAnswerTooLarge', endless(OK, 'A: b\r\n')],
  ['an endless chunk header', 'nodeAnswerTooLarge', endless(`${CHUNKED}1;`, 'a')],
  ['an empty body', 'nodeBadAnswer', body('')],
  ['a web page', 'nodeBadAnswer', body('<html>Sign in to the Wi-Fi</html>')],
  ['deep nesting', 'nodeBadAnswer', body('['.repeat(30_000) + ']'.repeat(30_000))],
  ['a height as text', 'nodeBadAnswer', info({ height: '5' })],
  ['a negative height', 'nodeBadAnswer', info({ height: -5 })],
  ['an impossible height', 'nodeBadAnswer', info({ height: 2 ** 60 })],
  ['a message for a network', 'nodeBadAnswer', info({ nettype: 'Enter your seed at' })],
  ['BUSY', 'nodeSyncing', info({ status: 'BUSY' })],
  ['a server error', 'nodeRefused', raw('HTTP/1.1 500 Oops\r\nContent-Length: 0\r\n\r\n')],
  [
    'a garbled challenge',
    'nodeLogin',
    raw('HTTP/1.1 401 No\r\nWWW-Authenticate: Digest "\r\n\r\n'),
  ],
])('%s ends as %s', async (_what, code, answer) => {
  const { engine } = await engineBefore(answer);
  expect(await faultOf(engine.probeNode({}))).toBe(code);
});

test.each<[string, Answer]>([
  ['silence', () => {}],
  ['silence in mid-answer', (socket) => socket.write(`${OK}Content-Length: 9\r\n\r\n{`)],
  ['a trickle without end', trickle],
])('%s is a stall', async (_what, answer) => {
  const { engine, server } = await engineBefore(answer, 50);
  const price = { url: server.url, timeoutMs: 8000, maxBytes: 100_000 };
  expect(await faultOf(engine.probeNode({}))).toBe('nodeStalled');
  expect(await faultOf(engine.httpGet(price))).toBe('serverUnreachable');
});

test('a redirect is not followed', async () => {
  const elsewhere = await keep(startTcpServer(info({})));
  const { engine, server } = await engineBefore(
    raw(`HTTP/1.1 307 Moved\r\nLocation: ${elsewhere.url}\r\n\r\n`),
  );
  const answer = await engine.httpGet({ url: server.url, timeoutMs: 60_000, maxBytes: 100 });
  expect(answer.status).toBe(307);
  expect(await faultOf(engine.probeNode({}))).toBe('nodeRefused');
  expect(elsewhere.accepted()).toBe(0);
});

test('a URL cannot write headers of its own', async () => {
  const { engine, server } = await engineBefore(body(''));
  const url = `${server.url}/price HTTP/1.1\r\nCookie: a`;
  expect(await faultOf(engine.httpGet({ url, timeoutMs: 8000, maxBytes: 100 }))).toBe(
    'badEndpoint',
  );
  expect(server.accepted()).toBe(0);
});
