// Run as a child by killedScan.test.ts: scans a new wallet from block 0, and reports how far it is.
import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';

const [directory = '', nodeUrl = ''] = process.argv.slice(2);

void openHeadlessApp({ directory, nodeUrl }).then((app) => {
  app.services.engine.subscribe((event) => process.send?.(event));
  return app.addWallet();
});
