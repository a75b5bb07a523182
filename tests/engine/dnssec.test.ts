import { startSignedDns } from '../../tools/network/signedDns';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { startTcpServer } from '../../tools/network/tcpServer';
import { makeCertificate, startTlsFront } from '../../tools/network/tlsFront';
import { freePort, LOOPBACK } from '../../tools/support/loopback';
import { faultOf, startEngine, stoppedAfterEach } from '../support/networkEngine';
import vectors from '../vectors/dnssec.json';

const keep = stoppedAfterEach();
const SIGNED = 'pay.signed.example';

async function start(options = {}) {
  const dns = await keep(startSignedDns());
  const proxy = await keep(startSocksProxy());
  const engine = await keep(startEngine({ ...dns.engineOptions, ...options }));
  await engine.setNetwork({ node: null, proxy: proxy.address });

  const verdictOn = async (name: string, resolvers = [`resolver.test:${dns.port}`]) => {
    const { records, validated } = await engine.lookUpTxt({ name, resolvers });
    if (!validated) return 'not-verified';
    if (records.length === 0) return 'no-record';
    const texts = records.map((record) => Buffer.from(record, 'hex').toString());
    return texts.some((text) => text.includes(vectors.address)) ? 'verified' : texts;
  };
  return { dns, proxy, engine, verdictOn };
}

test.each(vectors.cases)('$name is $expect through the proxy: $about', async (vector) => {
  const { dns, proxy, verdictOn } = await start();
  expect(await verdictOn(vector.name)).toBe(vector.expect);
  expect(proxy.requests.map(({ host }) => host)).toEqual(['resolver.test']);
  expect(dns.accepted()).toBe(1);
});

test('with the real root keys, nothing in the made-up tree is verified', async () => {
  const { verdictOn } = await start({ dnsTrustAnchor: '' });
  const verdicts = await Promise.all(vectors.cases.map(({ name }) => verdictOn(name)));
  expect(new Set(verdicts)).toEqual(new Set(['not-verified']));
});

test("with Tor off the phone's resolver is asked, and with Tor on it never is", async () => {
  const { dns, proxy, engine } = await start();
  const phone = await keep(startSignedDns());
  const question = {
    name: SIGNED,
    resolvers: [dns.engineOptions.dnsResolver],
    phoneResolvers: [phone.engineOptions.dnsResolver],
  };
  await engine.lookUpTxt(question);
  expect([dns.accepted(), phone.accepted()]).toEqual([1, 0]);

  await engine.setNetwork({ node: null, proxy: null });
  expect(await engine.lookUpTxt(question)).toMatchObject({ validated: true });
  expect([dns.accepted(), phone.accepted(), proxy.accepted()]).toEqual([1, 1, 1]);
});

test('F19: private DNS is asked over TLS, and a named server must prove its name', async () => {
  const root = makeCertificate('DNS:root.test');
  const { dns, engine } = await start({ extraRoot: root.cert });
  await engine.setNetwork({ node: null, proxy: null });
  const vouched = await keep(startTlsFront(dns.port, makeCertificate('DNS:localhost', root)));
  const selfSigned = await keep(startTlsFront(dns.port, makeCertificate('DNS:localhost')));
  const ask = (server: string) =>
    engine.lookUpTxt({ name: SIGNED, resolvers: [], phoneResolvers: [`tls://${server}`] });

  expect(await faultOf(ask(`localhost:${selfSigned.port}`))).toBe('nameLookupFailed');
  expect(dns.questions).toEqual([]);
  expect(await ask(`localhost:${vouched.port}`)).toMatchObject({ validated: true });
  expect(await ask(`${LOOPBACK}:${selfSigned.port}`)).toMatchObject({ validated: true });
});

test('a resolver that is down or hangs up is passed over', async () => {
  const { dns, verdictOn } = await start();
  const rude = await keep(startTcpServer((socket) => socket.destroy()));
  const ports = [await freePort(), rude.port, dns.port];
  const resolvers = ports.map((port) => `${LOOPBACK}:${port}`);
  expect(await verdictOn(SIGNED, resolvers)).toBe('verified');
  expect(await faultOf(verdictOn(SIGNED, resolvers.slice(0, 2)))).toBe('nameLookupFailed');
});

test('a resolver that the proxy never reaches does not hold up the next', async () => {
  const { dns, proxy, verdictOn } = await start({ speedUp: 4 });
  const openAtEachRequest: number[] = [];
  proxy.beforeConnect = ({ host }) => {
    openAtEachRequest.push(proxy.openConnections());
    return host === 'dead.test' ? new Promise(() => {}) : undefined;
  };
  expect(await verdictOn(SIGNED, ['dead.test', `resolver.test:${dns.port}`])).toBe('verified');
  expect(openAtEachRequest).toEqual([1, 2]);
});

test('a resolver that answers nonsense verifies nothing', async () => {
  const { verdictOn } = await start({ speedUp: 20 });
  const babbler = await keep(
    startTcpServer((socket) => socket.on('data', () => socket.write('\0\x05hello'))),
  );
  const fault = await faultOf(verdictOn(SIGNED, [`${LOOPBACK}:${babbler.port}`]));
  expect(['nameLookupFailed', 'nameTimedOut']).toContain(fault);
});

test('D8: a silent resolver is a time-out', async () => {
  const { dns, verdictOn } = await start({ speedUp: 20 });
  dns.silent = true;
  expect(await faultOf(verdictOn(SIGNED))).toBe('nameTimedOut');
});

test('an onion name is never looked up', async () => {
  const { proxy, verdictOn } = await start();
  expect(await verdictOn('pay.hidden.onion')).toBe('not-verified');
  expect(proxy.accepted()).toBe(0);
});
