import { startEngine } from '../support/networkEngine';
import { qrPhoto, type Shot } from '../support/qrPhoto';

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
  ['large and grainy', { frame: { width: 1281, height: 961 }, size: 700, grain: 50, turn: 10 }],
];

let engine: Awaited<ReturnType<typeof startEngine>>;
beforeAll(async () => void (engine = await startEngine()));
afterAll(() => engine.stop());

const read = async (jpeg: Buffer) =>
  (await engine.decodeQr({ jpeg: jpeg.toString('base64') })).text;
const refusal = (field: string) => ({ code: 'badRequest', details: { field } });

test.each(SHOTS)('reads a code that is %s', async (_, shot) => {
  expect(await read(qrPhoto(ADDRESS, shot))).toBe(ADDRESS);
  expect(await read(qrPhoto(REQUEST, shot))).toBe(REQUEST);
});

test.each(['é', 'コーヒー二杯', 'Чай ☕ 🍰', 'a "b"\\\n\0c'])('keeps the text %j', async (text) => {
  expect(await read(qrPhoto(text))).toBe(text);
});

test('reads nothing, and never something else, from a code blurred past reading', async () => {
  expect(await read(qrPhoto(ADDRESS, { size: 150, blur: 4 }))).toBeNull();
});

test.each([640, 40, 1])('reads nothing from a blank picture %i pixels wide', async (width) => {
  const blank = qrPhoto(ADDRESS, { dark: 200, light: 200, frame: { width, height: width } });
  expect(await read(blank)).toBeNull();
});

test('refuses what is no JPEG', async () => {
  for (const jpeg of ['', 'no base64!', btoa('no picture'), btoa('\xff\xd8\xff')]) {
    await expect(engine.decodeQr({ jpeg })).rejects.toMatchObject(refusal('jpeg'));
  }
});

test('refuses too many bytes, and too many pixels by the header alone', async () => {
  const photo = qrPhoto(ADDRESS);
  expect(await read(Buffer.concat([photo], 6 * 2 ** 20))).toBe(ADDRESS);
  await expect(read(Buffer.concat([photo], 6 * 2 ** 20 + 1))).rejects.toMatchObject(
    refusal('bytes'),
  );

  const frameHeader = photo.indexOf('ffc0', 'hex');
  photo.writeUInt16BE(4097, frameHeader + 5);
  photo.writeUInt16BE(4096, frameHeader + 7);
  await expect(read(photo)).rejects.toMatchObject(refusal('pixels'));
});
