import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';

import { ANY_CERTIFICATE } from '../../src/services/engine/networkCalls';
import { startPublicNode, type PublicNode } from '../../tools/field/publicNode';
import { encodeAnswer, stored } from '../../tools/generatedChain/portableStorage';
import { LOOPBACK } from '../../tools/support/loopback';
import { waitFor } from '../../tools/support/waitFor';
import { payee } from '../support/busyChain';
import { followLaggingBalancer } from '../support/fieldTrials';
import { faultOf, startEngine, stoppedAfterEach } from '../support/networkEngine';
import { startScanning } from '../support/scanning';

const keep = stoppedAfterEach();

test('F1: blocks behind a lagging balancer give no scored request, ban or banner', () =>
  followLaggingBalancer(6));

describe('the pinned node, as the public meets it,', () => {
  let node: PublicNode;
  beforeAll(async () => void (node = await startPublicNode({ tls: true })));
  afterAll(() => node.stop());
  const plainUrl = () => `http://${LOOPBACK}:${node.port}`;

  test('scores a start past its chain, so the count that other tests read can rise', async () => {
    const body = encodeAnswer({ start_height: stored.number(10_000) });
    const sent = request(`${plainUrl()}/getblocks.bin`, { method: 'POST' }).end(body);
    await once(sent, 'response');
    sent.destroy();
    await waitFor(() => node.scoredRequests() === 1);
  });

  test.each([0, 1, 2])(
    'lets a wallet restore while neighbours hold %i connections',
    async (taken) => {
      const neighbours = Array.from({ length: taken }, () => connect(node.port, LOOPBACK));
      await Promise.all(neighbours.map((socket) => once(socket, 'connect')));
      const scan = await keep(startScanning(plainUrl()));
      await scan.add('a', payee);
      await scan.sync('a');
      expect((await scan.read('a')).height).toBe(await node.chain.height());
      for (const socket of neighbours) socket.destroy();
    },
  );

  test('F3: serves three phones behind one address once they have synced', async () => {
    const phones = [];
    for (let count = 0; count < 3; count++) {
      const phone = await keep(startScanning(plainUrl()));
      await phone.add('a', payee);
      await phone.sync('a');
      phones.push(phone);
    }
    const height = await node.chain.mine();
    await Promise.all(phones.map((phone) => phone.sync('a')));
    for (const phone of phones) expect((await phone.read('a')).height).toBe(height);
  });

  test('F9: has a new certificate after a restart, which only "any certificate" takes', async () => {
    const engine = await keep(startEngine());
    await engine.setNetwork({ node: null, proxy: null });
    const probe = (fingerprint?: string) =>
      engine.probeNode({ node: { url: node.url, fingerprint } });
    const { details } = await probe().catch((error) => error);
    expect(await faultOf(probe(details.fingerprint))).toBe('none');

    await node.restart();
    expect(await faultOf(probe(details.fingerprint))).toBe('nodeCertificate');
    expect(await faultOf(probe(ANY_CERTIFICATE))).toBe('none');
  });
});
