import { chainTemplate } from './chain/chainTemplate';
import { buildAddon } from './engine/buildAddon';
import { buildMoneroProgram } from './engine/buildMonero';
import { debianProgram } from './field/debianPrograms';
import { runCommand } from './support/runCommand';

// Long builds come first, so that no test's clock runs during one.
runCommand(async () => {
  await buildAddon();
  await chainTemplate();
  await buildMoneroProgram('monerod');
  await buildMoneroProgram('monero-wallet-rpc');
  await debianProgram('nginx');
});
