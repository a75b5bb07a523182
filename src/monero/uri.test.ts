import fc from 'fast-check';

import vectors from '../../tests/vectors/uris.json';
import { makeUri, parsePaymentRequest } from './uri';

const CODES = {
  malformed: /^requestMalformed$/,
  amount: /^requestAmount$/,
  'duplicate-parameter': /^requestRepeats$/,
  'payment-id-unsupported': /^requestPaymentId$/,
  'several-recipients': /^requestSeveralRecipients$/,
  'wrong-network': /^addressNetwork$/,
  address: /^address(Checksum|Missing)$/,
  scheme: /^requestScheme$/,
};
const { address } = vectors.parse[0].expect;
const asRequest = ({ amountAtomic, ...rest }) => ({ ...rest, amount: amountAtomic });

test.each(vectors.parse.filter((vector) => !vector.expect.error))('reads $id', (vector) => {
  expect(parsePaymentRequest(vector.uri)).toEqual(asRequest(vector.expect));
});

test.each(vectors.parse.filter((vector) => vector.expect.error))('refuses $id', (vector) => {
  expect(CODES[vector.expect.error]).toBeDefined();
  expect(() => parsePaymentRequest(vector.uri)).toThrow(CODES[vector.expect.error]);
});

test.each(vectors.make.cases)('writes $uri', ({ input, uri }) => {
  expect(makeUri(asRequest(input))).toBe(uri);
});

test('any description survives the trip', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (description) => {
      expect(parsePaymentRequest(makeUri({ address, description })).description).toBe(description);
    }),
    { seed: 1 },
  );
});

test('a label adds no field, and nothing that a chat would format or cut off', () => {
  const description = `*Bo's* _(2)_ ~x~! &tx_amount=9;#<b>\n%41+tacit://claim#a.`;
  const uri = makeUri({ address, amount: '5', description });
  expect(uri.split('tx_description=')[1]).toMatch(/^[\dA-Za-z%.-]*[\dA-Za-z]$/);
  expect(parsePaymentRequest(uri)).toEqual({
    address,
    amount: '5',
    recipientName: null,
    description,
  });
});

test('a label cut inside an emoji still makes a request', () => {
  expect(makeUri({ address, description: 'ok🍕'.slice(0, 3) })).toMatch(/tx_description=ok$/);
});

test('text past the limit is refused', () => {
  expect(() => parsePaymentRequest('4'.repeat(4097))).toThrow('requestTooLong');
});
