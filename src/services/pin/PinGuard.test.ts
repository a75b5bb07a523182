import { PBKDF2 } from 'crypto-es';

import {
  createMemoryPorts,
  createMemoryServices,
} from '../../../tests/support/fakes/createMemoryServices';
import { FIRST_SET } from './PinGuard';

const RIGHT = '739154';
const WRONG = '000000';

async function setUp(failures = 0) {
  const time = { date: 0, elapsed: 86_400_000 };
  const ports = {
    ...createMemoryPorts(),
    clock: { now: () => time.date, elapsed: () => time.elapsed },
  };
  const restart = () => createMemoryServices({}, ports).pin;
  const pin = restart();
  await pin.set(RIGHT);
  for (let count = 0; count < failures; count++) await pin.check(WRONG);
  return { pin, time, restart, keystore: ports.keystore };
}

test('the fifth wrong PIN brings 30 s, and each further one doubles that', async () => {
  const { pin, time } = await setUp();
  const waits = [];
  for (let count = 0; count < 8; count++) {
    const { waitMs } = await pin.check(WRONG);
    waits.push(waitMs / 1000);
    time.elapsed += waitMs;
  }
  expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240]);
  expect(await pin.check(RIGHT)).toMatchObject({ right: true });
  expect(await pin.check(WRONG)).toEqual({ right: false, waitMs: 0 });
});

test('during a wait the right PIN is refused, and nothing is counted', async () => {
  const { pin, time } = await setUp(5);
  time.elapsed += 29_999;
  expect(await pin.check(RIGHT)).toEqual({ right: false, waitMs: 1 });
  time.elapsed += 1;
  expect(await pin.check(WRONG)).toEqual({ right: false, waitMs: 60_000 });
});

test('no date and no reboot counts for more than the time that has passed', async () => {
  const { pin, time, restart } = await setUp(5);
  time.date += 365 * 86_400_000;
  expect(await pin.waitLeft()).toBe(30_000);
  for (const [uptime, left] of [
    [4000, 26_000],
    [3000, 23_000],
  ]) {
    time.elapsed = uptime;
    expect(await restart().check(RIGHT)).toEqual({ right: false, waitMs: left });
  }
});

test.each([
  [6, 70_000, 0],
  [5, 40_000, 0],
  [6, 12_000, 48_000],
])('G8: after %i wrong PINs, %i ms count while the app is closed', async (failures, away, left) => {
  const { time, restart } = await setUp(5);
  if (failures > 5) {
    time.elapsed += 30_000;
    await restart().check(WRONG);
  }
  time.elapsed += away;
  expect(await restart().waitLeft()).toBe(left);
});

test('time that was served stays served after a reboot', async () => {
  const { pin, time, restart } = await setUp(5);
  time.elapsed += 12_000;
  expect(await pin.waitLeft()).toBe(18_000);
  time.elapsed = 0;
  expect(await restart().waitLeft()).toBe(18_000);
});

test('a wait that 0.1.0 stored runs from when it is first read', async () => {
  const { time, restart, keystore } = await setUp(5);
  const { since: _since, ...stored } = JSON.parse(await keystore.get('pin'));
  await keystore.set('pin', JSON.stringify(stored));
  time.elapsed += 1e9;
  expect(await restart().waitLeft()).toBe(30_000);
  time.elapsed += 5000;
  expect(await restart().waitLeft()).toBe(25_000);
});

test('a PIN that 0.1.0 hashed stays right, through wrong ones too', async () => {
  const { pin, keystore } = await setUp();
  const salt = '0123456789abcdef'.repeat(2);
  const hash = PBKDF2(RIGHT, salt, { keySize: 8, iterations: 1000 }).toString();
  await keystore.set('pin', JSON.stringify({ format: 1, salt, hash, failures: 0, waitMs: 0 }));
  for (const guess of [RIGHT, WRONG, RIGHT]) {
    expect((await pin.check(guess)).right).toBe(guess === RIGHT);
  }
});

