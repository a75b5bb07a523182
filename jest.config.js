const publishedAsModules = [
  '@noble',
  '@scure',
  'crypto-es',
  'csv-parse/dist/esm',
  'immer',
  '@reduxjs',
  'react-redux',
  'zxing-wasm',
];
const reactNativePackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'standard-navigation',
];
const transformOnly = (packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const inNode = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': '<rootDir>/tests/support/nodeTransform.js' },
  transformIgnorePatterns: transformOnly(['@noble', '@scure', 'crypto-es', 'csv-parse/dist/esm']),
};

module.exports = {
  // Generous, since tests wait on conditions and must pass on a busy machine.
  testTimeout: 240_000,
  projects: [
    {
      ...inNode,
      displayName: 'rules',
      testMatch: ['<rootDir>/{src,server,tools,plugins,modules,tests/support}/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
      moduleNameMapper: { '\\.svg$': '<rootDir>/tests/support/svgStandIn.js' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/screenSetup.ts'],
      transformIgnorePatterns: transformOnly([...reactNativePackages, ...publishedAsModules]),
    },
    {
      ...inNode,
      displayName: 'device',
      testMatch: ['<rootDir>/tests/device/**/*.test.ts'],
      // The libraries' own JavaScript runs, on fakes of their native halves.
      moduleNameMapper: {
        '^(@notifee/react-native|expo-task-manager|expo-background-task)$':
          '<rootDir>/tests/support/fakes/native/backgroundLibraries.ts',
        '^(expo(/.*)?|expo-constants|expo-modules-core|react-native)$':
          '<rootDir>/tests/support/fakes/native/platform.ts',
      },
      transformIgnorePatterns: transformOnly(['@noble', '@scure', 'crypto-es', 'expo-']),
    },
    { ...inNode, displayName: 'engine', testMatch: ['<rootDir>/tests/engine/**/*.test.ts'] },
    // Only `npm run check:field` has the network that these need.
    ...(process.env.TACIT_FIELD
      ? [{ ...inNode, displayName: 'field', testMatch: ['<rootDir>/tests/field/*.test.ts'] }]
      : []),
  ],
};
