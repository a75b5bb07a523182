import fc from 'fast-check';

import { PUBLIC_NODES } from '../constants/publicNodes';
import { problemOf } from '../utils/problemOf';
import { isEncryptedUrl, isOnionUrl, parseNodeUrl, parseProxy } from './nodeUrl';

test.each([
  ['node.example.org:18089', 'http://node.example.org:18089'],
  ['https://node.example.org:18089/', 'https://node.example.org:18089'],
  ['node.example.org:443', 'http://node.example.org:443'],
  ['https://node.example.org', 'https://node.example.org:443'],
  ['node.example.org', 'http://node.example.org:18081'],
  [' \u200bHTTPS://Node.Example.org.:18089/json_rpc\n', 'https://node.example.org:18089'],
  ['https://example.org/monero/?from=list#top', 'https://example.org:443/monero'],
  ['192.168.1.5:18081', 'http://192.168.1.5:18081'],
  ['[2001:DB8::1]:18089', 'http://[2001:db8::1]:18089'],
  ['https://[::1]/', 'https://[::1]:443'],
  ['2001:db8::1', 'http://[2001:db8::1]:18081'],
  ['xmrrpc://:@node.example.org:18089?label=', 'http://node.example.org:18089'],
  ['node.example.org:18089?label=ann@home', 'http://node.example.org:18089'],
  ['https://example.org/?from=ann@home', 'https://example.org:443'],
  ['hidden.onion:18089', 'http://hidden.onion:18089'],
])('D2: %j is %s', (text, url) => {
  expect(parseNodeUrl(text)).toEqual({ url });
  expect(parseNodeUrl(url)).toEqual({ url });
});

test('a login in the address is taken out of it', () => {
  expect(parseNodeUrl('https://ann:p@ss:word@example.org:1')).toEqual({
    url: 'https://example.org:1',
    login: { username: 'ann', password: 'p@ss:word' },
  });
});

test.each([
  ['xmrrpc://ann:secret@node.example.org:18089?label=Home', 'ann', 'secret'],
  ['XMRRPC://ann:secret@node.example.org:18089?label=ann@home', 'ann', 'secret'],
  ['ann:12/cd@node.example.org:18089', 'ann', '12/cd'],
  ['ann.lee:12/cd@node.example.org:18089', 'ann.lee', '12/cd'],
  ['ann:a?b#c@node.example.org:18089/', 'ann', 'a?b#c'],
  ['http://ann:p%40ss@node.example.org:18089', 'ann', 'p@ss'],
  ['http://ann%40home:s%C3%A9same@node.example.org:18089', 'ann@home', 'sésame'],
  ['ann:100%@node.example.org:18089', 'ann', '100%'],
])('F15: %j has the login %j, %j', (text, username, password) => {
  expect(parseNodeUrl(text)).toEqual({
    url: 'http://node.example.org:18089',
    login: { username, password },
  });
});

test('the port field fills in a missing port, and may repeat a given one', () => {
  expect(parseNodeUrl('https://example.org', ' 18089 ').url).toBe('https://example.org:18089');
  expect(parseNodeUrl('example.org:1', '1').url).toBe('http://example.org:1');
  expect(problemOf(() => parseNodeUrl('example.org:1', '2'))?.code).toBe('portConflict');
});

test.each([
  ['', 'hostMissing'],
  ['https://', 'hostMissing'],
  ['ftp://example.org', 'nodeSchemeUnknown'],
  ['constructor://example.org', 'nodeSchemeUnknown'],
  ['https:/example.org', 'nodeSchemeUnknown'],
  ['https:/ann:secret@example.org', 'nodeSchemeUnknown'],
  ['https//example.org', 'nodeSchemeUnknown'],
  ['example .org', 'hostInvalid'],
  ['exämple.org', 'hostInvalid'],
  ['192.168.1.256', 'hostInvalid'],
  ['010.0.0.1', 'hostInvalid'],
  ['1:2:3', 'hostInvalid'],
  ['example.org:0', 'portInvalid'],
  ['example.org:65536', 'portInvalid'],
  ['example.org:1e3', 'portInvalid'],
  [`${'a'.repeat(64)}.org`, 'hostInvalid'],
])('%j is refused as %s', (text, code) => {
  expect(problemOf(() => parseNodeUrl(text))?.code).toBe(code);
});

test('any text gives a named fault, or a URL that reads as itself', () => {
  const pieces = fc.constantFrom(
    'https://',
    'a',
    '.',
    ':',
    '::',
    '/',
    '[',
    ']',
    '@',
    '1',
    ' ',
    '?',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (text) => {
      const problem = problemOf(() => parseNodeUrl(text));
      if (problem) return expect(problem.code).not.toBe('unexpected');
      const { url } = parseNodeUrl(text);
      expect(parseNodeUrl(url)).toEqual({ url });
    }),
    { seed: 6, numRuns: 3000 },
  );
});

test('a proxy is an address that needs no look-up', () => {
  expect(parseProxy('socks5://127.0.0.1:9150', '')).toEqual({ host: '127.0.0.1', port: 9150 });
  expect(parseProxy(' localhost', '9050')).toEqual({ host: 'localhost', port: 9050 });
  expect(parseProxy('[::1]', '9050')).toEqual({ host: '::1', port: 9050 });
  expect(problemOf(() => parseProxy('proxy.example.org', '1'))?.code).toBe('proxyHostInvalid');
  expect(problemOf(() => parseProxy('127.0.0.1', ''))?.code).toBe('portInvalid');
});

test('every listed node is encrypted, and the first needs no Tor', () => {
  expect(PUBLIC_NODES.map((url) => parseNodeUrl(url).url).filter(isEncryptedUrl)).toEqual(
    PUBLIC_NODES,
  );
  expect(isOnionUrl(PUBLIC_NODES[0]!)).toBe(false);
});
