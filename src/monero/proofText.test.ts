import { primaryAddressOf } from './keys';
import { parseProof, parseSignature } from './proofText';

const txid = '0f3a'.repeat(16);
const address = primaryAddressOf('01'.repeat(32));
const signature = `OutProofV2${'4abcdefGH19z'.repeat(33)}`;
const wrapped = (text, width, glue) => text.match(new RegExp(`.{1,${width}}`, 'g')).join(glue);

test.each([
  ['with labels', `Transaction ID: ${txid}\nAddress: ${address}\nProof: ${signature}\nThanks`],
  ['in another order', `${signature} ${address} ${txid.toUpperCase()}`],
  ['as JSON', JSON.stringify({ txid, address, signature })],
  [
    'quoted and wrapped',
    [txid, address, signature].map((it) => wrapped(it, 71, '\n> ')).join('\n'),
  ],
  [
    'in groups',
    `取引 ${wrapped(txid, 4, ' ')}\u200e 宛先 ${wrapped(address, 5, ' ')} ${signature}`,
  ],
  ['twice', `${txid} ${address} ${signature}\n`.repeat(2)],
])('finds a proof %s', (_name, text) => {
  expect(parseProof(text)).toEqual({ txid, address, signature });
});

test.each([
  ['no id', `${address} ${signature}`],
  ['no address', `${txid} ${signature}`],
  ['a cut signature', `${txid} ${address} ${signature.slice(0, -1)}`],
  ['two addresses', `${txid} ${address} ${primaryAddressOf('02'.repeat(32))} ${signature}`],
])('refuses a text with %s', (_name, text) => {
  expect(() => parseProof(text)).toThrow('proofIncomplete');
});

test('finds a message’s signature, and refuses a cut one', () => {
  const whole = `SigV2${'4abcdefGH19'.repeat(8)}`;
  expect(parseSignature(`Signature:\n> ${wrapped(whole, 60, '\n> ')}`)).toBe(whole);
  expect(() => parseSignature(whole.slice(0, -1))).toThrow('signatureIncomplete');
});
