import fc from 'fast-check';

const EDGES = [[0], [0x7f], [0x80], [0xff], [0xff, 0xff, 0xff, 0xff, 0x0f], Array(10).fill(0xff)];

/** The bytes with up to three stretches overwritten, added, dropped, or cut off. */
export function mutated(original: Uint8Array): fc.Arbitrary<Buffer> {
  const edit = fc.record({
    at: fc.noBias(fc.nat(original.length)),
    bytes: fc.oneof(fc.constantFrom(...EDGES), fc.array(fc.nat(255), { maxLength: 3 })),
    dropped: fc.constantFrom('as many', 'as many', 'as many', 'as many', 0, 1, 32, original.length),
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) =>
    edits.reduce((text, { at, bytes, dropped }) => {
      const end = at + (dropped === 'as many' ? bytes.length : dropped);
      return Buffer.concat([text.subarray(0, at), Buffer.from(bytes), text.subarray(end)]);
    }, Buffer.from(original)),
  );
}
