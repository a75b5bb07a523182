import vectors from '../../tests/vectors/addresses.json';
import { addressKind, parseAddress } from './address';
import { primaryAddressOf } from './keys';

const CODES = {
  empty: 'addressMissing',
  alphabet: 'addressCharacter',
  length: 'addressLength',
  'base58-overflow': 'addressChecksum',
  checksum: 'addressChecksum',
  'unknown-prefix': 'addressUnusable',
  'length-for-prefix': 'addressUnusable',
  'wrong-network': 'addressNetwork',
};

test.each(vectors.valid)('accepts $id', ({ address, kind }) => {
  expect(parseAddress(address)).toBe(address);
  expect(addressKind(address)).toBe(kind);
});

test.each(vectors.validAfterCleaning)('cleans $id', ({ input, address }) => {
  expect(parseAddress(input)).toBe(address);
});

// The engine's contract has the vectors with unsound keys.
const malformed = vectors.invalid.filter(({ reason }) => !reason.startsWith('key-'));

test.each(malformed)('refuses $id', ({ address, reason }) => {
  expect(() => parseAddress(address)).toThrow(CODES[reason]);
  expect(CODES[reason]).toBeDefined();
});

test('a spend key gives its primary address', () => {
  expect(primaryAddressOf(vectors.spendKey)).toBe(vectors.valid[0].address);
});
