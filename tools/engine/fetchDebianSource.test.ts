// Against a mirror and a snapshot archive of the test's own, on loopback.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { downloadArchive } from './fetchDebianSource';

const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const PINNED = 'the pinned archive';
const SOURCE = {
  package: 'libthing',
  suite: 'trixie',
  file: 'libthing_1.0+ds.orig.tar.gz',
  sha256: sha256(PINNED),
};
const POOL = 'pool/main/libt/libthing';
const IN_SNAPSHOT = `/snapshot/${POOL}/${SOURCE.file}`;

let files;
let asked;
let folder;
let archives;
const server = createServer(({ url }, response) => {
  const path = decodeURIComponent(url);
  asked.push(path);
  response.writeHead(path in files ? 200 : 404).end(files[path]);
});

beforeAll(async () => {
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  archives = { mirror: `${origin}/debian/`, snapshot: `${origin}/snapshot` };
});
beforeEach(() => {
  [files, asked, folder] = [{ [IN_SNAPSHOT]: PINNED }, [], temporaryDirectory('debian')];
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => removeDirectory(folder));
afterAll(() => server.close());

function upload(version, content) {
  const file = `libthing_${version}.orig.tar.gz`;
  files[`/debian/${POOL}/${file}`] = content;
  files['/debian/dists/trixie/main/source/Sources'] = [
    'Package: libthing',
    'Binary: libthing1',
    `Version: ${version}-1`,
    `Directory: ${POOL}`,
    'Checksums-Sha256:',
    ` ${sha256(content)} ${content.length} ${file}\n`,
  ].join('\n');
}

async function download() {
  await downloadArchive(SOURCE, folder, archives);
  return readFileSync(join(folder, SOURCE.file), 'utf8');
}

test('the snapshot is not asked while the mirror has the archive', async () => {
  upload('1.0+ds', PINNED);
  expect(await download()).toBe(PINNED);
  expect(asked).not.toContain(IN_SNAPSHOT);
});

test.each([
  ['has a newer version', () => upload('1.1', 'a newer archive')],
  ['has dropped the suite', () => undefined],
])('when the mirror %s, the archive comes from the snapshot', async (_case, prepare) => {
  prepare();
  expect(await download()).toBe(PINNED);
  expect(asked).toContain(IN_SNAPSHOT);
});

test('when neither has it, the message says how to supply it', async () => {
  files = {};
  await expect(download()).rejects.toThrow(/404[^]*TACIT_ARCHIVES/);
});
