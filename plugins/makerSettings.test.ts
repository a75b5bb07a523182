import { readMakerSettings } from './makerSettings';

test('unset or blank settings invent no address', () => {
  const { buildSettings, linkHost } = readMakerSettings({ TACIT_PRICE_URL: ' ' });
  expect(JSON.stringify({ ...buildSettings, linkHost })).toBe('{}');
});

test('addresses are tidied', () => {
  const { buildSettings, linkHost } = readMakerSettings({
    TACIT_NODE_URL: ' https://Node.example.org/ ',
    TACIT_PRICE_URL: 'https://example.org/prices/',
    TACIT_LINK_ORIGIN: 'https://pay.example.org/',
  });
  expect(linkHost).toBe('pay.example.org');
  expect(buildSettings).toEqual({
    defaultNodeUrl: 'https://node.example.org:443',
    priceUrl: 'https://example.org/prices',
    linkOrigin: 'https://pay.example.org',
  });
});

test.each([
  ['TACIT_NODE_URL', 'node.example.org:18089'],
  ['TACIT_NODE_URL', 'https://user:secret@node.example.org'],
  ['TACIT_NODE_URL', 'https://node.example.org/rpc'],
  ['TACIT_PRICE_URL', 'https://example.org/?key=1'],
  ['TACIT_LINK_ORIGIN', 'http://pay.example.org'],
  ['TACIT_LINK_ORIGIN', 'https://pay.example.org/claim'],
])('%s=%s stops the build', (name, value) => {
  expect(() => readMakerSettings({ [name]: value })).toThrow(name);
});
