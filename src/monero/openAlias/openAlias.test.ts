import fc from 'fast-check';
import vectors from '../../../tests/vectors/openalias.json';
import { WalletError } from '../WalletError';
import { dnsNameOf, looksLikeAlias, parseAlias } from './alias';
import { readAliasRecords } from './records';

const CODES = {
  address: 'nameAddress',
  checksum: 'nameChecksum',
  ambiguous: 'nameAmbiguous',
  'duplicate-key': 'nameAmbiguous',
  'no-record': 'nameNotFound',
  'payment-id-unsupported': 'requestPaymentId',
  'wrong-network': 'addressNetwork',
};
const ADDRESS = vectors.cases[0].expect.address;

test.each(vectors.names)('the name $input', ({ input, query }) => {
  if (query === null) expect(() => parseAlias(input)).toThrow(/^name(Malformed|NotAscii)$/);
  else expect(dnsNameOf(parseAlias(input))).toBe(query);
});

test('a letter that lower-cases to ASCII is still refused', () => {
  expect(() => parseAlias('pay@\u212aey.org')).toThrow('nameNotAscii');
});

test('an address or a URI is never taken for a name', () => {
  const others = [ADDRESS, `${ADDRESS}.`, `monero:${ADDRESS}?tx_amount=0.5`, ''];
  expect(others.filter(looksLikeAlias)).toEqual([]);
  expect(['Pay@example.org', 'example.org', 'pay@'].every(looksLikeAlias)).toBe(true);
});

test.each(vectors.cases)('the records $id', ({ records, expect: expected }) => {
  const read = () => readAliasRecords(records.map((strings) => strings.join('')));
  if (expected.error) {
    expect(read).toThrow(new RegExp(`^${CODES[expected.error]}$`));
  } else {
    const { amountAtomic: amount, ...rest } = expected;
    expect(read()).toEqual({ amount, ...rest });
  }
});

test('any text after the address gives that address or a named error', () => {
  const pieces = fc.constantFrom('"', ';', '\\', '=', ' ', '\n', 'a', 'checksum', 'tx_amount');
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 30 }), (tail) => {
      let result;
      try {
        result = readAliasRecords([`oa1:xmr recipient_address=${ADDRESS};${tail.join('')}`]);
      } catch (error) {
        return error instanceof WalletError;
      }
      return result.address === ADDRESS;
    }),
    { seed: 1, numRuns: 60 },
  );
});
