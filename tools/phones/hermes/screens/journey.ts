// Runs on Hermes. It uses the real screens, and times the JavaScript that each touch causes.
import { ROUTES } from '../../../../src/constants/routes';
import english from '../../../../src/locales/en.json';
import { MAX_RECIPIENTS } from '../../../../src/monero/chain';
import addresses from '../../../../tests/vectors/addresses.json';
import seeds from '../../../../tests/vectors/seeds.json';
import { runFor } from './eventLoop';
import { startApp } from './startApp';

type Step = () => void;

const ROUNDS = 7;
/** What follows a touch within this time is its cost. */
const AFTERMATH_MS = 100;
const PIN = '739154';
const SCREENS = ['receive', 'transfer', 'history', 'wallets', 'price', 'settings', 'send'] as const;

const together = (tasks: number[]) => tasks.reduce((sum, task) => sum + task);
const longest = (tasks: number[]) => Math.max(...tasks);

/** For each kind of touch, the milliseconds of its slowest case, as the best of some rounds. */
export function timeScreens(...bundle: Parameters<typeof startApp>) {
  const { fabric, finish, router, settle, store, ...app } = startApp(...bundle);
  const results: Record<string, number> = {};

  function time(name: string, stepsOf: () => Step[], reset: Step, costOf = together) {
    const best: number[] = [];
    for (let round = 0; round < ROUNDS; round++) {
      stepsOf().forEach((step, at) => {
        best[at] = Math.min(best[at] ?? Infinity, costOf(runFor(AFTERMATH_MS, step)));
        settle();
      });
      reset();
      settle();
    }
    results[name] = Math.max(results[name] ?? 0, ...best);
  }

  function perform(...steps: Step[]) {
    for (const step of steps) {
      step();
      settle();
    }
  }

  function timeLastKeys(name: string, label: string, text: string) {
    const field = fabric.find(label);
    const [before, ...keys] = [2, 1, 0].map(
      (left) => () => field.type(text.slice(0, text.length - left)),
    );
    perform(() => field.send('topFocus'), before!);
    time(name, () => keys, before!);
    perform(...keys, () => field.send('topBlur'));
  }

  function timeOpening(screen: keyof typeof ROUTES) {
    const open = () => router.push(ROUTES[screen]);
    time(`The longest task in opening ${ROUTES[screen]}`, () => [open], router.back, longest);
  }

  function tap(name: string) {
    const { press, release } = fabric.find(name);
    return [press, release];
  }

  // What is timed must have worked.
  function expectShown(text: string) {
    if (!fabric.texts().includes(text)) throw new Error(`No “${text}” in ${fabric.texts()}`);
  }

  timeOpening('restoreWallet');
  perform(() => router.push(ROUTES.restoreWallet));
  const box = (position: number) => english.seed.word.replace('{{position}}', `${position}`);
  for (const { phrase } of [...seeds.words25, ...seeds.polyseed16, ...seeds.words24.vectors]) {
    const words = phrase.split(/\s+/);
    perform(() => fabric.find(box(1)).type(phrase));
    timeLastKeys('A key in a seed', box(words.length), words.at(-1)!);
  }
  perform(router.back);

  const seed = { type: 'words25', scheme: 'monero', passphrase: '', derivation: null } as const;
  const wallet = { name: 'Savings', restoreHeight: 0, startCheck: 'done' } as const;
  const { spendKey } = addresses;
  finish(store.dispatch(app.choosePin(PIN)));
  finish(store.dispatch(app.addWallet({ ...wallet, seed: { ...seed, words: [], spendKey } })));
  for (let count = 0; count < 20; count++) app.node.fund(addresses.valid[0]!.address, 10n ** 12n);
  perform(
    () => store.dispatch(app.networkAllowed()),
    () => router.replace(ROUTES.home),
    settle,
  );
  expectShown('20');

  const lock = () => void store.dispatch(app.lockApp());
  const enterPin = () => [...PIN].flatMap(tap);
  perform(lock);
  time(
    'A digit of the PIN',
    enterPin,
    () => {
      if (store.getState().security.locked) throw new Error('The PIN did not unlock.');
      lock();
    },
    longest,
  );
  perform(...enterPin());

  SCREENS.forEach(timeOpening);
  perform(() => router.push(ROUTES.history));
  timeLastKeys('A key in the search of History', english.history.search, '  ');
  perform(router.back, () => router.push(ROUTES.send));
  timeLastKeys('A key in Recipient', english.send.recipient, seeds.polyseed16[0]!.primaryAddress);
  timeLastKeys('A key in Amount', english.payment.amount, '0.25');
  timeLastKeys('A key in Memo', english.payment.memo, 'Rent');
  const closeReview = () => {
    expectShown(english.review.title.normal);
    perform(...tap(english.common.close));
  };
  time(
    'The longest task from Continue to Review',
    () => tap(english.common.continue),
    closeReview,
    longest,
  );

  const payees = [...seeds.words25, ...seeds.polyseed16].slice(0, MAX_RECIPIENTS);
  const list = payees.map(({ primaryAddress }) => `${primaryAddress} 0.1`).join('\n');
  perform(() => fabric.find(english.send.recipient).type(list));
  const lastAmount = english.send.nthAmount.replace('{{number}}', `${MAX_RECIPIENTS}`);
  timeLastKeys(`A key among ${MAX_RECIPIENTS} recipients`, lastAmount, '0.25');
  return results;
}
