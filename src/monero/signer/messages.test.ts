import { UR, UREncoder } from '@ngraveio/bc-ur';
import fc from 'fast-check';

import { WalletError } from '../WalletError';
import { createFrameReader, framesOf } from './messages';

const messageOf = (body: Uint8Array, opening = 'Monero signed tx set\x05') =>
  Buffer.concat([Buffer.from(opening), body]).toString('hex');
const filled = (length: number, byte = 7) => messageOf(new Uint8Array(length).fill(byte));

function scan(nextFrame, isLost = () => false, read = createFrameReader()) {
  const fractions = [];
  for (;;) {
    const frame = nextFrame();
    if (isLost()) continue;
    const { fraction, message } = read(frame);
    fractions.push(fraction);
    if (message) return { message, fractions };
  }
}

test('a message arrives though frames are lost at random, in under three pictures a frame', () => {
  const losses = fc.infiniteStream(fc.noBias(fc.boolean()));
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 6000, size: 'max' }), losses, (body, lost) => {
      const sent = messageOf(body);
      const { message, fractions } = scan(framesOf(sent), () => lost.next().value);
      expect(message).toBe(sent);
      expect(fractions).toEqual([...fractions].sort());
      expect(fractions.length).toBeLessThan(3 * (sent.length / 2 / 250) + 12);
    }),
    { seed: 19, numRuns: 25 },
  );
});

test('it reads the smaller frames of other wallets, as a CBOR byte string under its type', () => {
  const sent = messageOf(new Uint8Array(700), 'Monero unsigned tx set\x05');
  const cbor = Buffer.concat([Buffer.of(0x59, 0x02, 0xd3), Buffer.from(sent, 'hex')]);
  const encoder = new UREncoder(new UR(cbor, 'xmr-txunsigned'), 150);
  expect(scan(() => encoder.nextPart()).message).toBe(sent);
  expect(framesOf(sent)()).toMatch(/^UR:XMR-TXUNSIGNED\/1-3\/[A-Z]+$/);
});

test('a code that changes midway is read from its start', () => {
  const read = createFrameReader();
  read(framesOf(filled(900, 1))());
  expect(scan(framesOf(filled(900, 2)), undefined, read).message).toBe(filled(900, 2));
});

test.each([
  ['monero:4abc', 'signerNoMessage'],
  ['ur:crypto-psbt/1-3/lpadax', 'signerNoMessage'],
  ['ur:constructor/lpadax', 'signerNoMessage'],
  ['ur:xmr-output/1-3/lpadax', 'signerNoMessage'],
  ['ur:xmr-output/1-4000000000/lpadax', 'signerTooLong'],
])('%s is refused', (text, code) => {
  expect(() => createFrameReader()(text)).toThrow(code);
});

test('a frame with a changed letter is refused, and never gives another message', () => {
  const frame = framesOf(filled(100))();
  fc.assert(
    fc.property(fc.nat(frame.length - 1), fc.constantFrom(...'AEZ/-1'), (place, letter) => {
      fc.pre(frame[place] !== letter);
      const changed = frame.slice(0, place) + letter + frame.slice(place + 1);
      expect(() => createFrameReader()(changed)).toThrow(WalletError);
    }),
    { seed: 19, numRuns: 300 },
  );
});
