const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const tsx = require('tsx/cjs/api');

const { noFolderCircles } = tsx.require('./tools/lint/noFolderCircles.ts', __filename);

const tests = ['**/*.test.{ts,tsx}', 'tests/**'];

// A layer imports only from those after it.
const layers = ['app', 'screens', 'components', 'hooks', 'store', 'services', 'monero'];
const upwardImports = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map((above) => `./src/${above}`),
  message: `Imports run one way: ${layers.join(' → ')}.`,
}));

const oneTransport = 'Every byte leaves through the engine, which knows the Tor setting.';
const notOnHermes = 'Hermes lacks it.';

// Node and Chromium have all of these, so no test would fail on them.
const lackingMembers = Object.entries({
  '': `toSorted toReversed toSpliced with isWellFormed toWellFormed union intersection difference
    symmetricDifference isSubsetOf isSupersetOf isDisjointFrom`,
  Array: 'fromAsync',
  Intl: 'DisplayNames DurationFormat ListFormat Locale RelativeTimeFormat Segmenter',
  Map: 'groupBy',
  Object: 'groupBy',
  Promise: 'try withResolvers',
  RegExp: 'escape',
}).flatMap(([object, names]) =>
  names.split(/\s+/).map((property) => (object ? { object, property } : { property })),
);
const lackingGlobals =
  'Atomics Buffer crypto FinalizationRegistry Iterator SharedArrayBuffer WebAssembly';
// As in `map.values().filter(…)`.
const iteratorHelpers = [
  'MemberExpression[property.name!=/^(next|return)$/]',
  '> CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]',
  ':not([callee.object.name="Object"])',
].join('');

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'dist/', '.expo/', 'test-results/', 'expo-env.d.ts'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // The type checker already resolves every import, and these rules parse whole packages to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**', 'index.ts', 'modules/*/src/**'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use the random service.' },
        { property: 'getRandomBytes', message: 'It can fall back to Math.random.' },
        ...lackingMembers.map((member) => ({ ...member, message: notOnHermes })),
      ],
      'no-restricted-syntax': ['error', { selector: iteratorHelpers, message: notOnHermes }],
      'no-restricted-imports': [
        'error',
        { name: 'expo-crypto', importNames: ['getRandomBytes'], message: 'Use the async one.' },
        { name: 'expo/fetch', message: oneTransport },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts', 'modules/*/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: oneTransport,
        })),
        ...lackingGlobals.split(' ').map((name) => ({ name, message: notOnHermes })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    plugins: { local: { rules: { 'no-folder-circles': noFolderCircles } } },
    rules: { 'local/no-folder-circles': 'error' },
  },
]);
