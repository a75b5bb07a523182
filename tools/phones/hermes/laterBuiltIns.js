// @ts-nocheck
// What React Native's Hermes has and the one from npm lacks, as far as the rules use it.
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
