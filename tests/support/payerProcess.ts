// The driver in a process of its own, which can be killed at any step of a payment.
import { openDriver } from '../../tools/headless/openDriver';
import { watchConfirmSteps } from './killPoints';

async function serve(directory, nodeUrl) {
  const driver = await openDriver({ directory, nodeUrl });
  const dieAt = watchConfirmSteps(driver);
  const verbsFor = (taps) => (taps === 2 ? driver.twice : driver);

  const commands = {
    ...driver,
    tapContinue: (taps, verb, ...values) => verbsFor(taps)[verb](...values),
    async tapConfirm(taps, killAt) {
      if (killAt) dieAt(killAt);
      const outcome = await verbsFor(taps).confirm();
      // Where the node was too quick for the step, the kill comes now.
      if (killAt) dieAt('on Review');
      return outcome;
    },
  };
  process.on('message', async ([name, ...values]) => {
    try {
      process.send({ result: await commands[name](...values) });
    } catch (error) {
      process.send({ error: error.message });
    }
  });
  process.send({});
}

void serve(process.argv[2], process.argv[3]);
