import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { File, Paths } from '../support/fakes/expoFileSystem';
import { newPhone } from '../support/fakes/native/platform';

jest.mock('expo-file-system', () => jest.requireActual('../support/fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
const { shareAsync } = jest.requireMock('expo-sharing');
const { deviceFiles } = jest.requireActual('../../src/services/files/deviceFiles');

let folder;
beforeEach(() => {
  folder = temporaryDirectory('files');
  Paths.cache = pathToFileURL(folder).href;
});
afterEach(() => removeDirectory(folder));

function userPicks(...texts) {
  texts.forEach((text, name) => writeFileSync(join(folder, `${name}`), text));
  const result = texts.map((_, name) => new File(Paths.cache, `${name}`));
  File.pickFileAsync = async () => ({ result: result.length > 0 ? result : null });
  return result;
}

describe.each([
  ['ios', 'leaves no copy', []],
  ['android', "never deletes the user's own file", ['0', '1']],
])('on %s, picking %s', (os, _rule, left) => {
  beforeEach(() => newPhone(os));

  test('when it succeeds', async () => {
    userPicks('keys', 'cache');
    const picked = await deviceFiles.pick({ maxBytes: 5, multiple: true });
    expect(picked.map(String)).toEqual(['keys', 'cache']);
    expect(readdirSync(folder)).toEqual(left);
  });

  test('when one is too large, which is not read', async () => {
    const [, large] = userPicks('keys', 'x'.repeat(2_000_001));
    large.bytes = jest.fn();
    await expect(deviceFiles.pick({ maxBytes: 2_000_000, multiple: true })).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: { limit: 2 },
    });
    expect(large.bytes).not.toHaveBeenCalled();
    expect(readdirSync(folder)).toEqual(left);
  });

  test('when one cannot be read', async () => {
    userPicks('keys', 'cache')[0].bytes = () => Promise.reject(new Error('offline'));
    await expect(deviceFiles.pick({ maxBytes: 5, multiple: true })).rejects.toThrow(
      'fileUnreadable',
    );
    expect(readdirSync(folder)).toEqual(left);
  });
});

test('on iOS, a copy that a kill has left goes at the next start', async () => {
  newPhone('ios');
  Paths.cache = pathToFileURL(join(folder, 'Library/Caches')).href;
  for (const name of ['app.tacit-Inbox', 'other']) {
    mkdirSync(join(folder, 'tmp', name), { recursive: true });
    writeFileSync(join(folder, 'tmp', name, 'wallet.keys'), '');
  }
  await deviceFiles.forgetCopies();
  expect(readdirSync(join(folder, 'tmp'))).toEqual(['other']);
});

test('a camera’s picture that a kill has left goes too', async () => {
  newPhone('android');
  mkdirSync(join(folder, 'Camera'));
  writeFileSync(join(folder, 'Camera/code.jpg'), '');
  await deviceFiles.forgetCopies();
  expect(readdirSync(folder)).toEqual([]);
});

test('a cancelled picker gives nothing', async () => {
  userPicks();
  expect(await deviceFiles.pick({ maxBytes: 5 })).toEqual([]);
});

test('a shared file outlives the sheet, until the next one or until it is forgotten', async () => {
  newPhone('android');
  for (const name of ['first.csv', 'second.csv']) {
    await deviceFiles.share({ name, mimeType: 'text/csv', bytes: Buffer.from(name) });
    const [uri, options] = shareAsync.mock.lastCall;
    expect([readFileSync(new URL(uri), 'utf8'), options]).toEqual([name, { mimeType: 'text/csv' }]);
    expect(readdirSync(join(folder, 'shared'))).toEqual([name]);
  }
  await deviceFiles.forgetCopies();
  expect(readdirSync(folder)).toEqual([]);
});
