import { startChain, type Chain } from '../../tools/chain/Chain';
import { BROADCAST, delay, INFO, refuse, rewriteJson } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { freePort, LOOPBACK } from '../../tools/support/loopback';
import { waitFor } from '../../tools/support/waitFor';
import { faultOf, startEngine, startGate, stoppedAfterEach } from '../support/networkEngine';
import { makeCertificate, startTlsFront } from '../../tools/network/tlsFront';

const keep = stoppedAfterEach();
let chain: Chain;
beforeAll(async () => void (chain = await startChain()));
afterAll(() => chain.stop());

async function engineOn(url: string, network?: Parameters<typeof startEngine>[0]) {
  const engine = await keep(startEngine(network));
  await engine.setNetwork({ node: { url }, proxy: null });
  return engine;
}

describe('a node', () => {
  test('is not contacted before the network is set', async () => {
    const relay = await keep(startRelay(chain.url));
    const engine = await keep(startEngine());
    expect(await faultOf(engine.probeNode({ node: { url: relay.url } }))).toBe('offline');
    expect(relay.mostConnections()).toBe(0);
  });

  test('reports its status', async () => {
    expect(await (await engineOn(chain.url)).probeNode({})).toEqual({
      height: await chain.height(),
      synchronized: true,
      network: 'fakechain',
      forkUnknown: false,
      newestKnownFork: 16,
      latencyMs: expect.any(Number),
    });
  });

  test('past a fork that this build does not know says so', async () => {
    const relay = await keep(startRelay(chain.url));
    relay.on(
      'hard_fork_info',
      rewriteJson(() => ({ version: 17 })),
    );
    expect(await (await engineOn(relay.url)).probeNode({})).toMatchObject({ forkUnknown: true });
  });

  test('that is down is unreachable', async () => {
    const engine = await engineOn(`http://${LOOPBACK}:${await freePort()}`);
    expect(await faultOf(engine.probeNode({}))).toBe('nodeUnreachable');
  });

  test('learns nothing about the app from the headers', async () => {
    const relay = await keep(startRelay(chain.url));
    await (await engineOn(relay.url)).probeNode({});
    expect(Object.keys(relay.requests[0]!.headers)).toEqual([
      'host',
      'content-length',
      'content-type',
    ]);
  });

  test.each([
    [{ double_spend: true }, 'doubleSpend'],
    [{ fee_too_low: true }, 'feeTooLow'],
    [{ overspend: true }, 'invalid'],
  ])('that answers a payment with %j has refused it as %s', async (flags, reason) => {
    const relay = await keep(startRelay(chain.url));
    relay.on(BROADCAST, refuse(flags));
    const engine = await engineOn(relay.url);
    expect(await engine.broadcast({ blob: '00' })).toEqual({ accepted: false, reason });
  });

  test('D1: with a login answers the right password and names a wrong one', async () => {
    const guarded = await keep(
      startChain({ flags: ['--restricted-rpc', '--rpc-login', 'ann:sésame 1'] }),
    );
    const engine = await keep(startEngine());
    const faults = [];
    for (const password of ['sésame 1', 'sesame 1', undefined]) {
      const login = password === undefined ? undefined : { username: 'ann', password };
      await engine.setNetwork({ node: { url: guarded.url, login }, proxy: null });
      const probes = Array.from({ length: 6 }, () => faultOf(engine.probeNode({})));
      faults.push([...new Set(await Promise.all(probes))]);
    }
    expect(faults).toEqual([['none'], ['nodeLogin'], ['nodeLogin']]);
  });
});

describe('connections', () => {
  test.each([25, 2, 1])(
    'to a node that allows %d are three at most, and kept alive',
    async (most) => {
      const relay = await keep(startRelay(chain.url));
      relay.on(INFO, delay(50));
      const gate = await keep(startGate(relay.port, most));
      const engine = await engineOn(gate.url);
      await Promise.all(Array.from({ length: 12 }, () => engine.probeNode({})));
      expect(relay.mostConnections()).toBe(Math.min(most, 3));
      expect(gate.accepted()).toBeLessThanOrEqual(4);
    },
  );

  test('that the node has closed while idle are opened again', async () => {
    const relay = await keep(startRelay(chain.url));
    const engine = await engineOn(relay.url);
    await engine.probeNode({});
    relay.reset();
    expect(await faultOf(engine.probeNode({}))).toBe('none');
  });

  test('to a node that is only tested do not stay open', async () => {
    const gate = await keep(startGate(chain.port, 3));
    await (await engineOn(chain.url)).probeNode({ node: { url: gate.url } });
    await waitFor(() => gate.openConnections() === 0);
    expect(gate.accepted()).toBeGreaterThan(0);
  });
});

describe('https', () => {
  test('D2: never drops to plain text', async () => {
    const relay = await keep(startRelay(chain.url));
    const engine = await engineOn(`https://${LOOPBACK}:${relay.port}`, { speedUp: 5 });
    expect(await faultOf(engine.probeNode({}))).toBe('nodeNoTls');
    expect(relay.requests).toEqual([]);
  });

  test('takes a self-signed certificate only by its accepted fingerprint', async () => {
    const certificate = makeCertificate('IP:127.0.0.1');
    const relay = await keep(startRelay(chain.url));
    const url = `https://${LOOPBACK}:${(await keep(startTlsFront(relay.port, certificate))).port}`;
    const engine = await engineOn(url);
    const refusal = { code: 'nodeCertificate', details: { fingerprint: certificate.fingerprint } };

    await expect(engine.probeNode({})).rejects.toMatchObject(refusal);
    const other = makeCertificate('IP:127.0.0.1').fingerprint;
    await expect(engine.probeNode({ node: { url, fingerprint: other } })).rejects.toMatchObject(
      refusal,
    );
    expect(relay.requests).toEqual([]);

    const node = { url, fingerprint: certificate.fingerprint };
    expect(await faultOf(engine.probeNode({ node }))).toBe('none');
  });

  test('takes a certificate from a trusted root only for the host that it names', async () => {
    const root = makeCertificate('DNS:root.test');
    const front = await keep(startTlsFront(chain.port, makeCertificate('DNS:node.test', root)));
    const proxy = await keep(startSocksProxy());
    const faultAt = async (host: string, extraRoot: string) => {
      const engine = await keep(startEngine({ extraRoot }));
      const node = { url: `https://${host}:${front.port}` };
      await engine.setNetwork({ node, proxy: proxy.address });
      return faultOf(engine.probeNode({}));
    };
    expect(await faultAt('node.test', root.cert)).toBe('none');
    expect(await faultAt('other.test', root.cert)).toBe('nodeCertificate');
    expect(await faultAt(LOOPBACK, root.cert)).toBe('nodeCertificate');
    expect(await faultAt('node.test', '')).toBe('nodeCertificate');
  });
});

describe('a regtest engine', () => {
  test('looks up no name', async () => {
    const engine = await engineOn(`http://node.test:${chain.port}`);
    expect(await faultOf(engine.probeNode({}))).toBe('notLoopback');
  });

  test.each(['example.org', '192.0.2.1', `${'a'.repeat(55)}d.onion`])(
    'does not ask its proxy for %s',
    async (host) => {
      const proxy = await keep(startSocksProxy());
      const engine = await keep(startEngine());
      await engine.setNetwork({ node: { url: `http://${host}:1` }, proxy: proxy.address });
      expect(await faultOf(engine.probeNode({}))).toBe('notLoopback');
      expect(proxy.accepted()).toBe(0);
    },
  );
});
