import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { AWS_LC_ARCHIVE } from '../engine/pin';
import { unpackQrSources } from '../engine/qrSources';
import { unpackOnce } from '../engine/unpackOnce';
import { PROJECT_ROOT } from '../support/projectRoot';
import { LIBRARIES, unpackLibraries } from './libraries';

interface Library {
  name: string;
  licence: string;
  text?: string;
}

const COMMON = '/usr/share/common-licenses';

/** Joins lines that were wrapped for a terminal, so that a phone can wrap them again. */
const read = (file: string) =>
  readFileSync(file, 'utf8')
    .split(/\r?\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^\s*(\/\*|\*\/|\* |\*$|\/\/)|[=*-]{5,}/gm, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');

/** A licence that stands only in the comment at the top of a source file. */
const readHeader = (file: string, end: string) => {
  const text = read(file);
  return text.slice(0, text.indexOf(end) + end.length);
};

async function coreLibraries(): Promise<Library[]> {
  const sources = await unpackLibraries();
  const { zxing, stb } = await unpackQrSources();
  const s2n = `${await unpackOnce(AWS_LC_ARCHIVE)}/aws-lc/third_party/s2n-bignum/s2n-bignum-imported`;
  // This file names all the authors.
  const s2nNotice = readHeader(`${s2n}/arm/sha3/sha3_keccak_f1600.S`, 'All Rights Reserved.');
  const entry = (name: string, licence: string, file: string, end?: string) => ({
    name,
    licence,
    text: end ? readHeader(resolve(sources, file), end) : read(resolve(sources, file)),
  });
  const pinned: Record<keyof typeof LIBRARIES, Library> = {
    boost: entry('Boost', 'BSL-1.0', 'boost/LICENSE_1_0.txt'),
    lib25519: entry('lib25519', 'Public domain', 'lib25519/doc/license.md', 'public domain.'),
    openssl: entry('OpenSSL', 'Apache-2.0', 'openssl/LICENSE.txt'),
    rapidjson: entry('RapidJSON', 'MIT', 'rapidjson/license.txt'),
    sodium: entry('libsodium', 'ISC', 'sodium/LICENSE'),
    unbound: entry('Unbound', 'BSD-3-Clause', 'unbound/LICENSE'),
  };
  return [
    entry('Monero', 'BSD-3-Clause', 'monero/LICENSE'),
    entry('epee', 'BSD-3-Clause', 'monero/contrib/epee/LICENSE.txt'),
    entry('LMDB', 'OLDAP-2.8', 'monero/external/db_drivers/liblmdb/LICENSE'),
    entry('Easylogging++', 'MIT', 'monero/external/easylogging++/easylogging++.h', 'MIT Licence.'),
    entry('OpenAES', 'BSD-2-Clause', 'monero/src/crypto/oaes_lib.c', 'SUCH DAMAGE.'),
    entry(
      'AES by Brian Gladman',
      'Brian-Gladman-2-Clause',
      'monero/src/crypto/aesb.c',
      'for purpose.',
    ),
    ...Object.values(pinned),
    {
      name: 's2n-bignum',
      licence: 'Apache-2.0',
      text: `${s2nNotice}\n\n${read(`${COMMON}/Apache-2.0`)}`,
    },
    entry('zxing-cpp', 'Apache-2.0', `${zxing}/LICENSE`),
    entry('libzueci', 'BSD-3-Clause', `${zxing}/core/src/libzueci/zueci.c`, 'BSD-3-Clause'),
    entry('stb_image', 'MIT', `${stb}/LICENSE`),
    { name: "Mozilla's root certificates", licence: 'MPL-2.0', text: read(`${COMMON}/MPL-2.0`) },
  ];
}

/** Gradle and CocoaPods fetch these, so their own files are not here to be read. */
function platformLibraries(): Library[] {
  const apache = ['AndroidX', 'EventBus', 'fbjni', 'Folly', 'Guava', 'Kotlin', 'OkHttp'];
  return [
    ...apache.map((name) => ({ name, licence: 'Apache-2.0', text: read(`${COMMON}/Apache-2.0`) })),
    ...['fast_float', 'fmt', 'Fresco', 'Hermes'].map((name) => ({ name, licence: 'MIT' })),
    ...['double-conversion', 'glog', 'SocketRocket'].map((name) => ({
      name,
      licence: 'BSD-3-Clause',
    })),
    { name: 'SQLite', licence: 'Public domain' },
  ];
}

function npmLibrary(folder: string): Library {
  const { name, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|copying|notice)/i.test(file));
  // Older packages have npm's first form of this field.
  const licence: unknown = license?.type ?? license;
  if (typeof licence !== 'string') throw new Error(`${name} states no licence.`);
  return {
    name,
    licence,
    text: files.map((file) => read(join(folder, file))).join('\n\n'),
  };
}

/** The licences screen's list: the app, its core, then the rest by name. Each text stands once. */
export async function listLicences(packageFolders: string[]) {
  const rest = [...platformLibraries(), ...packageFolders.map(npmLibrary)];
  const byName = new Map(rest.map((library) => [library.name, library]));
  const all = [
    { ...npmLibrary(PROJECT_ROOT), name: 'Tacit' },
    ...(await coreLibraries()),
    ...[...byName.values()].sort((left, right) => left.name.localeCompare(right.name, 'en')),
  ];
  const texts = [...new Set(all.flatMap(({ text }) => text || []))];
  const libraries = all.map(({ text, ...library }) => ({
    ...library,
    text: text ? texts.indexOf(text) : null,
  }));
  return { libraries, texts };
}
