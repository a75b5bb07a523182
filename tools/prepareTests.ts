import { chainTemplate } from './chain/chainTemplate';
import { buildAddon } from './engine/buildAddon';
import { runCommand } from './support/runCommand';

// Long builds come first, so that no test's clock runs during one.
runCommand(async () => {
  await buildAddon();
  await chainTemplate();
});
