import { sha256 } from '@noble/hashes/sha2.js';
import { base32nopad } from '@scure/base';
import fc from 'fast-check';

import { formatClaimLink, isClaimLink, parseClaimLink, startHeightFor } from './claimLink';

const LINK = { secret: '000102030405060708090a0b0c0d0e0f', startHeight: 3_500_000 };
const URL = formatClaimLink(LINK, { scheme: 'tacit' });
const CODE = URL.split('#')[1];
const HOSTED = formatClaimLink(LINK, { scheme: 'tacit', linkOrigin: 'https://pay.example' });

test('the example of docs/links.md', () => {
  expect(URL).toBe('tacit://claim#aeadkz7aaaaqeayeaudaocajbifqydiob4pdnblh');
  expect(HOSTED).toBe(`https://pay.example/claim#${CODE}`);
});

test('every link reads back as it was written', () => {
  const secrets = fc.uint8Array({ minLength: 16, maxLength: 16 });
  fc.assert(
    fc.property(secrets, fc.nat(2 ** 31 - 1), (bytes, startHeight) => {
      const link = { secret: Buffer.from(bytes).toString('hex'), startHeight };
      expect(parseClaimLink(formatClaimLink(link, { scheme: 'tacit' }))).toEqual(link);
    }),
    { seed: 1 },
  );
});

test.each([
  `${URL}.`,
  `(${HOSTED})`,
  `<${HOSTED}>`,
  `*${URL}*`,
  `_${URL}_`,
  `「${URL}」。`,
  `[here](${HOSTED})!`,
  `I sent you Monero, claim it:\n\n${HOSTED}\nsee you`,
  URL.toUpperCase(),
  URL.replace('#', '%23'),
  HOSTED.replace('#', '/?utm_source=chat#'),
  `\u200e${URL.slice(0, 30)}\u200b${URL.slice(30)}`,
  `${URL.slice(0, 30)}\r\n${URL.slice(30)}`,
  `${HOSTED.slice(0, 40)}…\n${HOSTED}`,
  `pay.example/claim\nhttps://pay.example/claim\n${HOSTED}`,
  `> I sent you Monero\n> ${URL.slice(0, 30)}\n> ${URL.slice(30)}\n> bye`,
  `>> ${URL.slice(0, 30)}\r\n> > ${URL.slice(30)}`,
  HOSTED.replace('#', '\n#'),
  HOSTED.replace('claim', 'cl\naim'),
  `${URL} or ${HOSTED}`,
  `the code is ${CODE}, have fun`,
])('what a chat adds does no harm: %j', (text) => {
  expect(isClaimLink(text)).toBe(true);
  expect(parseClaimLink(text)).toEqual(LINK);
});

test('J8: of two links, neither is dropped', () => {
  const other = formatClaimLink({ ...LINK, secret: 'ab'.repeat(16) }, { scheme: 'tacit' });
  expect(() => parseClaimLink(`${URL}\n${other}`)).toThrow('linkSeveral');
});

test('the code alone is enough', () => {
  expect(parseClaimLink(` ${CODE} `)).toEqual(LINK);
});

test('a link that is cut, lengthened or changed anywhere is invalid', () => {
  const damaged = [...CODE].flatMap((letter, index) => [
    CODE.slice(0, index),
    CODE.slice(0, index) + CODE.slice(index + 1),
    ...[...'abcdefghijklmnopqrstuvwxyz0123456789']
      .filter((other) => other !== letter)
      .map((other) => CODE.slice(0, index) + other + CODE.slice(index + 1)),
  ]);
  for (const text of [
    'tacit://claim',
    ...[...damaged, `${CODE}a`].map((code) => `tacit://claim#${code}`),
  ]) {
    expect(isClaimLink(text)).toBe(true);
    expect(() => parseClaimLink(text)).toThrow('linkInvalid');
  }
});

test('a later version asks for an update', () => {
  const body = Uint8Array.of(2, ...new Uint8Array(20));
  const code = base32nopad.encode(Uint8Array.of(...body, ...sha256(body).slice(0, 4)));
  expect(() => parseClaimLink(`tacit://claim#${code}`)).toThrow('linkTooNew');
});

test('nothing, and far too much, are refused', () => {
  expect(() => parseClaimLink(' ')).toThrow('linkMissing');
  expect(() => parseClaimLink(URL + ' '.repeat(10_000))).toThrow('linkInvalid');
});

test.each(['name@example.org', 'https://pay.example/claims', `monero:4?tx_description=${URL}`])(
  '%s is not a link',
  (text) => expect(isClaimLink(text)).toBe(false),
);

test('a start height hides the funding block, and is never after it', () => {
  expect([3_500_000, 3_500_099, 7].map(startHeightFor)).toEqual([3_500_000, 3_500_000, 0]);
});
