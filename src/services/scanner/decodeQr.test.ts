import { encode } from 'jpeg-js';
import { PHOTO, qrPhoto, type Shot } from '../../../tests/support/qrPhoto';
import { decodeQr } from './decodeQr';

const ADDRESS =
  '888tNkZrPN6JsEgekjMnABU4TBzc2Dt29EPAvkRxbANsAnjyPbb3iQ1YBRk1UXcdRsiKc9dhwMVgN5S9cQUiyoogDavup3H';
const REQUEST = `monero:${ADDRESS}?tx_amount=0.01&tx_description=zwei Wörter`;

const SHOTS: [string, Shot][] = [
  ['upright', {}],
  ['small', { size: 200 }],
  ['blurred', { blur: 2, turn: 7 }],
  ['turned', { turn: 45 }],
  ['nearly upside down', { turn: 200 }],
  ['slanted and blurred', { slant: 0.1, blur: 1, turn: 15 }],
  ['light on dark', { dark: 220, light: 40 }],
  ['faint', { dark: 110, light: 170, turn: 15 }],
];

test.each(SHOTS)('reads a code that is %s', (_, shot) => {
  expect(decodeQr(qrPhoto(ADDRESS, shot))).toBe(ADDRESS);
  expect(decodeQr(qrPhoto(REQUEST, shot))).toBe(REQUEST);
});

test('reads nothing, and never something else, from a code blurred past reading', () => {
  expect(decodeQr(qrPhoto(ADDRESS, { size: 150, blur: 4 }))).toBeNull();
});

test('reads nothing from a blank picture', () => {
  const blank = encode({ ...PHOTO, data: Buffer.alloc(PHOTO.width * PHOTO.height * 4, 200) });
  expect(decodeQr(blank.data)).toBeNull();
});
