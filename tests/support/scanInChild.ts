// Scans in a process of its own, which a test kills.
import { startScanning } from './scanning';

async function main(nodeUrl = '', directory = '', walletId = '', access = 'locked') {
  const scanning = await startScanning(nodeUrl, directory);
  const { height } = await scanning.open(walletId);
  if (access === 'unlocked') await scanning.unlock(walletId);
  process.send?.(height);
  await scanning.sync(walletId);
}

void main(...process.argv.slice(2));