test('an attempt is counted before it is checked', async () => {
  const { pin, restart, keystore } = await setUp(4);
  const { set } = keystore;
  let writes = 0;
  keystore.set = (...item) => (++writes > 1 ? Promise.reject(new Error('killed')) : set(...item));
  await expect(pin.check(RIGHT)).rejects.toThrow('killed');
  expect(await restart().waitLeft()).toBe(30_000);
});

test('an attempt that cannot be counted gets no verdict', async () => {
  const { pin, keystore } = await setUp();
  keystore.set = () => Promise.reject(new Error('full'));
  await expect(pin.check(WRONG)).rejects.toThrow('full');
  await expect(pin.check(RIGHT)).rejects.toThrow('full');
});

test('guesses made all at once are counted one by one', async () => {
  const { pin } = await setUp();
  const verdicts = await Promise.all([...Array(5).fill(WRONG), RIGHT].map(pin.check));
  expect(verdicts.at(-1)).toEqual({ right: false, waitMs: 30_000 });
});

test.each(['12345', '1234567', '12345a', ''])('%p cannot be set', async (text) => {
  const { pin } = await setUp();
  await expect(pin.set(text)).rejects.toThrow();
  expect(await pin.check(RIGHT)).toMatchObject({ right: true });
});

describe('with a second PIN', () => {
  const SECOND = '246810';

  async function withSecond() {
    const phone = await setUp();
    await phone.pin.put('second', SECOND, FIRST_SET);
    return phone;
  }

  test('it gives a guesser no fresh tries, and costs none', async () => {
    const { pin, time } = await withSecond();
    const waits = [];
    for (let count = 0; count < 7; count++) {
      const { waitMs } = await pin.check(WRONG);
      waits.push(waitMs / 1000);
      if (waitMs > 0) expect((await pin.check(SECOND)).right).toBe(false);
      time.elapsed += waitMs;
      expect(await pin.check(SECOND)).toEqual({ right: true, setId: 'second' });
      await pin.put('second', SECOND, 'second');
      await pin.put('third', '111111', 'second');
      await pin.keepOnly(['second']);
    }
    expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120]);
    expect(await pin.check(RIGHT)).toEqual({ right: true, setId: FIRST_SET });
    expect(await pin.check(WRONG)).toEqual({ right: false, waitMs: 0 });
  });

  test.each(['second', 'third'])(
    'the digits of the first, given to the %s set, open that set and clear no count',
    async (setId) => {
      const { pin } = await withSecond();
      for (let count = 0; count < 4; count++) await pin.check(WRONG);
      await pin.put(setId, RIGHT, 'second');
      expect(await pin.check(RIGHT)).toEqual({ right: true, setId });
      await pin.put(setId, '111111', 'second');
      expect(await pin.check(WRONG)).toEqual({ right: false, waitMs: 30_000 });
    },
  );

  test('the two must differ, whichever is changed', async () => {
    const { pin } = await withSecond();
    const alike = { code: 'pinsAlike' };
    await expect(pin.put('second', RIGHT, FIRST_SET)).rejects.toMatchObject(alike);
    await expect(pin.put(FIRST_SET, SECOND, FIRST_SET)).rejects.toMatchObject(alike);
    await pin.put(FIRST_SET, '111111', FIRST_SET);
    expect(await pin.check('111111')).toEqual({ right: true, setId: FIRST_SET });
    expect(await pin.check(SECOND)).toEqual({ right: true, setId: 'second' });
  });

  test('it joins a PIN that 0.1.0 hashed', async () => {
    const { pin, keystore } = await setUp();
    const salt = '0123456789abcdef'.repeat(2);
    const hash = PBKDF2(RIGHT, salt, { keySize: 8, iterations: 1000 }).toString();
    await keystore.set('pin', JSON.stringify({ format: 1, salt, hash, failures: 0, waitMs: 0 }));
    await pin.put('second', SECOND, FIRST_SET);
    expect(await pin.check(RIGHT)).toEqual({ right: true, setId: FIRST_SET });
    expect(await pin.check(SECOND)).toEqual({ right: true, setId: 'second' });
  });
});
