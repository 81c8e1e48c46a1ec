const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@sentry',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'lodash-es',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test/support'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.m?[jt]sx?$': 'babel-jest',
    '\\.(ttf|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // Timers fire only while a test waits, inside `act`, and none outlives its test file.
  fakeTimers: { enableGlobally: true },
  testTimeout: 120_000,
  maxWorkers: 3,
};
