import { deepStrictEqual, strictEqual } from 'node:assert';
import { recordEngine } from '../hermes/recordedEngine';
import { SEEDS } from '../hermes/rules';

export async function checkHermes() {
  const { inNode, onHermes } = await recordEngine();
  const results = await onHermes<Record<string, unknown>>('runVectors');
  deepStrictEqual(results, inNode);
  for (const { id, primaryAddress } of SEEDS) {
    if (primaryAddress) strictEqual(results[`seed ${id}`], primaryAddress);
  }
  console.log(`${Object.keys(results).length} vectors give the same results on Hermes as in Node`);

  // Printed and not judged, since a busy machine would fail any limit.
  const times = await onHermes<Record<string, number>>('timeWaits');
  for (const [wait, ms] of Object.entries(times)) console.log(`${wait}: ${Math.round(ms)} ms`);
}
