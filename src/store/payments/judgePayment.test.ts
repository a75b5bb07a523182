import { ACCEPTED_GRACE_MS, judgePayment } from './judgePayment';
import { isChecking, reservedKeyImages } from './Payment';

const first = { txid: 'first', keyImages: ['a', 'b'], cancels: false };
const second = { txid: 'second', keyImages: ['a'], cancels: false };
const payment = (overrides = {}) => ({
  attempts: [first],
  acceptedAt: 0,
  doubt: null,
  wasInDoubt: false,
  seen: null,
  overtaken: false,
  ended: false,
  ...overrides,
});
const chain = (height, spends = {}) => ({
  height,
  reserved: ['a', 'b'].map((keyImage) => ({ keyImage, spentBy: spends[keyImage] ?? null })),
});
const minedAt100 = (txid) => ({ txid, height: 100 });

test('a payment ends at exactly 10 confirmations', () => {
  const spends = { a: minedAt100('first'), b: minedAt100('first') };
  expect(judgePayment(payment(), chain(109, spends), 0).ended).toBe(false);
  expect(judgePayment(payment(), chain(110, spends), 0)).toMatchObject({
    ended: true,
    overtaken: false,
    seen: minedAt100('first'),
  });
});

test('A10: no length of time ends a payment or frees its inputs', () => {
  expect(isChecking(judgePayment(payment(), chain(100), ACCEPTED_GRACE_MS))).toBe(false);
  const yearLater = judgePayment(payment(), chain(300_000), 365 * 86_400_000);
  expect(isChecking(yearLater)).toBe(true);
  expect(reservedKeyImages([yearLater])).toEqual(['a', 'b']);
});

test('a clock set back does not keep a missing payment pending', () => {
  const accepted = payment({ acceptedAt: 10 * ACCEPTED_GRACE_MS });
  expect(isChecking(judgePayment(accepted, chain(100), 0))).toBe(true);
});

test('a payment that a reorg removed is checking at once', () => {
  const reorged = judgePayment(payment({ seen: minedAt100('first') }), chain(101), 0);
  expect(reorged).toMatchObject({ seen: null, doubt: { code: 'paymentUnseen' }, wasInDoubt: true });
});

test('a rival in the pool decides nothing, and a mined one overtakes', () => {
  const inPool = chain(100, { b: { txid: 'rival', height: null } });
  expect(judgePayment(payment(), inPool, 0).overtaken).toBe(false);
  const mined = (height) => judgePayment(payment(), chain(height, { b: minedAt100('rival') }), 0);
  expect(mined(109)).toMatchObject({ overtaken: true, ended: false });
  expect(mined(110)).toMatchObject({ overtaken: true, ended: true });
});

test('a rival that spares a later attempt does not end the payment', () => {
  const twice = payment({ attempts: [first, second] });
  expect(judgePayment(twice, chain(200, { b: minedAt100('rival') }), 0)).toMatchObject({
    overtaken: false,
    ended: false,
  });
});

test('the attempt that is mined ends the others too', () => {
  const twice = payment({ attempts: [first, second] });
  expect(judgePayment(twice, chain(110, { a: minedAt100('second') }), 0)).toMatchObject({
    seen: minedAt100('second'),
    ended: true,
  });
});
