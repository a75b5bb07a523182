import { chainTemplate } from '../../tools/chain/chainTemplate';
import { buildAddon } from '../../tools/engine/buildAddon';
import { webBuild } from '../../tools/preview/webBuild';

/** Builds before any test's clock runs. Workers find the results in their environment. */
export default async function buildOnce() {
  process.env.TACIT_ENGINE = await buildAddon();
  process.env.TACIT_WEB_BUILD = webBuild();
  await chainTemplate();
}
