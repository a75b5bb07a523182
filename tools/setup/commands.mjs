/**
 * A Debian package, and the program that makes it needless when it is on the PATH already.
 * @typedef {[debianPackage: string, program?: string]} Need
 *
 * @typedef {object} Command
 * @property {string} summary
 * @property {[script: string, ...flags: string[]]} run
 * @property {Need[]} needs
 * @property {Record<string, string>} [env]
 * @property {boolean} [takesPaths] Runs in the caller's folder, and not in the project's.
 */

const BOOST =
  'chrono date-time filesystem locale program-options regex serialization system thread';

/** @type {Need[]} */
const ENGINE = process.env.TACIT_ENGINE
  ? []
  : [
      ['g++', 'g++'],
      ['cmake', 'cmake'],
      ['ninja-build', 'ninja'],
      ['pkg-config', 'pkg-config'],
      ['xz-utils', 'xz'],
      ['curl', 'curl'],
      ['ca-certificates'],
      ['debian-archive-keyring'],
      ['rapidjson-dev'],
      ...BOOST.split(' ').map((name) => /** @type {Need} */ ([`libboost-${name}-dev`])),
      ['libsodium-dev'],
      ['libssl-dev'],
      ['libunbound-dev'],
      ['libzmq3-dev'],
    ];

/** @type {Need[]} */
const CHAIN = [...ENGINE, ['monero', 'monero-wallet-rpc'], ['util-linux', 'setpriv']];

/** What nginx and tor link to. They themselves are only unpacked, by tools/field. */
const SERVER_LIBRARIES = 'libcap2 libevent-2.1-7 libpcre2-8-0 libseccomp2 libsystemd0';

/** @type {Need[]} */
const TESTS = [
  ...CHAIN,
  ...SERVER_LIBRARIES.split(' ').map((name) => /** @type {Need} */ ([name])),
  ['chromium', 'chromium'],
  ['strace', 'strace'],
  ['openssl', 'openssl'],
];

/** @type {Map<string, Command>} */
export const COMMANDS = new Map(
  Object.entries(
    /** @satisfies {Record<string, Command>} */ ({
      demo: {
        summary: 'Try the app in a browser, on a private test chain',
        run: ['tools/demo/main.ts'],
        needs: CHAIN,
      },
      scan: {
        summary: 'Restore and sync the seed phrases on standard input',
        run: ['tools/scan/main.ts'],
        needs: ENGINE,
        // It promises to leave no file behind.
        env: { TSX_DISABLE_CACHE: '1' },
      },
      prices: {
        summary: 'Serve or import prices',
        run: ['server/main.ts'],
        needs: [],
        takesPaths: true,
      },
      test: {
        summary: 'Run every check and test',
        run: ['tools/test.ts'],
        needs: [...TESTS, ['clang-format', 'clang-format'], ['unzip', 'unzip']],
      },
      e2e: {
        summary: 'Run the browser tests; arguments go to Playwright',
        run: ['node_modules/@playwright/test/cli.js', 'test'],
        needs: TESTS,
      },
      bench: { summary: 'Run the benchmarks', run: ['tools/bench/run.ts'], needs: TESTS },
      'check-field': {
        summary: 'Test against public-style nodes, nginx and a private Tor network',
        run: ['tools/field/run.ts'],
        needs: [...TESTS, ['iproute2']],
      },
      'check-phones': {
        summary: 'Check what can be checked of the phone builds without an SDK',
        run: ['tools/phones/check/run.ts'],
        needs: [],
      },
      android: {
        summary: 'Build and run on Android',
        run: ['tools/phones/runApp.ts', 'android'],
        needs: [],
      },
      ios: { summary: 'Build and run on iOS', run: ['tools/phones/runApp.ts', 'ios'], needs: [] },
    }),
  ),
);
