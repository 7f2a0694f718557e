const aliases = require('./aliases');

const moduleNameMapper = Object.fromEntries(
  Object.entries(aliases).map(([alias, folder]) => [
    `^${alias}(/.*)?$`,
    `${folder}$1`,
  ]),
);

const NATIVE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@invertase',
  '@kayahr',
  '@reduxjs',
  'react-redux',
  'immer',
  'color[^/]*',
  'uuid',
  'standard-navigation',
];

/** Rules, server and store run as `node`; `.native.test` files take the phone's code path. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{app,checks,domain,server,web}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
      transform: {
        '\\.[mt]?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }],
      },
      transformIgnorePatterns: ['/node_modules/(?!(jose|env-paths|@kayahr)/)'],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/app/**/*.native.test.{ts,tsx}'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${NATIVE_PACKAGES.join('|')})/)`,
      ],
      setupFiles: ['<rootDir>/app/testing/setup.ts'],
    },
  ],
};
