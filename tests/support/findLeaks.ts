import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

type Places = Record<string, string | Buffer>;

/** Text as it could stand in the clear: plain, in hex, in a URL, in base64 at any offset, or as raw bytes. */
function spellingsOf(text: string): Buffer[] {
  const plain = [Buffer.from(text)];
  if (/^([\da-f]{2}){16,}$/.test(text)) plain.push(Buffer.from(text, 'hex'));
  const inBase64 = plain.flatMap((bytes) =>
    [0, 1, 2].map((start) => {
      const whole = bytes.subarray(start, bytes.length - ((bytes.length - start) % 3));
      return whole.toString('base64');
    }),
  );
  const encoded = [
    Buffer.from(text).toString('hex'),
    encodeURIComponent(text),
    // A shorter one would turn up in sealed text by chance.
    ...inBase64.filter(({ length }) => length >= 8),
  ];
  return [...plain, Buffer.from(text, 'utf16le'), ...encoded.map((code) => Buffer.from(code))];
}

/** Names each secret that one of the places holds. */
export function findLeaks(secrets: Record<string, string>, places: Places): string[] {
  const contents = Object.entries(places).map(([name, data]) => [name, Buffer.from(data)] as const);
  return Object.entries(secrets).flatMap(([what, secret]) => {
    const spellings = spellingsOf(secret);
    return contents
      .filter(([, content]) => spellings.some((spelling) => content.includes(spelling)))
      .map(([place]) => `${what} in ${place}`);
  });
}

/** Each file under the folder, its path included. */
export function filesUnder(directory: string): Places {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths.map((path) => [path, Buffer.concat([Buffer.from(path), readFileSync(path)])]),
  );
}

/** A phrase leaks as a sentence or as a list. Two words are enough to tell. */
export function phraseSecrets(name: string, words: readonly string[]): Record<string, string> {
  const pair = words.slice(0, 2);
  return {
    [name]: pair.join(' '),
    [`${name} as a list`]: pair.join('","'),
    [`${name} joined`]: pair.join(','),
  };
}
