// @ts-nocheck
// What React Native's Hermes has and the one from npm lacks, as far as the app uses it.
import { base64 } from '@scure/base';

globalThis.atob = (text) => Array.from(base64.decode(text), (c) => String.fromCharCode(c)).join('');

globalThis.btoa = (text) => base64.encode(Uint8Array.from(text, (c) => c.charCodeAt(0)));

globalThis.TextEncoder = class {
  encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (c) => c.charCodeAt(0));
};

globalThis.TextDecoder = class {
  decode = (bytes) => decodeURIComponent(escape(String.fromCharCode(...bytes)));
};

for (const { prototype } of [Array, String, Uint8Array]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

globalThis.WeakRef = class {
  constructor(target) {
    this.deref = () => target;
  }
};

Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

Object.assign(globalThis, {
  Intl: {
    Collator: class {
      compare = (a, b) => a.localeCompare(b);
    },
    NumberFormat: class {
      format = String;
    },
  },
});
