import vectors from '../../tests/vectors/dnssec.json';
import { readBytes, startTcpServer } from './tcpServer';

export type SignedDns = Awaited<ReturnType<typeof startSignedDns>>;

const HEADER_SIZE = 12;
const TYPES: Record<number, string> = { 16: 'TXT', 43: 'DS', 48: 'DNSKEY' };
const SERVER_FAILURE_FLAGS = 0x8182;

const { keyTag, algorithm, digestType, digest } = vectors.testTrustAnchor;
const responses: Record<string, string> = vectors.responses;

function readQuestion(message: Buffer): string {
  let name = '';
  let offset = HEADER_SIZE;
  for (let length; (length = message.readUInt8(offset)) > 0; offset += length + 1) {
    name += `${message.subarray(offset + 1, offset + 1 + length)}.`;
  }
  return `${name.toLowerCase() || '.'} ${TYPES[message.readUInt16BE(offset + 1)]}`;
}

function answer(message: Buffer, question: string): Buffer {
  const recorded = responses[question];
  const reply = recorded ? Buffer.from(recorded, 'base64') : Buffer.from(message);
  if (!recorded) reply.writeUInt16BE(SERVER_FAILURE_FLAGS, 2);
  message.copy(reply, 0, 0, 2);
  const length = Buffer.alloc(2);
  length.writeUInt16BE(reply.length);
  return Buffer.concat([length, reply]);
}

/**
 * A DNS resolver on loopback TCP that replays the signed tree of the vectors, in which
 * `pay.signed.example` validates and `pay.unsigned.example` does not.
 */
export async function startSignedDns() {
  const questions: string[] = [];
  const behaviour = { silent: false };

  const server = await startTcpServer(async (socket) => {
    for (;;) {
      const message = await readBytes(socket, (await readBytes(socket, 2)).readUInt16BE());
      const question = readQuestion(message);
      questions.push(question);
      if (!behaviour.silent) socket.write(answer(message, question));
    }
  });

  /** For the `network` option of a regtest engine. */
  const engineOptions = {
    dnsResolver: `${server.host}:${server.port}`,
    dnsTrustAnchor: `. IN DS ${keyTag} ${algorithm} ${digestType} ${digest}`,
  };
  return Object.assign(behaviour, server, { questions, engineOptions });
}
