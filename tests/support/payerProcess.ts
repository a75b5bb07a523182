// The app in a process of its own, which can be killed at any step of a payment.
import { broadcastPayment } from '../../src/store/payments/broadcastPayment';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { PAYMENTS } from '../../src/store/payments/Payment';
import {
  prepareCancel,
  preparePayAgain,
  preparePayment,
  prepareTransfer,
} from '../../src/store/payments/preparePayment';
import { openPayingApp } from './payingApp';

const PREPARE = { preparePayment, prepareTransfer, preparePayAgain, prepareCancel };

async function serve(directory, nodeUrl) {
  const app = await openPayingApp({ directory, nodeUrl });
  const { engine, records } = app.services;
  let killAt = null;
  let isPosted = false;
  const reach = (step) => step === killAt && process.kill(process.pid, 'SIGKILL');

  app.services.records = {
    ...records,
    async write(changes) {
      const isPayment = changes.some(({ collection }) => collection === PAYMENTS);
      if (isPayment) reach(isPosted ? 'before the answer is stored' : 'before it is stored');
      await records.write(changes);
      if (isPayment) reach(isPosted ? 'after the answer is stored' : 'after it is stored');
    },
  };
  app.services.engine = {
    ...engine,
    broadcast(params) {
      const answer = engine.broadcast(params);
      setTimeout(() => reach('while it is posted'), 2);
      return answer.finally(() => (isPosted = true));
    },
  };

  const commands = {
    addCopyOf: app.addCopyOf,
    syncTo: app.syncTo,
    passTime: app.passTime,
    rows: app.rows,
    balance: app.balance,
    resend: (paymentId) => app.dispatch(broadcastPayment(paymentId)),
    async pay(prepare, argument, options) {
      await Promise.all(
        Array.from({ length: options.taps }, () => app.dispatch(PREPARE[prepare](argument))),
      );
      [killAt, isPosted] = [options.killAt, false];
      reach('on Review');
      const taps = Array.from({ length: options.taps }, () => app.dispatch(confirmPayment()));
      const [outcome] = await app.approve(Promise.all(taps));
      // Where the node was too quick for the step, the kill comes now.
      if (killAt) reach(killAt);
      return outcome;
    },
  };
  process.on('message', ([name, ...values]) =>
    Promise.resolve(commands[name](...values)).then(
      (result) => reply({ result }),
      (error) => reply({ error: error.message }),
    ),
  );
  reply({});
}

function reply(message) {
  process.send(
    JSON.stringify(message, (_key, value) => (typeof value === 'bigint' ? `${value}` : value)),
  );
}

void serve(process.argv[2], process.argv[3]);
