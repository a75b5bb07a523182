// wallet2 draws decoys from the node's count of the outputs in each block.
import { rewrite } from '../../tools/chain/faults';
import { order, sharedChain } from '../support/phones';
import { ringsOf } from '../support/rings';

const { chain, mine, phoneWith } = sharedChain();
const COUNTS = '/get_output_distribution.bin';

/** `change` edits the count of outputs in each block. */
const rewriteCounts = (change: (counts: number[]) => void) =>
  rewrite((body) => {
    const field = Buffer.from('\x0fcompressed_data\x0a');
    const at = body.indexOf(field) + field.length;
    const width = 1 << (body[at] & 3);
    const end = at + width + (body.readUIntLE(at, width) >>> 2);
    const counts: number[] = [];
    for (let i = at + width, value = 0, scale = 1; i < end; i++) {
      value += (body[i] & 0x7f) * scale;
      scale *= 128;
      if (body[i] < 0x80) [counts[counts.length], value, scale] = [value, 0, 1];
    }
    change(counts);
    const bytes: number[] = [];
    for (let count of counts) {
      for (; count >= 128; count = Math.floor(count / 128)) bytes.push((count % 128) | 0x80);
      bytes.push(count);
    }
    const length = Buffer.alloc(4);
    length.writeUInt32LE(bytes.length * 4 + 2);
    return Buffer.concat([body.subarray(0, at), length, Buffer.from(bytes), body.subarray(end)]);
  });

/** Claims that the outputs of the newest blocks all lie in the last one. */
const crowdTheTip = (blocks: number) =>
  rewriteCounts((counts) => {
    const moved = counts.slice(-blocks).reduce((sum, count) => sum + count);
    counts.fill(0, -blocks)[counts.length - 1] = moved;
  });

const review = (phone) => phone.review(phone.id, order(chain().faucetAddress, 0.1));

async function expectNoOutputsAsked(phone, lie, code) {
  phone.relay.requests.length = 0;
  const stopLying = phone.relay.on(COUNTS, lie);
  await expect(review(phone)).rejects.toThrow(code);
  expect(phone.relay.requests.map(({ name }) => name)).not.toContain('/get_outs.bin');
  stopLying();
}

test.each([
  ['leave the coin out', crowdTheTip(30), 'nodeBadAnswer'],
  ['end two blocks early', rewriteCounts((counts) => counts.splice(-2)), 'nodeBehind'],
  [
    'would have wallet2 draw for ever',
    rewriteCounts((counts) => counts.push(2 ** 50)),
    'nodeBadAnswer',
  ],
])('counts that %s get no request for outputs', async (_lie, lie, code) => {
  const phone = await phoneWith(1);
  await expectNoOutputsAsked(phone, lie, code);
  await review(phone);
});

test('counts that leave out members of a known ring do not change it', async () => {
  const phone = await phoneWith(1);
  await mine(phone, 250);
  const before = ringsOf((await review(phone)).blob);
  await expectNoOutputsAsked(phone, crowdTheTip(255), 'nodeBehind');
  expect(ringsOf((await review(phone)).blob)).toEqual(before);
});
