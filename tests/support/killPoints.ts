import type { Driver } from '../../tools/headless/openDriver';

/** The steps of Confirm, in order. */
export const KILL_STEPS = [
  'on Review',
  'before it is stored',
  'after it is stored',
  'while it is posted',
  'after it is posted',
  'before the answer is stored',
  'after the answer is stored',
];

/** Gives a function to call on Review. This process then dies when Confirm reaches that step. */
export function watchConfirmSteps({ app: { services } }: Driver) {
  const { engine, records } = services;
  const { write } = records;
  const { broadcast } = engine;
  let killAt = null;
  let isPosted = false;
  const reach = (step) => step === killAt && process.kill(process.pid, 'SIGKILL');

  records.write = async (changes) => {
    const isPayment = changes.some(({ collection }) => collection.name === 'payments');
    if (isPayment) reach(isPosted ? 'before the answer is stored' : 'before it is stored');
    await write(changes);
    if (isPayment) reach(isPosted ? 'after the answer is stored' : 'after it is stored');
  };
  engine.broadcast = (params) => {
    const answer = broadcast(params);
    setTimeout(() => reach('while it is posted'), 2);
    return answer.finally(() => {
      isPosted = true;
      reach('after it is posted');
    });
  };

  return (step: string) => {
    [killAt, isPosted] = [step, false];
    reach('on Review');
  };
}
