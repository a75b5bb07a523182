/** One engine behind the parent's IPC channel. Killing this process is killing the app. */
import { openNodePort } from '../../modules/wallet-engine/node/openNodeEngine';

const opening = openNodePort(JSON.parse(process.argv[2] ?? ''));
void opening.then((port) => port.listen((json) => process.send?.(json)));
process.on('message', async (json: string) => (await opening).send(json));
