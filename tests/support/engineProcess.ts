// An engine in a process of its own, which only ever sees keys as hex.
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';

void openNodeEngine({ directory: process.argv[2], regtest: true }).then((engine) => {
  process.on('message', ([method, params]) =>
    engine[method](params).then(
      (result) => process.send({ result }),
      (error) => process.send({ error: error.code }),
    ),
  );
  process.send({});
});
