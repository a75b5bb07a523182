// The driver in a process of its own, which can be killed at any step of a payment.
import { openDriver } from '../../tools/headless/openDriver';
import { waitFor } from '../../tools/support/waitFor';
import { watchConfirmSteps } from './killPoints';

async function serve(directory, nodeUrl) {
  const driver = await openDriver({ directory, nodeUrl, pollMs: 1000 });
  const dieAt = watchConfirmSteps(driver);
  const verbsFor = (taps) => (taps === 2 ? driver.twice : driver);

  const commands = {
    ...driver,
    /** Unlike `syncTo`, it reads the pool afresh and waits for no poll. */
    catchUp: (height) =>
      waitFor(async () => {
        await driver.sync();
        const figures = driver.wallets().map(({ id }) => driver.figures(id));
        return figures.every((wallet) => wallet.canSend && wallet.height === height);
      }),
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
