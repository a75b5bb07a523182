import { createContext, runInContext, type Context } from 'node:vm';
import { runOnHermes } from './vm';

/** Lists every built-in, as `Array`, `Array.from` or `Array.prototype.map`, with the means to delete it. */
const LIST_BUILT_INS = `(function () {
  var found = {};
  function visit(path, owner, depth) {
    Object.getOwnPropertyNames(owner).forEach(function (name) {
      found[path + name] = function () { delete owner[name]; };
      var value = Object.getOwnPropertyDescriptor(owner, name).value;
      var goesOn = depth === 0 ? name !== 'globalThis' : name === 'prototype';
      if (goesOn && value === Object(value)) visit(path + name + '.', value, depth + 1);
    });
  }
  visit('', globalThis, 0);
  visit('TypedArray.', Object.getPrototypeOf(Int8Array), 1);
  return found;
})()`;

/** What React Native's Hermes has gained since the one from npm. Each name covers its members. */
const GAINED_SINCE = [
  ...['AggregateError', 'WeakRef', 'Promise.allSettled', 'Promise.any', 'Symbol.asyncIterator'],
  ...['Array', 'String', 'TypedArray'].map((name) => `${name}.prototype.at`),
  ...['BigInt64', 'BigUint64'].flatMap((type) =>
    ['get', 'set'].map((verb) => `DataView.prototype.${verb}${type}`),
  ),
  'Error.captureStackTrace',
  // Not on Hermes, but without it V8 records no stack.
  'Error.stackTraceLimit',
  // The phones' builds have these parts of Intl, and the one from npm has none.
  ...['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].map((n) => `Intl.${n}`),
];

/** A context of V8 from which every built-in that Hermes lacks has been deleted. */
export async function createBareContext(): Promise<Context> {
  const printed = await runOnHermes('builtIns', `print(Object.keys(${LIST_BUILT_INS}))`);
  const onHermes = new Set([...printed.trim().split(','), 'Intl']);
  const context = createContext({});
  const found: Record<string, () => void> = runInContext(LIST_BUILT_INS, context);
  for (const [name, remove] of Object.entries(found)) {
    const isGained = GAINED_SINCE.some((gained) => `${name}.`.startsWith(`${gained}.`));
    if (!onHermes.has(name) && !isGained) remove();
  }
  // Hermes has these natively, and V8 leaves them to Node.
  return Object.assign(context, { TextEncoder, TextDecoder, atob, btoa });
}
